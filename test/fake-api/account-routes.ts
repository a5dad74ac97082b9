import { randomInt } from 'node:crypto';

import type { Language, ProfileChanges, SignInResult, SocialAuthorization, User } from '@/services/api-types';

import { getOrCreateAccount, revokeTokens } from './database';
import { setLike } from './like-routes';
import { assertValidInput, HttpError, requireAccount, type Routes } from './router';

const MAX_CODE_ATTEMPT_COUNT = 5;

function parseEmail(input: string): string {
  const email = input.trim().toLowerCase();
  assertValidInput(/^\S+@\S+\.\S+$/.test(email));
  return email;
}

export const accountRoutes: Routes = {
  'POST /auth/code': ({ database, body }) => {
    const { email, language } = body as { email: string; language: Language };
    // Never starts with 0, so that tests can use 000000 as a wrong code.
    const code = String(randomInt(100_000, 1_000_000));
    database.signInCodesByEmail.set(parseEmail(email), {
      code,
      language,
      remainingAttemptCount: MAX_CODE_ATTEMPT_COUNT,
    });
  },

  'POST /auth/verify': ({ database, body }): SignInResult => {
    const input = body as { email: string; code: string };
    const email = parseEmail(input.email);
    const storedCode = database.signInCodesByEmail.get(email);
    if (storedCode) storedCode.remainingAttemptCount -= 1;
    if (storedCode?.code !== input.code || storedCode.remainingAttemptCount < 0) {
      throw new HttpError(401, 'invalid_code', 'The code is wrong or has expired');
    }

    database.signInCodesByEmail.delete(email);
    const account = getOrCreateAccount(database, email, storedCode.language);
    const token = crypto.randomUUID();
    database.accountsByToken.set(token, account);
    return { token, user: account.user };
  },

  'POST /auth/sign-out': (context) => {
    requireAccount(context);
    context.database.accountsByToken.delete(context.token);
  },

  'GET /auth/social-provider': ({ database }) => ({ provider: database.socialProvider }),

  'GET /me': (context): User => requireAccount(context).user,

  'PATCH /me': (context): User => Object.assign(requireAccount(context).user, context.body as ProfileChanges),

  'DELETE /me': (context) => {
    const account = requireAccount(context);
    for (const target of account.likes) setLike(context.database, account, target, false);
    revokeTokens(context.database, account.user.email);
    context.database.accountsByEmail.delete(account.user.email);
  },

  'PUT /me/social-link': (context): User => {
    const { user } = requireAccount(context);
    const { code, codeVerifier, redirectUri } = context.body as SocialAuthorization;
    assertValidInput([code, codeVerifier, redirectUri].every(Boolean));
    return Object.assign(user, { socialLinked: true });
  },

  'DELETE /me/social-link': (context): User => Object.assign(requireAccount(context).user, { socialLinked: false }),
};
