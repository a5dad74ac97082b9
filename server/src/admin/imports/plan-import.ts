import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import type { Queryable } from '../../database/client.ts';
import { findVersions } from '../content/history.ts';
import { findItems } from '../content/repository.ts';
import type { WorksheetRow } from '../spreadsheets/read-spreadsheet.ts';
import { getCells, type MappedFile } from './column-mapping.ts';
import { ROW_MESSAGES } from './messages.ts';
import { rejectRevertedEdits } from './reverted-edits.ts';
import { createErrorPlan, createRowPlanner, type RowPlan } from './row-planner.ts';
import type { SpreadsheetLayout } from './layout.ts';

/** Other requests run between batches; one batch takes a few milliseconds. */
const PLAN_BATCH_SIZE = 100;

export type PlannedRow = { rowNumber: number; japaneseName: string; plan: RowPlan };

/** Decides for each row of file whether it creates or updates an item, changes nothing, or is an error. */
export async function planImport(
  queryable: Queryable,
  layout: SpreadsheetLayout,
  file: MappedFile,
): Promise<PlannedRow[]> {
  const { contentType } = layout;
  const planRow = createRowPlanner(layout, await findItems(queryable, contentType));

  function toPlannedRow(row: WorksheetRow): PlannedRow {
    const cells = getCells(row, file.columns);
    const hasSurplusCells = row.cells.slice(file.columns.length).some(Boolean);
    const plan = hasSurplusCells ? createErrorPlan(ROW_MESSAGES.surplusCells) : planRow(row.rowNumber, cells);
    const storedName = plan.item ? contentType.getSummaryFields(plan.item.fields).name.ja : '';
    return { rowNumber: row.rowNumber, japaneseName: cells[layout.japaneseNameKey] || storedName, plan };
  }

  const plannedRows: PlannedRow[] = [];
  for (const batch of chunk(file.dataRows, PLAN_BATCH_SIZE)) {
    await setImmediate();
    const rows = batch.map(toPlannedRow);
    const updatedIds = rows.flatMap(({ plan }) => (plan.rowStatus === 'update' ? plan.item.id : []));
    const versions = updatedIds.length > 0 ? await findVersions(queryable, contentType, updatedIds) : [];
    plannedRows.push(...rows.map((row) => ({ ...row, plan: rejectRevertedEdits(row.plan, versions) })));
  }
  return plannedRows;
}
