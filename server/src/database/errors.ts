import pg from 'pg';
import { getErrorCode, getRootCause } from '../common/errors.ts';

/**
 * SQLSTATE prefixes: connection exception, invalid authorization, missing database, deadlock, insufficient resources,
 * database not accepting connections, operator intervention.
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|40P01|53|55000|57)/;
const SOCKET_ERROR_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// node-postgres reports these conditions without a code.
const DRIVER_MESSAGE_PATTERN = /Connection terminated|not queryable|timeout exceeded when trying|Query read timeout/;
const FOREIGN_KEY_VIOLATION = '23503';

/** Returns whether error means that the same request may succeed later. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  const cause = getRootCause(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(getErrorCode(cause));
  return SOCKET_ERROR_CODE_PATTERN.test(getErrorCode(cause)) || DRIVER_MESSAGE_PATTERN.test(cause.message);
}

/** Returns whether a write failed because its user was deleted after authentication. */
export function isDeletedUserError(error: unknown): boolean {
  const cause = getRootCause(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === FOREIGN_KEY_VIOLATION &&
    cause.constraint?.endsWith('_users_id_fk') === true
  );
}
