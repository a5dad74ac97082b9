/** Returns the innermost Error of the `cause` chain. */
export function getRootCause(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}

/** Returns the system or SQLSTATE code of error, or '' when it has none. */
export function getErrorCode(error: Error): string {
  return 'code' in error && typeof error.code === 'string' ? error.code : '';
}
