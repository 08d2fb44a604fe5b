import { deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore/lite';

import { createGuestClient, createSignedInClient } from '../emulator/clients';

const SERVER_COLLECTION_NAMES = [
  'deletedUsers',
  'hiddenRatings',
  'magicLinks',
  'matchExclusions',
  'matchIndex',
  'matchIndexOwners',
  'photos',
  'qrNonces',
  'rateLimits',
  'sessionRevocations',
  'undeclaredCollection',
];

describe.each([
  ['a guest', async () => createGuestClient()],
  ['an owner', () => createSignedInClient()],
  ['an editor', () => createSignedInClient({ isEditor: true })],
])('as %s', (_role, createClient) => {
  let client;

  beforeAll(async () => {
    client = await createClient();
  });

  describe.each(SERVER_COLLECTION_NAMES)('%s', (collectionName) => {
    it.each([
      ['reading', getDoc],
      ['listing', (reference) => getDocs(reference.parent)],
      ['writing', (reference) => setDoc(reference, { value: 1 })],
      ['deleting', deleteDoc],
    ])('denies %s, even under the id of the user', async (_action, sendRequest) => {
      const reference = doc(client.firestore, collectionName, client.userId ?? 'guest');

      await expect(sendRequest(reference)).rejects.toMatchObject({ code: 'permission-denied' });
    });
  });
});
