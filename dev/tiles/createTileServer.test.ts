import { once } from 'node:events';

import sharp from 'sharp';

import { createTileServer } from './createTileServer';

const CITY_CENTER_TILE = '/14/8471/5814.png';

const server = createTileServer();

function fetchPath(path) {
  return fetch(`http://127.0.0.1:${server.address().port}${path}`);
}

async function fetchImage(path) {
  const response = await fetchPath(path);
  return sharp(await response.arrayBuffer());
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => once(server.close(), 'close'));

it('serves a tile as a 512-pixel PNG', async () => {
  const image = await fetchImage(CITY_CENTER_TILE);

  expect(await image.metadata()).toMatchObject({ format: 'png', width: 512, height: 512 });
});

it('lets any origin read and cache a tile', async () => {
  const { headers } = await fetchPath(CITY_CENTER_TILE);

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'cache-control': 'public, max-age=86400',
    'content-type': 'image/png',
  });
});

it.each([
  ['the lake in the water color', '/15/16946/11623.png', 'bbddf5'],
  ['the world beyond the demo city in the land color', '/14/0/0.png', 'eef2e8'],
])('draws %s', async (_, path, expectedColor) => {
  const image = await fetchImage(path);

  const pixels = await image.raw().toBuffer();

  expect(pixels.toString('hex', 0, 3)).toBe(expectedColor);
});

it.each([
  ['/21/0/0.png', 400, 'z must be between 0 and 20, received 21'],
  ['/2/4/0.png', 400, 'x and y must be between 0 and 3 at zoom 2, received 4 and 0'],
  ['/2/0/-1.png', 400, 'x and y must be between 0 and 3 at zoom 2, received 0 and -1'],
  ['/2/a/0.png', 404, 'path must be /{z}/{x}/{y}.png, received /2/a/0.png'],
])('rejects %s with status %i', async (path, expectedStatus, expectedMessage) => {
  const response = await fetchPath(path);

  expect([response.status, await response.text()]).toEqual([expectedStatus, expectedMessage]);
});
