import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/client.ts';
import { authTokens, users, type UserRow } from '../database/schema.ts';
import type { Clock } from '../dependencies.ts';

const TOKEN_LENGTH_BYTES = 32;
const TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function issueToken(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
  const expiresAt = new Date(now.getTime() + TOKEN_LIFETIME_MS);
  await database.insert(authTokens).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

/**
 * Returns a function that finds the current row of a token's user, unless the token is revoked or expired. Lookups in
 * one turn of the event loop share a query. Nothing is cached, so a revocation takes effect at once.
 */
export function prepareFindTokenUser(
  database: Queryable,
  clock: Clock,
): (token: string) => Promise<UserRow | undefined> {
  const { tokenHash, userId, expiresAt } = authTokens;
  const statement = database
    .select({ tokenHash, user: users })
    .from(authTokens)
    .innerJoin(users, eq(users.id, userId))
    .where(and(sql`${tokenHash} = any(${sql.placeholder('tokenHashes')})`, gt(expiresAt, sql.placeholder('now'))))
    .prepare('find_token_users');

  async function findUsers(tokenHashes: readonly string[]): Promise<(UserRow | undefined)[]> {
    const rows = await statement.execute({ tokenHashes, now: clock.now() });
    const usersByTokenHash = new Map(rows.map((row) => [row.tokenHash, row.user]));
    return tokenHashes.map((requestedHash) => usersByTokenHash.get(requestedHash));
  }

  const loader = new DataLoader(findUsers, { cache: false, batchScheduleFn: setImmediate });
  return (token) => loader.load(hashToken(token));
}

export async function revokeToken(database: Queryable, token: string): Promise<void> {
  await database.delete(authTokens).where(eq(authTokens.tokenHash, hashToken(token)));
}
