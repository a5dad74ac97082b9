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
import { createEventSheet } from './event-sheet.ts';
import { planImport } from './plan-import.ts';
import { createReport } from './report.ts';
import type { RowPlan } from './row-planner.ts';
import type { ImportReport, SheetCollection } from './schemas.ts';
import { getHeadings, IDENTITY_COLUMNS, type Sheet } from './sheet.ts';
import { createSpotSheet } from './spot-sheet.ts';

const DEFAULT_COLUMN_WIDTH = 16;

type SheetOptions = { collection: SheetCollection; language: StaffLanguage; defaultGenre?: Genre };
type ImportOptions = SheetOptions & { bytes: Uint8Array; isDryRun: boolean; columnKeys?: string[] };
type ExportOptions = SheetOptions & Pick<SpreadsheetContent, 'format'>;

async function createSheet(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { collection, language, defaultGenre }: SheetOptions,
): Promise<Sheet> {
  return collection === 'spots'
    ? createSpotSheet(language, getJapanDate(clock.now()), defaultGenre)
    : createEventSheet(language, await listSpotOptions(database));
}

function toItemChange(plan: RowPlan): ItemChange<ContentFields> | undefined {
  if (plan.rowStatus === 'create') return createInsertion(plan.fields);
  return plan.rowStatus === 'update' ? createUpdate(plan.item, plan.fields) : undefined;
}

/** Previews or applies a spreadsheet. Applying plans again inside its transaction, so no edit can come between. */
export async function importSpreadsheet(context: EditorContext, options: ImportOptions): Promise<ImportReport> {
  const fileRows = await runFileTask('readSpreadsheet', options.bytes);
  const sheet = await createSheet(context, options);
  const headings = getHeadings(sheet);
  const file = mapColumns(fileRows, headings, options.columnKeys);
  const reportContext = { headings, columns: file.columns, language: options.language };
  if (options.isDryRun) return createReport(await planImport(context.database, sheet, file), reportContext);

  return runEdit(context, 'import', async (edit) => {
    const rows = await planImport(edit.transaction, sheet, file);
    const changes = rows.map((row) => toItemChange(row.plan));
    await saveChanges(
      edit,
      sheet.contentType,
      changes.filter((change) => change !== undefined),
    );
    const savedRows = rows.map((row, index) => ({ ...row, savedId: changes[index]?.id }));
    return createReport(savedRows, reportContext);
  });
}

/** Returns a file of all items that are not retired, which imports as unchanged. */
export async function exportSpreadsheet(dependencies: Dependencies, options: ExportOptions): Promise<Uint8Array> {
  const { language, format } = options;
  const { contentType, columns } = await createSheet(dependencies, options);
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
