import { hash, randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Queryable } from '../database/client.ts';
import { authTokens, users, type UserRow } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { createUnauthorizedError } from '../http/api-error.ts';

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

/** Returns the current row of the token's user. Throws 401 for an unknown, revoked or expired token. */
export async function authenticateToken({ database, clock }: Dependencies, token: string): Promise<UserRow> {
  const [user] = await database
    .select(getTableColumns(users))
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(and(eq(authTokens.tokenHash, hashToken(token)), gt(authTokens.expiresAt, clock.now())));
  if (!user) throw createUnauthorizedError();
  return user;
}

export async function revokeToken(database: Queryable, token: string): Promise<void> {
  await database.delete(authTokens).where(eq(authTokens.tokenHash, hashToken(token)));
}
