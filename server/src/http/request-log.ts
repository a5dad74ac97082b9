import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

/** Logs one line per request. Queries, headers and bodies are omitted, since they can hold personal data. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTimeMs = performance.now();
    await next();
    const { method, path } = context.req;
    const entry = { method, path, status: context.res.status, durationMs: Math.round(performance.now() - startTimeMs) };
    if (entry.status >= 500) logger.error({ ...entry, error: context.error }, 'Request failed');
    else logger.info(entry, 'Request completed');
  };
}
