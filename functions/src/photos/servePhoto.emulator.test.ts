import { getFunctionsUrl } from '../../../dev/config';
import { adminFirestore, createId } from '../../../testing/emulator/admin';

const BASE_URL = `${getFunctionsUrl('127.0.0.1')}/servePhoto`;
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

async function insertPhoto() {
  const photoId = createId().slice(0, 20);
  await adminFirestore.doc(`photos/${photoId}`).set({ ownerId: 'owner', jpeg: JPEG });
  return photoId;
}

it('serves the bytes of a photo', async () => {
  const response = await fetch(`${BASE_URL}/${await insertPhoto()}`);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG);
});

it('sets the type, cache and cross-origin headers', async () => {
  const response = await fetch(`${BASE_URL}/${await insertPhoto()}`, {
    headers: { Origin: 'http://localhost:8082' },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=31536000, immutable',
    'x-content-type-options': 'nosniff',
    'access-control-allow-origin': 'http://localhost:8082',
  });
});

it.each(['', '/', '/AAAAAAAAAAAAAAAAAAAA', '/short', '/..%2Fusers%2Fowner'])(
  'answers 404 to the path "%s"',
  async (path) => {
    expect((await fetch(BASE_URL + path)).status).toBe(404);
  },
);

it('answers 404 to a path below a photo', async () => {
  expect((await fetch(`${BASE_URL}/${await insertPhoto()}/a/b`)).status).toBe(404);
});

it('answers 405 to a DELETE', async () => {
  expect((await fetch(`${BASE_URL}/${await insertPhoto()}`, { method: 'DELETE' })).status).toBe(405);
});
