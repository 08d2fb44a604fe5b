import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import { adminFirestore, insertPlace } from '../emulator/admin';
import { createGuestClient, createSignedInClient } from '../emulator/clients';

const DENIED = { code: 'permission-denied' };

let owner;
let otherUser;
let editor;
let placeId;

beforeAll(async () => {
  [owner, otherUser] = await Promise.all([createSignedInClient(), createSignedInClient()]);
  editor = await createSignedInClient({ isEditor: true });
});

beforeEach(async () => {
  placeId = await insertPlace({ category: 'restaurant' });
});

function getReference(client, userId = owner.userId) {
  return doc(client.firestore, 'ratings', `${placeId}_${userId}`);
}

function writeRating(client, overrides = {}, userId = owner.userId) {
  const rating = { placeId, userId, stars: 4, comment: '', createdAt: serverTimestamp(), ...overrides };
  return setDoc(getReference(client, userId), rating, { merge: true });
}

function listOwnerRatings(client) {
  return getDocs(query(collection(client.firestore, 'ratings'), where('userId', '==', owner.userId)));
}

it('allows the owner to create and read a rating', async () => {
  await writeRating(owner);

  expect((await getDoc(getReference(owner))).get('stars')).toBe(4);
});

it('allows the owner to list their ratings', async () => {
  await writeRating(owner);

  expect((await listOwnerRatings(owner)).empty).toBe(false);
});

it('allows a comment of 500 accented characters', async () => {
  await expect(writeRating(owner, { comment: 'é'.repeat(500) })).resolves.toBeUndefined();
});

it('allows the owner to edit a rating that the server has counted', async () => {
  await writeRating(owner);
  await adminFirestore.doc(getReference(owner).path).update({ countedStars: 4, status: 'published' });

  await writeRating(owner, { stars: 2 });

  expect((await getDoc(getReference(owner))).data()).toMatchObject({ stars: 2, countedStars: 4 });
});

describe.each([
  ['a guest', () => createGuestClient()],
  ['another user', () => otherUser],
  ['an editor', () => editor],
])('as %s', (_role, getClient) => {
  it('denies creating the owner’s rating', async () => {
    await expect(writeRating(getClient())).rejects.toMatchObject(DENIED);
  });

  it('denies editing the owner’s rating', async () => {
    await writeRating(owner);

    await expect(writeRating(getClient(), { stars: 1 })).rejects.toMatchObject(DENIED);
  });

  it('denies reading the owner’s rating', async () => {
    await writeRating(owner);

    await expect(getDoc(getReference(getClient()))).rejects.toMatchObject(DENIED);
  });

  it('denies listing the owner’s ratings', async () => {
    await expect(listOwnerRatings(getClient())).rejects.toMatchObject(DENIED);
  });
});

describe.each([
  ['creation', () => undefined],
  ['update', () => writeRating(owner)],
])('on %s', (_operation, prepareRating) => {
  it.each([
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['fractional stars', { stars: 3.5 }],
    ['a comment of 501 characters', { comment: 'a'.repeat(501) }],
    ['a forged createdAt', { createdAt: Timestamp.fromMillis(0) }],
    ['a forged userId', { userId: 'someone' }],
    ['a forged countedStars', { countedStars: 4 }],
    ['a forged status', { status: 'published' }],
    ['a forged reviewId', { reviewId: 'review-1' }],
    ['an extra field', { isFeatured: true }],
  ])('denies %s', async (_description, overrides) => {
    await prepareRating();

    await expect(writeRating(owner, overrides)).rejects.toMatchObject(DENIED);
  });
});

it.each([
  ['a park', { category: 'park' }],
  ['an unpublished venue', { category: 'bar', active: false }],
])('denies rating %s', async (_description, overrides) => {
  placeId = await insertPlace(overrides);

  await expect(writeRating(owner)).rejects.toMatchObject(DENIED);
});

it('denies a second rating under another id', async () => {
  await expect(writeRating(owner, { userId: owner.userId }, 'second')).rejects.toMatchObject(DENIED);
});

it('denies a deletion, which would bypass the counters', async () => {
  await writeRating(owner);

  await expect(deleteDoc(getReference(owner))).rejects.toMatchObject(DENIED);
});

it('denies changing the counters of a place', async () => {
  await expect(updateDoc(doc(owner.firestore, 'places', placeId), { ratingSum: 5 })).rejects.toMatchObject(
    DENIED,
  );
});
