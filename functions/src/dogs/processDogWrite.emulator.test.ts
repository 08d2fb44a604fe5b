import { adminFirestore } from '../../../testing/emulator/admin';
import { createSignedInClient } from '../../../testing/emulator/clients';
import {
  createIsolatedPosition,
  insertDog,
  setOwnerPosition,
  waitForMatchIndex,
} from '../../../testing/emulator/dogs';
import { readPhoto, uploadPhoto } from '../../../testing/emulator/photos';

let client;
let photoUrl;

// The trigger updates the index after the photos, so each step changes the index and waits for it.
async function deleteDog(dogId) {
  await adminFirestore.doc(`dogs/${dogId}`).delete();
  await waitForMatchIndex(client.userId);
}

beforeEach(async () => {
  client = await createSignedInClient();
  photoUrl = await uploadPhoto(client);
  await setOwnerPosition(client.userId, createIsolatedPosition());
  await insertDog(client.userId, { index: 4 });
});

it('cancels the expiry of a photo once a dog uses it', async () => {
  await insertDog(client.userId, { photoUrl });

  expect((await readPhoto(photoUrl)).expiresAt).toBeUndefined();
});

it('deletes a replaced photo', async () => {
  await insertDog(client.userId, { photoUrl });

  await insertDog(client.userId, { photoUrl: await uploadPhoto(client), radiusKm: 6 });

  expect(await readPhoto(photoUrl)).toBeNull();
});

it('deletes the photo of a deleted dog', async () => {
  await deleteDog(await insertDog(client.userId, { photoUrl }));

  expect(await readPhoto(photoUrl)).toBeNull();
});

it('keeps a photo that another dog of the owner uses', async () => {
  await insertDog(client.userId, { index: 1, photoUrl });

  await deleteDog(await insertDog(client.userId, { photoUrl }));

  expect(await readPhoto(photoUrl)).not.toBeNull();
});

it('leaves the photo of another user untouched', async () => {
  const foreignPhotoUrl = await uploadPhoto(await createSignedInClient());

  await deleteDog(await insertDog(client.userId, { photoUrl: foreignPhotoUrl }));

  expect((await readPhoto(foreignPhotoUrl)).expiresAt).toEqual(expect.any(Number));
});
