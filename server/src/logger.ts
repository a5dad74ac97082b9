import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode, getRootCause } from './common/errors.ts';

const EMAIL_ADDRESS_PATTERN = /[\w.+'-]{1,64}@[\w.-]+/g;

/** Omits wrappers and redacts addresses: Drizzle's errors quote query parameters, and SMTP errors the recipient. */
function serializeError(error: unknown): { code: string; stack: string } {
  const cause = getRootCause(error);
  return { code: getErrorCode(cause), stack: (cause.stack ?? cause.message).replace(EMAIL_ADDRESS_PATTERN, '[email]') };
}

/** Writes JSON lines to destination, or to stdout. Log an error under the key `error`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
