import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore/lite';

import { adminFirestore, createId } from '../emulator/admin';
import { createGuestClient, createSignedInClient } from '../emulator/clients';

const DENIED = { code: 'permission-denied' };

function buildProfile(overrides = {}) {
  return {
    displayName: 'Camille',
    locale: 'fr',
    alertsEnabled: true,
    approxLocation: null,
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

const INVALID_FIELDS = [
  ['a role field', { editor: true }],
  ['a forged creation date', { createdAt: Timestamp.fromMillis(0) }],
  ['a one-character name', { displayName: 'C' }],
  ['a 41-character name', { displayName: 'C'.repeat(41) }],
  ['an unknown locale', { locale: 'de' }],
  ['a non-boolean alert setting', { alertsEnabled: 'yes' }],
  ['a latitude out of range', { approxLocation: { lat: 91, lon: 6.1, geohash: 'u0hq' } }],
  ['an extra position field', { approxLocation: { lat: 46.2, lon: 6.1, geohash: 'u0hq', accuracy: 5 } }],
];

let owner;
let profileReference;

beforeEach(async () => {
  owner = await createSignedInClient();
  profileReference = doc(owner.firestore, 'users', owner.userId);
});

describe('the owner of a profile', () => {
  it('can read it', async () => {
    expect((await getDoc(profileReference)).get('displayName')).toBe('Camille');
  });

  it('can rename it', async () => {
    await expect(updateDoc(profileReference, { displayName: 'Cam' })).resolves.toBeUndefined();
  });

  it.each(INVALID_FIELDS)('cannot update it with %s', async (_description, fields) => {
    await expect(updateDoc(profileReference, fields)).rejects.toMatchObject(DENIED);
  });

  it('cannot delete it', async () => {
    await expect(deleteDoc(profileReference)).rejects.toMatchObject(DENIED);
  });

  it('cannot list profiles', async () => {
    await expect(getDocs(collection(owner.firestore, 'users'))).rejects.toMatchObject(DENIED);
  });
});

describe('a user without a profile', () => {
  beforeEach(() => adminFirestore.doc(`users/${owner.userId}`).delete());

  it('can create it', async () => {
    await expect(setDoc(profileReference, buildProfile())).resolves.toBeUndefined();
  });

  it.each(INVALID_FIELDS)('cannot create it with %s', async (_description, fields) => {
    await expect(setDoc(profileReference, buildProfile(fields))).rejects.toMatchObject(DENIED);
  });
});

describe.each([
  ['a guest', async () => createGuestClient()],
  ['another user', () => createSignedInClient()],
  ['an editor', () => createSignedInClient({ isEditor: true })],
])('%s', (_role, createClient) => {
  let firestore;

  beforeAll(async () => {
    ({ firestore } = await createClient());
  });

  it('cannot read the profile', async () => {
    await expect(getDoc(doc(firestore, 'users', owner.userId))).rejects.toMatchObject(DENIED);
  });

  it('cannot update the profile', async () => {
    await expect(
      updateDoc(doc(firestore, 'users', owner.userId), { displayName: 'Léo' }),
    ).rejects.toMatchObject(DENIED);
  });

  it('cannot create a profile under another id', async () => {
    await expect(setDoc(doc(firestore, 'users', createId()), buildProfile())).rejects.toMatchObject(DENIED);
  });
});
