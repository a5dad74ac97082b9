// Runs the server's development entry point on a temporary database, and drops the database when the server stops.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { dropDatabase, generateTemporaryDatabaseUrl } from '../../server/dev/databases';

const databaseUrl = generateTemporaryDatabaseUrl();
const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
  cwd: 'server',
  env: { ...process.env, DATABASE_URL: databaseUrl },
  stdio: 'inherit',
});

// Playwright signals the whole process group. This handler keeps the process alive until the server has exited.
process.on('SIGTERM', () => undefined);

await once(server, 'exit');
await dropDatabase(databaseUrl);
