import { translateMessage } from '../../http/error-handler.ts';
import type { StaffLanguage } from '../staff-language.ts';
import type { MappedFile } from './column-mapping.ts';
import type { PlannedRow } from './plan-import.ts';
import type { RowPlan } from './row-planner.ts';
import type { ImportReport, ImportRow } from './schemas.ts';
import type { ColumnHeading, RowProblem } from './layout.ts';

type ReportContext = { headings: ColumnHeading[]; file: MappedFile; language: StaffLanguage };

/** Prefixes the message with its cell, such as `K3 緯度`, or with the field alone if the file has no such column. */
function describeProblem({ columnKey, message }: RowProblem, rowNumber: number, context: ReportContext): string {
  const { headings, file, language } = context;
  const fileColumn = file.columns.find((column) => column.key === columnKey);
  const heading = headings.find(({ key }) => key === columnKey);
  const location = fileColumn ? `${fileColumn.letter}${rowNumber} ${fileColumn.title}` : heading?.title[language];
  const text = translateMessage(message, language);
  return location ? `${location}: ${text}` : text;
}

function describeChanges(plan: RowPlan, language: StaffLanguage): ImportRow['changes'] {
  if (plan.rowStatus !== 'update') return [];
  return plan.changedColumns.map((column) => ({
    title: column.title[language],
    storedText: column.format(plan.item.fields),
    importedText: column.format(plan.fields),
  }));
}

export function createReport(rows: (PlannedRow & { savedId?: string })[], context: ReportContext): ImportReport {
  const { headings, file, language } = context;
  return {
    rows: rows.map(({ rowNumber, japaneseName, plan, savedId }) => ({
      rowNumber,
      japaneseName,
      rowStatus: plan.rowStatus,
      errors: plan.problems.map((problem) => describeProblem(problem, rowNumber, context)),
      itemId: plan.item?.id ?? savedId ?? null,
      changes: describeChanges(plan, language),
    })),
    worksheetName: file.worksheetName,
    columns: file.columns,
    columnOptions: headings.map(({ key, title }) => ({ key, title: title[language] })),
  };
}
