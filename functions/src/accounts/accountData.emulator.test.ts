import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import { callFunction } from '@/services/backend/callFunction';
import { saveRating } from '@/services/backend/ratings';

import { getFunctionsUrl } from '../../../dev/config';
import {
  deleteAccountContract,
  exportAccountDataContract,
  requestMagicLinkContract,
  resumeAccountDeletionContract,
} from '../../../domain/accounts/accountContracts';
import {
  adminAuth,
  adminFirestore,
  insertPlace,
  insertUser,
  readRecord,
} from '../../../testing/emulator/admin';
import { createGuestClient, createSignedInClient } from '../../../testing/emulator/clients';
import { hashText } from '../runtime/hashText';

const USER_NOT_FOUND = { code: 'auth/user-not-found' };

let client;

beforeEach(async () => {
  client = await createSignedInClient();
});

function deleteAccount() {
  return callFunction(client, deleteAccountContract, {});
}

/** Leaves the state of a deletion that failed after its first step. */
function insertTombstone() {
  return adminFirestore.doc(`deletedUsers/${client.userId}`).set({});
}

async function countDocuments(collectionName, field, value) {
  return (await adminFirestore.collection(collectionName).where(field, '==', value).get()).size;
}

describe('deleteAccount', () => {
  it('removes the profile and the auth user', async () => {
    await deleteAccount();

    expect(await readRecord(`users/${client.userId}`)).toBeNull();
    await expect(adminAuth.getUser(client.userId)).rejects.toMatchObject(USER_NOT_FOUND);
  });

  it('removes the magic links and the rate limit counters of the address', async () => {
    await callFunction(client, requestMagicLinkContract, { email: client.email });

    await deleteAccount();

    expect(await countDocuments('magicLinks', 'email', client.email)).toBe(0);
    expect(await countDocuments('rateLimits', 'keyHash', hashText(client.email))).toBe(0);
  });

  it('removes the ratings of the user from the counters', async () => {
    const placeId = await insertPlace({ category: 'restaurant', ratingSum: 5, ratingCount: 1 });
    await saveRating(client, client.userId, placeId, { stars: 4, comment: '' });

    await deleteAccount();

    expect(await readRecord(`places/${placeId}`)).toMatchObject({ ratingSum: 5, ratingCount: 1 });
  });

  it('leaves a tombstone that holds only an expiry', async () => {
    await deleteAccount();

    expect(await readRecord(`deletedUsers/${client.userId}`)).toEqual({
      id: client.userId,
      expiresAt: expect.any(Number),
    });
  });

  it('leaves the old token unable to write', async () => {
    await deleteAccount();

    const profile = {
      displayName: 'Camille',
      locale: 'fr',
      alertsEnabled: true,
      approxLocation: null,
      createdAt: serverTimestamp(),
    };
    await expect(setDoc(doc(client.firestore, 'users', client.userId), profile)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('leaves other users unchanged', async () => {
    const { userId } = await insertUser({ displayName: 'Léo' });

    await deleteAccount();

    expect(await readRecord(`users/${userId}`)).toMatchObject({ displayName: 'Léo' });
  });

  it('completes after a failure midway', async () => {
    await insertTombstone();

    await deleteAccount();

    await expect(adminAuth.getUser(client.userId)).rejects.toMatchObject(USER_NOT_FOUND);
  });

  it('succeeds again after a lost response', async () => {
    await deleteAccount();

    await expect(deleteAccount()).resolves.toEqual({});
  });
});

describe('resumeAccountDeletion', () => {
  it('completes a deletion that has started', async () => {
    await insertTombstone();

    expect(await callFunction(client, resumeAccountDeletionContract, {})).toEqual({ isDeleted: true });
    await expect(adminAuth.getUser(client.userId)).rejects.toMatchObject(USER_NOT_FOUND);
  });

  it('does not start a deletion', async () => {
    expect(await callFunction(client, resumeAccountDeletionContract, {})).toEqual({ isDeleted: false });
    expect(await readRecord(`users/${client.userId}`)).toMatchObject({ displayName: 'Camille' });
  });
});

it('exports the account and its profile', async () => {
  expect(await callFunction(client, exportAccountDataContract, {})).toMatchObject({
    account: { id: client.userId, email: client.email, isEmailVerified: true },
    profile: { displayName: 'Camille', locale: 'fr' },
  });
});

it.each([deleteAccountContract, exportAccountDataContract])('$name rejects a guest', async (contract) => {
  await expect(callFunction(createGuestClient(), contract, {})).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

it('serves the deletion instructions with the contact address', async () => {
  const page = await fetch(`${getFunctionsUrl('127.0.0.1')}/accountDeletionPage`);

  expect(await page.text()).toContain('href="mailto:bonjour@cabot.example?subject=');
});
