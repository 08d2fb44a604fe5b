import { signOut } from 'firebase/auth';

import { adminFirestore } from '../../../testing/emulator/admin';
import { createSignedInClient } from '../../../testing/emulator/clients';
import { verifySession } from './sessionChecks';

let client;

beforeEach(async () => {
  client = await createSignedInClient();
});

it('resolves for a valid session', async () => {
  await expect(verifySession(client, client.userId)).resolves.toBeUndefined();
});

it('rejects for a revoked session', async () => {
  await adminFirestore.doc(`sessionRevocations/${client.userId}`).set({ minAuthTimeSeconds: 2 ** 32 });

  await expect(verifySession(client, client.userId)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('rejects after sign-out', async () => {
  await signOut(client.auth);

  await expect(verifySession(client, client.userId)).rejects.toThrow('auth.currentUser.uid must be');
});
