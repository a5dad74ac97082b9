import type { TFunction } from 'i18next';

import { ConnectionError, hasErrorStatus } from '@/services/api-errors';

/** The server writes the messages of these statuses for users, in the language of the request. */
const LOCALIZED_STATUSES = [409, 422, 429, 502];

/** Returns the text that tells the user why an operation failed. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof ConnectionError) return t('offline.needsConnection');
  if (hasErrorStatus(error, ...LOCALIZED_STATUSES)) return error.message;
  return t('offline.requestFailed');
}
