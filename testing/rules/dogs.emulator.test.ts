import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore/lite';

import { DOG_TRAITS } from '../../domain/dogs/dog';
import { buildDogFields } from '../dogRecords';
import { createGuestClient, createSignedInClient } from '../emulator/clients';
import { createIsolatedPosition, insertDog, setOwnerPosition, waitForMatchIndex } from '../emulator/dogs';

const DENIED = { code: 'permission-denied' };

let client;

function getOwnDog(suffix = 0) {
  return doc(client.firestore, 'dogs', `${client.userId}_${suffix}`);
}

function writeOwnDog(overrides = {}, suffix = 0) {
  return setDoc(getOwnDog(suffix), { ...buildDogFields(), ownerId: client.userId, ...overrides });
}

// With a position, each write changes the index, so a test can wait for its trigger before the next starts.
beforeEach(async () => {
  client = await createSignedInClient();
  await setOwnerPosition(client.userId, createIsolatedPosition());
});

afterEach(() => waitForMatchIndex(client.userId));

it.each([[DOG_TRAITS.slice(0, 5)], [DOG_TRAITS.slice(5)]])(
  'lets the owner create a dog with %j',
  async (traits) => {
    await writeOwnDog({ traits });

    expect((await getDoc(getOwnDog())).get('traits')).toEqual(traits);
  },
);

it.each([
  ['an empty name', { name: '' }],
  ['a name of 31 characters', { name: 'a'.repeat(31) }],
  ['a future birth date', { birthDate: '2999-01-01' }],
  ['an impossible birth date', { birthDate: '2023-02-30' }],
  ['an unknown size', { size: 'xl' }],
  ['energy 4', { energy: 4 }],
  ['six traits', { traits: DOG_TRAITS.slice(0, 6) }],
  ['a repeated trait', { traits: ['calm', 'calm'] }],
  ['an unknown trait', { traits: ['grumpy'] }],
  ['a radius of 21 km', { radiusKm: 21 }],
  ['a photo on another host', { photoUrl: 'https://example.org/dog.jpg' }],
  ['another owner', { ownerId: 'leo' }],
  ['the moderation flag', { isModerated: false }],
])('denies a dog with %s', async (_description, overrides) => {
  await expect(writeOwnDog(overrides)).rejects.toMatchObject(DENIED);
});

it('denies the id of a sixth dog', async () => {
  await expect(writeOwnDog({}, 5)).rejects.toMatchObject(DENIED);
});

it('denies clearing the moderation flag', async () => {
  await insertDog(client.userId, { isModerated: true });

  await expect(updateDoc(getOwnDog(), { isModerated: false })).rejects.toMatchObject(DENIED);
});

describe.each([
  ['a guest', async () => createGuestClient()],
  ['another user', () => createSignedInClient()],
  ['an editor', () => createSignedInClient({ isEditor: true })],
])('as %s', (_role, createClient) => {
  let otherClient;

  beforeAll(async () => {
    otherClient = await createClient();
  });

  it.each([
    ['reading', getDoc],
    ['updating', (reference) => updateDoc(reference, { name: 'Rex' })],
    ['deleting', deleteDoc],
  ])('denies %s the owner’s dog', async (_action, sendRequest) => {
    const dogId = await insertDog(client.userId);

    await expect(sendRequest(doc(otherClient.firestore, 'dogs', dogId))).rejects.toMatchObject(DENIED);
  });

  it.each([
    ['the owner', () => client.userId],
    ['the writer', () => otherClient.userId ?? null],
  ])('denies creating a dog under the owner’s id, with %s as ownerId', async (_name, getOwnerId) => {
    const reference = doc(otherClient.firestore, getOwnDog().path);

    await expect(setDoc(reference, { ...buildDogFields(), ownerId: getOwnerId() })).rejects.toMatchObject(
      DENIED,
    );
  });
});

it('denies listing the dogs of every user', async () => {
  await expect(getDocs(collection(client.firestore, 'dogs'))).rejects.toMatchObject(DENIED);
});
