import { sql } from 'drizzle-orm';
import { getFirstRow, runTransaction, type Database, type Transaction } from '../database/client.ts';
import { catalogState } from '../database/schema.ts';

/**
 * Runs callback in a transaction that holds the lock on the revision counter, so revisions commit in order and no
 * sync cursor can pass an uncommitted change. callback must write `revision` to every content row that it changes.
 */
export function runContentTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction, revision: number) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const { revision } = await transaction
      .update(catalogState)
      .set({ revision: sql`${catalogState.revision} + 1` })
      .returning()
      .then(getFirstRow);
    return callback(transaction, revision);
  });
}
