import { sql, type SQL } from 'drizzle-orm';
import type { ContentTable } from '../database/schema.ts';

/** Returns the condition under which visitors see a row of table: published and not retired. */
export function isVisible(table: ContentTable): SQL<boolean> {
  return sql`(${table.published} and ${table.retiredAt} is null)`;
}
