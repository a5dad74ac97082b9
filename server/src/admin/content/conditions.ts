import { and, eq, gte, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import Encoding from 'encoding-japanese';
import { isVisible } from '../../catalog/visibility.ts';
import { LANGUAGES, type Language } from '../../common/taxonomy.ts';
import { spots, type ContentTable } from '../../database/schema.ts';
import type { ContentType } from './content-type.ts';
import type { ContentListQuery, ContentStatus, ContentWarning } from './schemas.ts';

/** A subquery for the spots that visitors do not see: drafts and retired ones. */
export const UNPUBLISHED_SPOT_IDS = sql`(select ${spots.id} from ${spots} where not ${isVisible(spots)})`;

function matchesAny(conditions: SQL[]): SQL {
  return sql`(${sql.join(conditions, sql` or `)})`;
}

export function hasStatus(table: ContentTable, status: ContentStatus): SQL {
  switch (status) {
    case 'published':
      return isVisible(table);
    case 'draft':
      return sql`(not ${table.published} and ${isNull(table.retiredAt)})`;
    case 'retired':
      return isNotNull(table.retiredAt);
  }
}

/** A language is missing when any Japanese text of the item has no translation into it. */
export function isMissingLanguage({ nameColumn, textColumns }: ContentType, language: Language): SQL {
  return matchesAny(
    [nameColumn, ...textColumns].map((column) => sql`(${column}->>${language}::text = '' and ${column}->>'ja' <> '')`),
  );
}

/** Retired items and events that ended before today have no warnings, since visitors no longer see them. */
export function hasWarning(contentType: ContentType, warning: ContentWarning, today: string): SQL {
  const { table, warningConditions } = contentType;
  const condition =
    warning === 'missing_translation'
      ? matchesAny(LANGUAGES.map((language) => isMissingLanguage(contentType, language)))
      : (warningConditions?.[warning] ?? sql`false`);
  const isCurrent = 'endDate' in table ? gte(table.endDate, today) : sql`true`;
  return sql`(${isNull(table.retiredAt)} and ${isCurrent} and ${condition})`;
}

/** Ignores case, character width and the difference between hiragana and katakana. */
function matchesSearch({ nameColumn, searchExpressions = [] }: ContentType, search: string): SQL | undefined {
  const names = LANGUAGES.map((language) => sql`${nameColumn}->>${language}::text`);
  const searchedText = sql`lower(normalize(concat_ws(' ', ${sql.join([...names, ...searchExpressions], sql`, `)}), nfkc))`;
  const searchTerms = search.normalize('NFKC').toLowerCase().split(/\s+/);
  return and(
    ...searchTerms.map((term) => {
      const spellings = new Set([term, Encoding.toHiraganaCase(term), Encoding.toKatakanaCase(term)]);
      return matchesAny([...spellings].map((spelling) => sql`strpos(${searchedText}, ${spelling}) > 0`));
    }),
  );
}

/** A filter on a column that the collection lacks is ignored. */
export function matchesQuery(contentType: ContentType, query: ContentListQuery, today: string): SQL | undefined {
  const { table } = contentType;
  return and(
    query.status ? hasStatus(table, query.status) : isNull(table.retiredAt),
    query.city && 'city' in table ? eq(table.city, query.city) : undefined,
    query.genre && 'genre' in table ? eq(table.genre, query.genre) : undefined,
    query.missingLanguage && isMissingLanguage(contentType, query.missingLanguage),
    query.warning && hasWarning(contentType, query.warning, today),
    query.search ? matchesSearch(contentType, query.search) : undefined,
  );
}
