import { Timestamp } from 'firebase-admin/firestore';

import { callFunction } from '@/services/backend/callFunction';
import { fetchScannerId } from '@/services/friends/friendRecords';

import { acceptQrContract, createQrPayloadContract } from '../../../domain/friends/qrCode';
import { adminFirestore } from '../../../testing/emulator/admin';
import {
  buildRefusal,
  createClients,
  insertBlock,
  insertFriendship,
  readFriendship,
} from '../../../testing/emulator/friends';

let scanner, owner, payload, nonce;

beforeEach(async () => {
  [scanner, owner] = await createClients('Camille', 'Léo');
  ({ payload } = await callFunction(owner, createQrPayloadContract, null));
  nonce = payload.split(':')[3];
});

function scanCode(client, scannedPayload = payload) {
  return callFunction(client, acceptQrContract, { payload: scannedPayload });
}

it('issues a payload with the user id and a 128-bit nonce', () => {
  expect(payload).toMatch(new RegExp(`^dogapp:friend:${owner.userId}:[0-9a-f]{32}$`));
});

it('creates an accepted friendship and returns the new friend', async () => {
  expect(await scanCode(scanner)).toEqual({ friend: { userId: owner.userId, displayName: 'Léo', dogs: [] } });
  expect(await readFriendship(scanner, owner)).toMatchObject({ status: 'accepted' });
});

it('lets the owner of the code find who scanned it', async () => {
  const sinceAt = Date.now();

  await scanCode(scanner);

  expect(await fetchScannerId(owner, owner.userId, sinceAt)).toBe(scanner.userId);
});

it('does not report an earlier friendship as a scan', async () => {
  await insertFriendship(scanner, owner);

  expect(await fetchScannerId(owner, owner.userId, Date.now())).toBeNull();
});

it.each(['pending', 'declined'])('replaces a %s request', async (status) => {
  await insertFriendship(owner, scanner, status);

  await scanCode(scanner);

  expect(await readFriendship(scanner, owner)).toMatchObject({ status: 'accepted' });
});

it('keeps a code valid after its renewal', async () => {
  await callFunction(owner, createQrPayloadContract, null);

  await expect(scanCode(scanner)).resolves.toMatchObject({ friend: { displayName: 'Léo' } });
});

it('refuses the own code of the caller', async () => {
  await expect(scanCode(owner)).rejects.toMatchObject(buildRefusal('ownCode'));
});

it('refuses a payload that is not a friend code', async () => {
  await expect(scanCode(scanner, 'https://example.org')).rejects.toMatchObject(buildRefusal('foreignCode'));
});

it('refuses a nonce that was never issued', async () => {
  const forgedPayload = `dogapp:friend:${owner.userId}:0123456789abcdef`;

  await expect(scanCode(scanner, forgedPayload)).rejects.toMatchObject(buildRefusal('invalidCode'));
});

it('refuses a nonce that was issued to another user', async () => {
  const forgedPayload = `dogapp:friend:${scanner.userId}:${nonce}`;

  await expect(scanCode(owner, forgedPayload)).rejects.toMatchObject(buildRefusal('invalidCode'));
});

it('refuses an expired nonce', async () => {
  await adminFirestore.doc(`qrNonces/${nonce}`).update({ expiresAt: Timestamp.now() });

  await expect(scanCode(scanner)).rejects.toMatchObject(buildRefusal('expiredCode'));
});

it('refuses a user who is already a friend', async () => {
  await insertFriendship(scanner, owner);

  await expect(scanCode(scanner)).rejects.toMatchObject(buildRefusal('alreadyFriends'));
});

it('tells a blocker that they blocked the owner of the code', async () => {
  await insertBlock(scanner, owner);

  await expect(scanCode(scanner)).rejects.toMatchObject(buildRefusal('blockedByCaller'));
});

it('gives a blocked user the refusal of a forged nonce', async () => {
  await insertBlock(owner, scanner);

  await expect(scanCode(scanner)).rejects.toMatchObject(buildRefusal('invalidCode'));
});
