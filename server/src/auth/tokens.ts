import { hash, randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/client.ts';
import { authTokens, users, type UserRow } from '../database/schema.ts';

const TOKEN_LENGTH_BYTES = 32;
const TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function issueToken(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
  const expiresAt = new Date(now.getTime() + TOKEN_LIFETIME_MS);
  await database.insert(authTokens).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

/** Returns a function that finds the current row of a token's user, unless the token is revoked or expired. */
export function prepareFindTokenUser(database: Queryable): (token: string, now: Date) => Promise<UserRow | undefined> {
  const statement = database
    .select(getTableColumns(users))
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(
      and(eq(authTokens.tokenHash, sql.placeholder('tokenHash')), gt(authTokens.expiresAt, sql.placeholder('now'))),
    )
    .prepare('find_token_user');

  return async (token, now) => {
    const [user] = await statement.execute({ tokenHash: hashToken(token), now });
    return user;
  };
}

export async function revokeToken(database: Queryable, token: string): Promise<void> {
  await database.delete(authTokens).where(eq(authTokens.tokenHash, hashToken(token)));
}
