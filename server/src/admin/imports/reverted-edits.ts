import type { ContentFields } from '../content/content-type.ts';
import type { ContentVersion } from '../content/history.ts';
import { ROW_MESSAGES } from './messages.ts';
import type { RowPlan, UpdatePlan } from './row-planner.ts';
import type { Column } from './layout.ts';

type Version = ContentVersion<ContentFields>;

/**
 * An exported row may change only columns that nobody has edited since its revision. The age of any other row is
 * unknown, so it reverts an edit if it brings back a value that the column had before.
 */
function isRevertedColumn(
  column: Column,
  { item, fields, exportedRevision }: UpdatePlan,
  versions: Version[],
): boolean {
  if (exportedRevision === item.revision) return false;
  if (exportedRevision === undefined) {
    return versions.some((version) => column.format(version.fields) === column.format(fields));
  }
  const exportedVersion = versions.find((version) => version.revision === exportedRevision);
  return !exportedVersion || column.format(exportedVersion.fields) !== column.format(item.fields);
}

/** Returns plan, or an error in its place if it would undo an edit that versions record. */
export function rejectRevertedEdits(plan: RowPlan, versions: Version[]): RowPlan {
  if (plan.rowStatus !== 'update') return plan;
  const itemVersions = versions.filter((version) => version.itemId === plan.item.id);
  const problems = plan.changedColumns
    .filter((column) => isRevertedColumn(column, plan, itemVersions))
    .map((column) => ({ columnKey: column.key, message: ROW_MESSAGES.revertedEdit }));
  return problems.length > 0 ? { rowStatus: 'error', item: plan.item, problems } : plan;
}
