import { isNull } from 'drizzle-orm';
import { getJapanDate } from '../../common/japan-date.ts';
import type { Genre } from '../../common/taxonomy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ContentFields } from '../content/content-type.ts';
import { createInsertion, createUpdate, type ItemChange } from '../content/history.ts';
import { findItems, runEdit, saveChanges, type EditorContext } from '../content/repository.ts';
import { runFileTask } from '../files/worker-pool.ts';
import { listSpotOptions } from '../spots/service.ts';
import type { SpreadsheetContent } from '../spreadsheets/write-spreadsheet.ts';
import type { StaffLanguage } from '../staff-language.ts';
import { mapColumns } from './column-mapping.ts';
import { createEventLayout } from './event-layout.ts';
import { planImport } from './plan-import.ts';
import { createReport } from './report.ts';
import type { RowPlan } from './row-planner.ts';
import type { ImportReport, SpreadsheetCollection } from './schemas.ts';
import { getHeadings, IDENTITY_COLUMNS, type SpreadsheetLayout } from './layout.ts';
import { createSpotLayout } from './spot-layout.ts';

const DEFAULT_COLUMN_WIDTH = 16;

type LayoutOptions = { collection: SpreadsheetCollection; language: StaffLanguage; defaultGenre?: Genre };
type ImportOptions = LayoutOptions & { bytes: Uint8Array; isDryRun: boolean; columnKeys?: string[] };
type ExportOptions = LayoutOptions & Pick<SpreadsheetContent, 'format'>;

async function createLayout(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { collection, language, defaultGenre }: LayoutOptions,
): Promise<SpreadsheetLayout> {
  return collection === 'spots'
    ? createSpotLayout(language, getJapanDate(clock.now()), defaultGenre)
    : createEventLayout(language, await listSpotOptions(database));
}

function toItemChange(plan: RowPlan): ItemChange<ContentFields> | undefined {
  if (plan.rowStatus === 'create') return createInsertion(plan.fields);
  return plan.rowStatus === 'update' ? createUpdate(plan.item, plan.fields) : undefined;
}

/** Previews or applies a spreadsheet. Applying plans again inside its transaction, so no edit can come between. */
export async function importSpreadsheet(context: EditorContext, options: ImportOptions): Promise<ImportReport> {
  const worksheets = await runFileTask('readSpreadsheet', options.bytes);
  const layout = await createLayout(context, options);
  const headings = getHeadings(layout);
  const file = mapColumns(worksheets, headings, options.columnKeys);
  const reportContext = { headings, file, language: options.language };
  if (options.isDryRun) return createReport(await planImport(context.database, layout, file), reportContext);

  return runEdit(context, 'import', async (edit) => {
    const rows = await planImport(edit.transaction, layout, file);
    const changes = rows.map((row) => toItemChange(row.plan));
    await saveChanges(
      edit,
      layout.contentType,
      changes.filter((change) => change !== undefined),
    );
    const savedRows = rows.map((row, index) => ({ ...row, savedId: changes[index]?.id }));
    return createReport(savedRows, reportContext);
  });
}

/** Returns a file of all items that are not retired, which imports as unchanged. */
export async function exportSpreadsheet(dependencies: Dependencies, options: ExportOptions): Promise<Uint8Array> {
  const { language, format } = options;
  const { contentType, columns } = await createLayout(dependencies, options);
  const items = await findItems(dependencies.database, contentType, isNull(contentType.table.retiredAt));
  return runFileTask('writeSpreadsheet', {
    format,
    columns: [...IDENTITY_COLUMNS, ...columns].map(({ title, width = DEFAULT_COLUMN_WIDTH }) => ({
      title: title[language],
      width,
    })),
    rows: items.map(({ id, revision, fields }) => [
      id,
      String(revision),
      ...columns.map((column) => column.format(fields)),
    ]),
  });
}
