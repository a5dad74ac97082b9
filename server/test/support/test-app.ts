import { beforeEach } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.ts';
import { getSignInCode } from '../../dev/smtp-sink.ts';
import { createApp } from '../../src/app.ts';
import { parseConfig } from '../../src/config.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createLogger } from '../../src/logger.ts';
import type { Mail } from '../../src/mail/mailer.ts';
import { createApiClient } from './api-client.ts';
import { setUpTestDatabase } from './test-database.ts';

// What @hono/node-server passes to the app for a request from the loopback address.
const NODE_BINDINGS = { incoming: { socket: { remoteAddress: '127.0.0.1' } } };

/** Returns a function that sends requests to a new app, in process. */
export function createAppClient(dependencies: Dependencies) {
  const app = createApp(dependencies);
  return createApiClient((path, init) => app.request(dependencies.config.publicUrl + path, init, NODE_BINDINGS));
}

/** Gives the calling test file the app on its own database. Data, mails, logs and the clock reset before each test. */
export function setUpTestApp(environment: Record<string, string> = {}) {
  const { database, databaseUrl } = setUpTestDatabase();
  const sentMails: Mail[] = [];
  const logLines: string[] = [];
  let clockOffsetMs = 0;

  const dependencies: Dependencies = {
    database,
    config: parseConfig({ ...DEVELOPMENT_ENVIRONMENT, DATABASE_URL: databaseUrl, ...environment }),
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: {
      sendMail: (mail) => {
        sentMails.push(mail);
        return Promise.resolve();
      },
    },
  };

  beforeEach(() => {
    sentMails.length = 0;
    logLines.length = 0;
    clockOffsetMs = 0;
  });

  return {
    database,
    dependencies,
    sentMails,
    logLines,
    sendRequest: createAppClient(dependencies),
    getLastSignInCode: () => sentMails.map(getSignInCode).at(-1) ?? '',
    advanceClock: (durationMs: number) => {
      clockOffsetMs += durationMs;
    },
  };
}
