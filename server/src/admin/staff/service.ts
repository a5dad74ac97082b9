import { and, desc, eq, ne } from 'drizzle-orm';
import { getDefaultDisplayName } from '../../account/schemas.ts';
import { assertAnotherAdministratorExists } from '../../account/service.ts';
import type { Role } from '../../common/taxonomy.ts';
import { getFirstRow, runTransaction, type Database } from '../../database/client.ts';
import { users, type UserRow } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';

const IS_STAFF = ne(users.role, 'visitor');

export function listStaff(database: Database): Promise<UserRow[]> {
  return database.select().from(users).where(IS_STAFF).orderBy(desc(users.role), users.email);
}

/** Gives role to the user with email, who need not have signed in yet. Rejects with 409 for the last administrator. */
export function setStaffRole(database: Database, email: string, role: Exclude<Role, 'visitor'>): Promise<UserRow> {
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction.select().from(users).where(eq(users.email, email));
    if (user && role !== 'admin') await assertAnotherAdministratorExists(transaction, user.id);
    return transaction
      .insert(users)
      .values({ email, role, displayName: getDefaultDisplayName(email) })
      .onConflictDoUpdate({ target: users.email, set: { role } })
      .returning()
      .then(getFirstRow);
  });
}

/** Makes the user a visitor. This takes effect at once, because every request reads the role. */
export function removeStaffMember(database: Database, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await assertAnotherAdministratorExists(transaction, userId);
    const [user] = await transaction
      .update(users)
      .set({ role: 'visitor' })
      .where(and(eq(users.id, userId), IS_STAFF))
      .returning();
    if (!user) throw createNotFoundError('staff member', userId);
  });
}
