import { setStaffRole } from '../admin/staff/service.ts';
import { emailSchema } from '../common/schemas.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const [argument = ''] = process.argv.slice(2);
  const email = emailSchema.safeParse(argument).data;
  if (!email)
    throw new Error(`Expected an email address; received "${argument}". Usage: npm run admin:create -- <email>`);
  await setStaffRole(database, email, 'admin');
  console.log(`${email} is an administrator and can sign in at /editor.`);
});
