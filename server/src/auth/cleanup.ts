import { lte } from 'drizzle-orm';
import { authTokens, rateLimits, signInCodes } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';

/** Deletes expired codes, tokens and rate-limit counters. */
export async function deleteExpiredAuthRecords({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.delete(authTokens).where(lte(authTokens.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
