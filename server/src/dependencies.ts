import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './database/client.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';

export type Clock = { now: () => Date };

export type Dependencies = { database: Database; mailer: Mailer; clock: Clock; config: Config; logger: Logger };

/** Opens no connection; the database and the mailer connect on first use. */
export function createDependencies(config: Config, logger: Logger): Dependencies {
  return {
    database: createDatabase(config.databaseUrl),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    clock: { now: () => new Date() },
    config,
    logger,
  };
}
