import { get, set } from 'es-toolkit/compat';
import { getFieldErrors } from '../../http/field-errors.ts';
import type { ContentFields } from '../content/content-type.ts';
import { normalizeCellText } from '../spreadsheets/cell-text.ts';
import type { StaffText } from '../staff-language.ts';
import { hasLostCharacters } from './cells/lost-characters.ts';
import { ROW_MESSAGES } from './messages.ts';
import type { Cells, Column, RowProblem, SpreadsheetLayout } from './layout.ts';

/** `fields` is absent if the row is invalid; otherwise `problems` names the cells that were skipped. */
type CellsResult = { fields?: ContentFields; problems: RowProblem[] };

function checkMissingValue(draft: object, column: Column, text: string | undefined): StaffText | undefined {
  return get(draft, column.key) ? undefined : column.describeMissingValue?.(text !== undefined);
}

/** Writes the value of text into draft, or returns the reason why it cannot be imported. */
function applyCell(draft: object, column: Column, text: string, storedFields?: ContentFields): StaffText | undefined {
  const storedText = storedFields ? normalizeCellText(column.format(storedFields)) : '';
  if (text === storedText) return undefined;
  if (hasLostCharacters(text, storedText, column.key)) return ROW_MESSAGES.lostCharacters;
  const value = column.parse(text, storedFields);
  if (value === undefined) return ROW_MESSAGES.unreadableCell(text, column.formatHint);
  set(draft, column.key, value);
  return undefined;
}

/** Applies cells to storedFields, or to a new item, and validates the result as the editor's form would. */
export function applyCells(layout: SpreadsheetLayout, fileCells: Cells, storedFields?: ContentFields): CellsResult {
  const cells = layout.completeCells(fileCells, storedFields);
  const draft = storedFields ? structuredClone(storedFields) : layout.createDefaultFields(cells);
  const problems = layout.columns.flatMap((column) => {
    const text = cells[column.key];
    const message = text ? applyCell(draft, column, text, storedFields) : checkMissingValue(draft, column, text);
    return message ? { columnKey: column.key, message, isBlocking: column.isRequired } : [];
  });
  if (problems.some((problem) => problem.isBlocking)) return { problems };

  const { data: fields, error } = layout.contentType.fieldsSchema.safeParse(draft);
  const fieldErrors = error ? Object.entries(getFieldErrors(error)) : [];
  return { fields, problems: [...fieldErrors.map(([columnKey, message]) => ({ columnKey, message })), ...problems] };
}
