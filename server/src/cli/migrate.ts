import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(() => console.log('The database schema is up to date.'));
