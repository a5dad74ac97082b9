import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode, getRootCause } from './common/errors.ts';

const EMAIL_ADDRESS_PATTERN = /[\w.+'-]{1,64}@[\w.-]+/g;
// Saves a system call per request. Lines wait at most 250 ms, and pino flushes them at exit.
const STDOUT_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 250 };

/** Omits wrappers and redacts addresses: Drizzle's errors quote query parameters, and SMTP errors the recipient. */
function serializeError(error: unknown): { code: string; stack: string } {
  const cause = getRootCause(error);
  return { code: getErrorCode(cause), stack: (cause.stack ?? cause.message).replace(EMAIL_ADDRESS_PATTERN, '[email]') };
}

/** Writes JSON lines to stream, by default stdout. Log an error under the key `error`. */
export function createLogger(level: string, stream: DestinationStream = destination(STDOUT_BUFFERING)): Logger {
  return pino({ level, serializers: { error: serializeError } }, stream);
}
