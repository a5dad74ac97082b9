import { parseDatabaseUrl } from '../config.ts';
import { restoreDatabase } from '../database/backup.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const filePath = process.argv[2];
  if (!filePath) throw new Error('Usage: npm run db:restore -- <file>');
  await restoreDatabase(parseDatabaseUrl(process.env), filePath);
  console.log(`Restored ${filePath}.`);
});
