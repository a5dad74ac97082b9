import { t } from 'i18next';

import type { ErrorBody } from './api-types';

/** A response whose status is not 2xx. `body` is null when it did not come from the API, as with a proxy's error page. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody | null;

  constructor(status: number, body: unknown) {
    super(`Request failed with status ${status}`);
    this.status = status;
    this.body = isErrorBody(body) ? body : null;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True when the session has expired or its user is not on the staff. */
export function isAccessDenied(error: unknown): boolean {
  return hasStatus(error, 401) || hasStatus(error, 403);
}

export function hasErrorCode(error: unknown, code: ErrorBody['code']): boolean {
  return error instanceof ApiError && error.body?.code === code;
}

/** Returns the server's translated messages by dotted field path. */
export function getFieldErrors(error: Error | null): Record<string, string> {
  return (error instanceof ApiError ? error.body?.fieldErrors : undefined) ?? {};
}

/** Returns a message in the editor's language. A field's message is preferred, because it is the more specific. */
export function getErrorMessage(error: Error): string {
  if (!(error instanceof ApiError)) return t('errors.network');
  if (!error.body || error.status === 500) return t('errors.server');
  return Object.values(getFieldErrors(error))[0] ?? error.body.message;
}
