import type { ContentFields, ContentItem } from '../content/content-type.ts';
import type { StaffText } from '../staff-language.ts';
import { applyCells } from './apply-cells.ts';
import { createMatchIndex } from './match-index.ts';
import { ROW_MESSAGES } from './messages.ts';
import type { Cells, Column, RowProblem, SpreadsheetLayout } from './layout.ts';

type StoredItem = ContentItem<ContentFields>;

export type UpdatePlan = {
  rowStatus: 'update';
  item: StoredItem;
  fields: ContentFields;
  changedColumns: Column[];
  /** The revision at which the row was exported, if it was. */
  exportedRevision?: number;
  problems: RowProblem[];
};

/** What applying the import would do with one row. */
export type RowPlan =
  | UpdatePlan
  | { rowStatus: 'create'; item?: undefined; fields: ContentFields; problems: RowProblem[] }
  | { rowStatus: 'unchanged' | 'error'; item?: StoredItem; problems: RowProblem[] };

export function createErrorPlan(message: StaffText, item?: StoredItem): RowPlan {
  return { rowStatus: 'error', item, problems: [{ message }] };
}

function planUpdate(layout: SpreadsheetLayout, cells: Cells, item: StoredItem): RowPlan {
  const { fields, problems } = applyCells(layout, cells, item.fields);
  if (!fields) return { rowStatus: 'error', item, problems };
  const changedColumns = layout.columns.filter((column) => column.format(fields) !== column.format(item.fields));
  if (changedColumns.length === 0) return { rowStatus: 'unchanged', item, problems };
  if (item.retiredAt) return createErrorPlan(ROW_MESSAGES.retiredItem, item);
  const exportedRevision = cells.id === item.id && cells.revision ? Number(cells.revision) : undefined;
  return { rowStatus: 'update', item, fields, changedColumns, exportedRevision, problems };
}

/** A retired duplicate does not make a row ambiguous. Alone, it still matches, so no import recreates it. */
function preferActiveItems(items: StoredItem[]): StoredItem[] {
  const activeItems = items.filter((item) => item.retiredAt === null);
  return activeItems.length > 0 ? activeItems : items;
}

/** Returns a function that plans the rows of one file in order. It remembers earlier rows to detect duplicates. */
export function createRowPlanner(
  layout: SpreadsheetLayout,
  items: StoredItem[],
): (rowNumber: number, cells: Cells) => RowPlan {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const storedItems = createMatchIndex(layout, items);
  const createdRows = createMatchIndex<{ rowNumber: number; fields: ContentFields }>(layout, []);
  const rowNumbersByItemId = new Map<string, number>();

  function planMatchedRow(rowNumber: number, cells: Cells, item: StoredItem): RowPlan {
    const earlierRowNumber = rowNumbersByItemId.get(item.id);
    if (earlierRowNumber) return createErrorPlan(ROW_MESSAGES.duplicateRow(earlierRowNumber));
    rowNumbersByItemId.set(item.id, rowNumber);
    return planUpdate(layout, cells, item);
  }

  function planNewRow(rowNumber: number, fields: ContentFields, problems: RowProblem[]): RowPlan {
    const [earlierRow] = createdRows.findMatches(fields);
    if (earlierRow) return createErrorPlan(ROW_MESSAGES.duplicateRow(earlierRow.rowNumber));
    createdRows.addEntry({ rowNumber, fields });
    return { rowStatus: 'create', fields, problems };
  }

  return function planRow(rowNumber, cells) {
    // An unknown ID is no fault: the municipal formats have an ID column of their own.
    const itemWithId = itemsById.get(cells.id ?? '');
    if (itemWithId) return planMatchedRow(rowNumber, cells, itemWithId);

    const { fields, problems } = applyCells(layout, cells);
    if (!fields) return { rowStatus: 'error', problems };
    const matches = preferActiveItems(storedItems.findMatches(fields));
    if (matches.length > 1) return createErrorPlan(ROW_MESSAGES.ambiguousMatch(matches.length));
    return matches[0] ? planMatchedRow(rowNumber, cells, matches[0]) : planNewRow(rowNumber, fields, problems);
  };
}
