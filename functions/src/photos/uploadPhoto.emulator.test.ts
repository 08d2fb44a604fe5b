import sharp from 'sharp';

import { createGuestClient, createSignedInClient } from '../../../testing/emulator/clients';
import { createImage, readPhoto, uploadPhoto } from '../../../testing/emulator/photos';

let client;

async function uploadAndReadMetadata(image) {
  const photoPath = await uploadPhoto(client, { bytes: await image.jpeg().toBuffer() });
  return sharp((await readPhoto(photoPath)).jpeg).metadata();
}

beforeEach(async () => {
  client = await createSignedInClient();
});

it('stores a dog photo for its owner, with an expiry', async () => {
  expect(await readPhoto(await uploadPhoto(client))).toMatchObject({
    ownerId: client.userId,
    expiresAt: expect.any(Number),
  });
});

it('removes the GPS position', async () => {
  const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 12/1 8/1' } });

  expect((await uploadAndReadMetadata(image)).exif).toBeUndefined();
});

it('applies the EXIF orientation', async () => {
  expect(await uploadAndReadMetadata(createImage(40, 20).withMetadata({ orientation: 6 }))).toMatchObject({
    width: 20,
    height: 40,
  });
});

it('scales a large image down', async () => {
  expect(await uploadAndReadMetadata(createImage(2560, 1280))).toMatchObject({ width: 1280, height: 640 });
});

it.each([
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 100)],
  ['a JPEG of 25 megapixels', () => createImage(5000, 5000).jpeg({ quality: 1 }).toBuffer()],
])('refuses %s', async (_description, createBytes) => {
  await expect(uploadPhoto(client, { bytes: await createBytes() })).rejects.toMatchObject({
    details: { reason: 'invalidImage' },
  });
});

it('rejects more than 200 KB', async () => {
  await expect(uploadPhoto(client, { bytes: Buffer.alloc(200_001) })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

it('rejects the 21st dog photo of a day', async () => {
  for (let uploadCount = 0; uploadCount < 20; uploadCount += 1) {
    await uploadPhoto(client);
  }

  await expect(uploadPhoto(client)).rejects.toMatchObject({ code: 'functions/resource-exhausted' });
});

it('stores a place photo from an editor without an owner', async () => {
  const photoPath = await uploadPhoto(await createSignedInClient({ isEditor: true }), { subject: 'place' });

  expect((await readPhoto(photoPath)).ownerId).toBeNull();
});

it('rejects a place photo from a user who is not an editor', async () => {
  await expect(uploadPhoto(client, { subject: 'place' })).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
});

it('rejects a guest', async () => {
  await expect(uploadPhoto(createGuestClient())).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});
