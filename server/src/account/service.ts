import { eq } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../database/client.ts';
import { signInCodes, users, type UserRow } from '../database/schema.ts';
import { ApiError, createUnauthorizedError } from '../http/api-error.ts';
import { listLikes, prepareRemoveLike } from '../likes/service.ts';

type UserChanges = Partial<Pick<UserRow, 'displayName' | 'uiLanguage' | 'socialLinked'>>;

export async function updateUser(database: Database, user: UserRow, changes: UserChanges): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return user;
  const [updatedUser] = await database.update(users).set(changes).where(eq(users.id, user.id)).returning();
  if (!updatedUser) throw createUnauthorizedError();
  return updatedUser;
}

/** Blocks other inserts into the user's records until transaction ends. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
}

/** Throws 409 if userId is the only administrator. Locks all of them, so that two cannot remove each other. */
export async function assertAnotherAdministratorExists(transaction: Transaction, userId: string): Promise<void> {
  const administrators = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.role, 'admin'))
    .orderBy(users.id)
    .for('update');
  if (administrators.length === 1 && administrators[0]?.id === userId) {
    throw new ApiError(409, 'last_administrator', {
      ja: '最後の管理者は削除できません。先に別の管理者を追加してください。',
      en: 'The last administrator cannot be removed. Add another administrator first.',
      zh: '无法删除最后一位管理员。请先添加其他管理员。',
      ko: '마지막 관리자는 삭제할 수 없습니다. 먼저 다른 관리자를 추가해 주세요.',
    });
  }
}

/** Deletes the user with their tokens, favorites and saved locations, and subtracts their likes from the counts. */
export async function deleteAccount(database: Database, user: UserRow): Promise<void> {
  await runTransaction(database, async (transaction) => {
    if (user.role === 'admin') await assertAnotherAdministratorExists(transaction, user.id);
    await lockUser(transaction, user.id);
    const removeLike = prepareRemoveLike(transaction);
    // listLikes sorts its result, so concurrent deletions lock the counts in the same order.
    for (const target of await listLikes(transaction, user.id)) {
      await removeLike({ userId: user.id, ...target });
    }
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
  });
}

/** Does nothing when no account has this email. */
export async function deleteAccountByEmail(database: Database, email: string): Promise<void> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (user) await deleteAccount(database, user);
}
