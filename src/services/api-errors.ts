import type { ErrorBody } from '@/services/api-types';

/** The API did not respond: no network, a timeout, or a response from a captive portal or proxy. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** The API responded with its error body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Returns whether the same request would be rejected again on retry. */
export function isPermanentRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
