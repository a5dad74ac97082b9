import { build as createPrettyStream } from 'pino-pretty';
import { runCommand } from '../src/cli/run-command.ts';
import { parseConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { spots } from '../src/database/schema.ts';
import { createDependencies, type Dependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { seedDatabase } from '../src/seed/seed-database.ts';
import { startServer, waitForShutdownSignal } from '../src/server.ts';
import { createDevelopmentApp, type SignInCode } from './app.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { DEVELOPMENT_ENVIRONMENT } from './environment.ts';
import { getOAuthEnvironment, startOAuthMock } from './oauth-mock.ts';
import { insertSampleData, TEST_LOGINS } from './sample-data/insert-sample-data.ts';
import { getSignInCode, startSmtpSink } from './smtp-sink.ts';

const PORT = process.env.PORT || '3000';

async function prepareDatabase({ database, config, clock }: Dependencies): Promise<void> {
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(database);
  if ((await database.$count(spots)) > 0) return;
  await seedDatabase(database);
  await insertSampleData(database, clock.now());
}

await runCommand(async () => {
  const signInCodes: SignInCode[] = [];
  const oauthMock = await startOAuthMock();
  const smtpSink = await startSmtpSink((mail) => {
    const code = getSignInCode(mail);
    signInCodes.unshift({ email: mail.to, code });
    console.log(`Sign-in code for ${mail.to}: ${code}`);
  });

  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    ...getOAuthEnvironment(oauthMock),
    PORT,
    PUBLIC_URL: `http://localhost:${PORT}`,
    SMTP_URL: smtpSink.url,
    SIGN_IN_LIMIT_PER_EMAIL: '10000',
    SIGN_IN_LIMIT_PER_IP: '10000',
    MAPBOX_ACCESS_TOKEN: process.env.MAPBOX_ACCESS_TOKEN,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  const dependencies = createDependencies(config, createLogger(config.logLevel, createPrettyStream()));
  await prepareDatabase(dependencies);

  const server = await startServer(createDevelopmentApp(dependencies, signInCodes), dependencies);
  console.log(`API:    http://localhost:${server.port}`);
  console.log(`Editor: http://localhost:${server.port}/editor (${TEST_LOGINS.map(({ email }) => email).join(', ')})`);

  await waitForShutdownSignal();
  await server.stop();
  await Promise.all([smtpSink.stop(), oauthMock.stop()]);
});
