import { parseArgs } from 'node:util';

import { getAuth } from 'firebase-admin/auth';

import { connectToProject } from './connectToProject';
import { runScript } from './runScript';
import { parseEmailArgument, requireUserByEmail } from './userArgument';

const USAGE = 'Usage: npm run delete-account -- EMAIL [--project=ID]';

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const email = parseEmailArgument(positionals, USAGE);
  const user = await requireUserByEmail(getAuth(await connectToProject(values.project)), email);

  // This module binds to the default Admin app as it loads, so the import must follow `connectToProject`.
  const { deleteUserAccount } = await import('../functions/src/accounts/accountDeletion');
  await deleteUserAccount(user.uid);
  console.log(`Deleted the account and the data of ${email}.`);
});
