import { callFunction } from '@/services/backend/callFunction';

import { computeMatchesContract } from '../../../domain/matches/matchContracts';
import { adminFirestore, insertUser, readRecord } from '../../../testing/emulator/admin';
import { createGuestClient, createSignedInClient } from '../../../testing/emulator/clients';
import {
  createIsolatedPosition,
  insertDog,
  setOwnerPosition,
  waitForMatchIndex,
} from '../../../testing/emulator/dogs';

let position;
let client;

function getPositionNorth(distanceKm) {
  return { lat: position.lat + distanceKm / 111.195, lon: position.lon };
}

async function insertNeighbour(overrides = {}) {
  const { userId } = await insertUser({ displayName: 'Léo' });
  return { userId, dogId: await insertDog(userId, { name: 'Oslo', position, ...overrides }) };
}

function fetchPage(cursor = null) {
  return callFunction(client, computeMatchesContract, { dogId: `${client.userId}_0`, cursor });
}

async function fetchNames() {
  return (await fetchPage()).matches.map(({ name }) => name);
}

/** Makes `change`, then restores the owner's shard as it is while the trigger has not run yet. */
async function changeWithStaleIndex(ownerId, change) {
  const { shardId } = await readRecord(`matchIndexOwners/${ownerId}`);
  const shard = await adminFirestore.doc(`matchIndex/${shardId}`).get();
  await change();
  await waitForMatchIndex(ownerId);
  await shard.ref.set(shard.data());
}

beforeEach(async () => {
  position = createIsolatedPosition();
  client = await createSignedInClient();
  await insertDog(client.userId, { position });
});

it('returns a nearby dog with its score, and without its position or birth date', async () => {
  const { userId, dogId } = await insertNeighbour({
    position: getPositionNorth(1),
    traits: ['calm'],
    size: 'l',
  });

  expect(await fetchPage()).toEqual({
    nextCursor: null,
    matches: [
      {
        dogId,
        ownerId: userId,
        ownerName: 'Léo',
        name: 'Oslo',
        breed: 'Golden retriever',
        sex: 'f',
        size: 'l',
        energy: 2,
        traits: ['calm'],
        photoUrl: null,
        ageYears: 3,
        score: 70,
        scoreParts: { traits: 20, energy: 30, size: 10, age: 10 },
        sharedTraits: ['calm'],
        distanceMeters: 1000,
      },
    ],
  });
});

it('pages through every match once, best first', async () => {
  for (const traits of [['shy'], ['playful', 'calm'], ['calm'], ['playful', 'calm'], ['calm']]) {
    const { userId } = await insertNeighbour({ traits });
    for (const index of [1, 2, 3, 4]) {
      await insertDog(userId, { index, traits });
    }
  }

  const firstPage = await fetchPage();
  const secondPage = await fetchPage(firstPage.nextCursor);

  expect(firstPage.matches.map(({ score }) => score)).toEqual([
    ...Array(10).fill(100),
    ...Array(10).fill(80),
  ]);
  expect(secondPage.matches.map(({ score }) => score)).toEqual([60, 60, 60, 60, 60]);
  expect(secondPage.nextCursor).toBeNull();
});

it('follows an owner who moves into another geohash', async () => {
  const { userId } = await insertNeighbour({ position: getPositionNorth(60) });

  await setOwnerPosition(userId, position);

  expect(await fetchNames()).toEqual(['Oslo']);
});

it('gives the same response for an exact position as for the centre of its cell', async () => {
  await insertNeighbour({ position: getPositionNorth(5) });
  const expectedPage = await fetchPage();

  await adminFirestore
    .doc(`users/${client.userId}`)
    .update({ 'approxLocation.lat': getPositionNorth(-0.2).lat });

  expect(expectedPage.matches).toHaveLength(1);
  expect(await fetchPage()).toEqual(expectedPage);
});

it.each([
  ['hidden by its owner', (dog) => dog.update({ matchable: false })],
  ['hidden by an editor', (dog) => dog.update({ isModerated: true })],
  ['deleted', (dog) => dog.delete()],
])('omits a dog just %s that the index still lists', async (_state, change) => {
  const { userId, dogId } = await insertNeighbour();

  await changeWithStaleIndex(userId, () => change(adminFirestore.doc(`dogs/${dogId}`)));

  expect(await fetchNames()).toEqual([]);
});

it('refuses the dog of another user', async () => {
  const { dogId } = await insertNeighbour();

  await expect(callFunction(client, computeMatchesContract, { dogId })).rejects.toMatchObject({
    details: { reason: 'dogNotFound' },
  });
});

it('refuses a hidden dog', async () => {
  await insertDog(client.userId, { matchable: false });

  await expect(fetchPage()).rejects.toMatchObject({ details: { reason: 'dogHidden' } });
});

it('refuses a user without a position', async () => {
  await setOwnerPosition(client.userId, null);

  await expect(fetchPage()).rejects.toMatchObject({ details: { reason: 'noPosition' } });
});

it('rejects a malformed cursor', async () => {
  await expect(fetchPage('page 2')).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

it('rejects a guest', async () => {
  await expect(
    callFunction(createGuestClient(), computeMatchesContract, { dogId: `${client.userId}_0` }),
  ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});
