import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getDefaultDisplayName } from '../account/schemas.ts';
import type { Language } from '../common/taxonomy.ts';
import { getFirstRow } from '../database/client.ts';
import { signInCodes, users, type UserRow } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { createRateLimit } from './rate-limit.ts';
import type { CodeRequest, CodeVerification } from './schemas.ts';
import { composeSignInMail } from './sign-in-mail.ts';
import { issueToken } from './tokens.ts';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const DELIVERY_FAILED_MESSAGE = {
  ja: 'メールを送信できませんでした。アドレスをご確認のうえ、もう一度お試しください。',
  en: 'We could not send the email. Check the address and try again.',
  zh: '邮件发送失败，请检查邮箱地址后重试。',
  ko: '메일을 보내지 못했습니다. 주소를 확인하고 다시 시도해 주세요.',
};

const INVALID_CODE_MESSAGE = {
  ja: 'コードが正しくないか、有効期限が切れています。',
  en: 'This code is invalid or has expired.',
  zh: '验证码无效或已过期。',
  ko: '코드가 올바르지 않거나 만료되었습니다.',
};

/** Keyed, because an unkeyed hash of six digits can be reversed by trying them all. */
function hashCode(authSecret: string, { email, code }: CodeVerification): string {
  return createHmac('sha256', authSecret).update(`${email}\n${code}`).digest('hex');
}

/** Mails a new code. A failed delivery keeps the previous code valid and does not count against the email's limit. */
export async function sendSignInCode(
  dependencies: Dependencies,
  { email, language }: CodeRequest,
  clientAddress: string,
): Promise<void> {
  const { database, mailer, clock, config } = dependencies;
  const emailRateLimit = createRateLimit(dependencies, email, config.signInLimits.perEmail);
  await createRateLimit(dependencies, clientAddress, config.signInLimits.perIp).consume();
  await emailRateLimit.consume();

  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  try {
    await mailer.sendMail({ to: email, ...composeSignInMail(language, code, CODE_LIFETIME_MINUTES) });
  } catch (error) {
    await emailRateLimit.refund();
    throw new ApiError(502, 'mail_delivery_failed', DELIVERY_FAILED_MESSAGE, { cause: error });
  }

  const row = {
    email,
    language,
    codeHash: hashCode(config.authSecret, { email, code }),
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/**
 * Consumes the code and returns the language of its request; throws 401 unless it is valid. One conditional
 * UPDATE counts the attempt and compares the code, so concurrent requests cannot reuse it or exceed the attempts.
 */
export async function consumeSignInCode(
  { database, clock, config }: Dependencies,
  verification: CodeVerification,
): Promise<Language> {
  const { codeHash, email, expiresAt, language, remainingAttemptCount } = signInCodes;
  const isMatch = sql<boolean>`${codeHash} = ${hashCode(config.authSecret, verification)}`;
  const [attempt] = await database
    .update(signInCodes)
    .set({ remainingAttemptCount: sql`case when ${isMatch} then 0 else ${remainingAttemptCount} - 1 end` })
    .where(and(eq(email, verification.email), gt(remainingAttemptCount, 0), gt(expiresAt, clock.now())))
    .returning({ isMatch, language });
  if (!attempt?.isMatch) throw new ApiError(401, 'invalid_code', INVALID_CODE_MESSAGE);
  return attempt.language;
}

/** Exchanges a code for a token, and creates the account on its first sign-in. */
export async function signIn(
  dependencies: Dependencies,
  verification: CodeVerification,
): Promise<{ token: string; user: UserRow }> {
  const { database, clock } = dependencies;
  const { email } = verification;
  const uiLanguage = await consumeSignInCode(dependencies, verification);
  const user = await database
    .insert(users)
    .values({ email, uiLanguage, displayName: getDefaultDisplayName(email), createdAt: clock.now() })
    // DO NOTHING would return no row for an existing account.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(getFirstRow);
  return { token: await issueToken(database, user.id, clock.now()), user };
}
