import { createApp } from './app.ts';
import { runCommand } from './cli/run-command.ts';
import { parseConfig } from './config.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createDependencies } from './dependencies.ts';
import { createLogger } from './logger.ts';
import { startServer, waitForShutdownSignal } from './server.ts';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const dependencies = createDependencies(config, logger);
  await migrateDatabase(dependencies.database);

  const server = await startServer(createApp(dependencies), dependencies);
  logger.info({ port: server.port }, 'Server started');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'Server stopping');
  await server.stop();
});
