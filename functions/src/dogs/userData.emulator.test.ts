import { callFunction } from '@/services/backend/callFunction';

import { deleteAccountContract, exportAccountDataContract } from '../../../domain/accounts/accountContracts';
import { adminFirestore } from '../../../testing/emulator/admin';
import { createSignedInClient } from '../../../testing/emulator/clients';
import { createIsolatedPosition, insertDog } from '../../../testing/emulator/dogs';
import { uploadPhoto } from '../../../testing/emulator/photos';

let client;
let photoUrl;

async function findPathsMentioning(text) {
  const snapshots = await Promise.all(
    ['dogs', 'photos', 'matchIndex', 'matchIndexOwners'].map((name) =>
      adminFirestore.collection(name).select('ownerId', 'entriesJson').get(),
    ),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(text))
    .map(({ ref }) => ref.path);
}

beforeEach(async () => {
  client = await createSignedInClient();
  photoUrl = await uploadPhoto(client);
  await insertDog(client.userId, { photoUrl, position: createIsolatedPosition() });
});

it('leaves no dog, photo or index entry once the account is deleted', async () => {
  await uploadPhoto(client);
  expect(await findPathsMentioning(client.userId)).toHaveLength(5);

  await callFunction(client, deleteAccountContract, null);

  expect(await findPathsMentioning(client.userId)).toEqual([]);
});

it('exports the dogs and their photos', async () => {
  expect(await callFunction(client, exportAccountDataContract, null)).toMatchObject({
    dogs: [{ name: 'Nala', photoUrl }],
    photos: [{ path: photoUrl, jpegBase64: expect.stringMatching(/^\/9j\//) }],
  });
});
