import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { adminAuth, insertPlace, insertUser, readRecord } from '../testing/emulator/admin';
import { createSignedInClient } from '../testing/emulator/clients';
import { ratePlace, readCounters } from '../testing/emulator/ratings';

function runDeleteAccount(...args) {
  return promisify(execFile)(process.execPath, ['--import=tsx', 'scripts/deleteAccount.ts', ...args]);
}

it('deletes the auth user, the profile and the counted ratings', async () => {
  const client = await createSignedInClient();
  const { email } = await adminAuth.getUser(client.userId);
  const placeId = await insertPlace({ category: 'bar' });
  await ratePlace(client, placeId, 4);

  await runDeleteAccount(email.toUpperCase());

  expect((await adminAuth.getUsers([{ email }])).users).toEqual([]);
  expect(await readRecord(`users/${client.userId}`)).toBeNull();
  expect(await readCounters(placeId)).toEqual({ ratingSum: 0, ratingCount: 0 });
});

it('deletes nothing when it receives two addresses', async () => {
  const { userId, email } = await insertUser();

  await expect(runDeleteAccount(email, 'other@example.org')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('EMAIL must be one e-mail address'),
  });
  expect(await readRecord(`users/${userId}`)).not.toBeNull();
});
