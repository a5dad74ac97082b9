import { parseDatabaseUrl } from '../config.ts';
import { backUpDatabase } from '../database/backup.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const filePath = process.argv[2];
  if (!filePath) throw new Error('Usage: npm run db:backup -- <file>');
  await backUpDatabase(parseDatabaseUrl(process.env), filePath);
  console.log(`Wrote ${filePath}.`);
});
