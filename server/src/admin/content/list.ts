import { desc, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getJapanDate } from '../../common/japan-date.ts';
import { LANGUAGES } from '../../common/taxonomy.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hasWarning, isMissingLanguage, matchesQuery } from './conditions.ts';
import { getStatus, type ContentFields, type ContentType } from './content-type.ts';
import { toContentItem } from './repository.ts';
import { CONTENT_WARNINGS, type ContentList, type ContentListQuery } from './schemas.ts';

/** Returns an SQL array of those values whose condition holds for the row. */
function selectMatchingValues<Value extends string>(
  values: readonly Value[],
  getCondition: (value: Value) => SQL,
): SQL<Value[]> {
  const elements = values.map((value) => sql`case when ${getCondition(value)} then ${value}::text end`);
  return sql`array_remove(array[${sql.join(elements, sql`, `)}], null)`;
}

export async function listItems(
  { database, clock }: Dependencies,
  contentType: ContentType,
  query: ContentListQuery,
): Promise<ContentList> {
  const { table, defaultOrder } = contentType;
  const today = getJapanDate(clock.now());
  const condition = matchesQuery(contentType, query, today);
  const order = query.sort === 'updated' ? [desc(table.updatedAt), ...defaultOrder] : defaultOrder;
  const [rows, totalCount] = await Promise.all([
    database
      .select({
        row: getTableColumns(table),
        thumbnailUrl: contentType.thumbnailUrl,
        missingLanguages: selectMatchingValues(LANGUAGES, (language) => isMissingLanguage(contentType, language)),
        warnings: selectMatchingValues(CONTENT_WARNINGS, (warning) => hasWarning(contentType, warning, today)),
      })
      .from(table)
      .where(condition)
      .orderBy(...order, table.id)
      .limit(query.pageSize)
      .offset((query.page - 1) * query.pageSize),
    database.$count(table, condition),
  ]);
  const items = rows.map(({ row, thumbnailUrl, missingLanguages, warnings }) => {
    const item = toContentItem<ContentFields>(row);
    return {
      id: item.id,
      status: getStatus(item),
      updatedAt: item.updatedAt.toISOString(),
      thumbnailUrl,
      missingLanguages,
      warnings,
      ...contentType.getSummaryFields(item.fields),
    };
  });
  return { items, totalCount };
}
