import { seedDatabase } from '../seed/seed-database.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const counts = await seedDatabase(database);
  console.log(`Added ${counts.spots} spots, ${counts.courses} courses and ${counts.frames} frames.`);
});
