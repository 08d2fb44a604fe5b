import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { adminAuth, insertUser } from '../testing/emulator/admin';

function runGrantEditor(...args) {
  return promisify(execFile)(process.execPath, ['--import=tsx', 'scripts/grantEditor.ts', ...args]);
}

it('sets the editor claim', async () => {
  const { userId, email } = await insertUser();

  await runGrantEditor(email.toUpperCase());

  expect((await adminAuth.getUser(userId)).customClaims).toEqual({ editor: true });
});

it('removes the editor claim with --revoke', async () => {
  const { userId, email } = await insertUser({ isEditor: true });

  await runGrantEditor(email, '--revoke');

  expect((await adminAuth.getUser(userId)).customClaims).toEqual({});
});

it('refuses an unverified address', async () => {
  const { userId, email } = await insertUser();
  await adminAuth.updateUser(userId, { emailVerified: false });

  await expect(runGrantEditor(email)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is not verified'),
  });
});

it('names an address that has no account', async () => {
  await expect(runGrantEditor('nobody@example.org')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the address nobody@example.org'),
  });
});
