import { millisecondsInDay } from 'date-fns/constants';

import { prepareTileCache } from './tileCache';

const TILE_SOURCE = { urlTemplate: 'https://tiles.example.org/{z}/{x}/{y}.png', cacheName: 'source' };

const mockDeleteDirectory = jest.fn();
const mockMarker = { exists: false, lastModified: null, create: jest.fn() };

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments) => ({ uri: segments.join('/'), delete: mockDeleteDirectory })),
  File: jest.fn(() => mockMarker),
}));

function setCacheAge(dayCount) {
  Object.assign(mockMarker, { exists: true, lastModified: Date.now() - dayCount * millisecondsInDay });
}

beforeEach(() => {
  Object.assign(mockMarker, { exists: false, lastModified: null });
});

it('names the directory after the tile source', () => {
  expect(prepareTileCache(TILE_SOURCE, true)).toBe('file:///cache/tiles/source');
});

it('records the creation of a new cache', () => {
  prepareTileCache(TILE_SOURCE, true);

  expect(mockMarker.create).toHaveBeenCalledWith({ intermediates: true });
});

it('keeps a cache that is 29 days old', () => {
  setCacheAge(29);

  prepareTileCache(TILE_SOURCE, true);

  expect(mockDeleteDirectory).not.toHaveBeenCalled();
});

it('empties a cache that is 31 days old', () => {
  setCacheAge(31);

  prepareTileCache(TILE_SOURCE, true);

  expect(mockDeleteDirectory).toHaveBeenCalledTimes(1);
});

it('keeps an expired cache while offline', () => {
  setCacheAge(31);

  prepareTileCache(TILE_SOURCE, false);

  expect(mockDeleteDirectory).not.toHaveBeenCalled();
});
