import { parseArgs } from 'node:util';

import { getAuth } from 'firebase-admin/auth';

import { connectToProject } from './connectToProject';
import { runScript } from './runScript';
import { parseEmailArgument, requireUserByEmail } from './userArgument';

const USAGE = 'Usage: npm run grant-editor -- EMAIL [--revoke] [--project=ID]';

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean', default: false }, project: { type: 'string' } },
  });
  const email = parseEmailArgument(positionals, USAGE);
  const auth = getAuth(await connectToProject(values.project));
  const user = await requireUserByEmail(auth, email);
  // Anyone can register an address that is not theirs.
  if (!values.revoke && !user.emailVerified) {
    throw new Error(`${email} is not verified: open its verification e-mail, or sign in by link.`);
  }

  await auth.setCustomUserClaims(user.uid, {
    ...user.customClaims,
    editor: values.revoke ? undefined : true,
  });
  console.log(values.revoke ? `${email} is no longer an editor.` : `${email} is now an editor.`);
});
