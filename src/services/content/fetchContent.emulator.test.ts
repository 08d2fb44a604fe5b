import { deleteAllPlaces, insertPlace } from '../../../testing/emulator/admin';
import { createGuestClient } from '../../../testing/emulator/clients';
import { placeSource } from './placeSource';
import { fetchContent } from './fetchContent';

const backend = createGuestClient();

function fetchPlaces(snapshot = { records: [], cursor: null }) {
  return fetchContent(backend, placeSource, snapshot);
}

function listNames({ records }) {
  return records.map(({ name }) => name).sort();
}

beforeAll(deleteAllPlaces);
afterEach(deleteAllPlaces);

it('loads the active places of every category', async () => {
  await insertPlace({ name: 'A', category: 'park' });
  await insertPlace({ name: 'B', category: 'bar' });
  await insertPlace({ name: 'C', active: false });

  expect(listNames(await fetchPlaces())).toEqual(['A', 'B']);
});

it('skips and logs an invalid record', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await insertPlace({ name: 'A' });
  await insertPlace({ id: 'invalid-place', lat: 'north' });

  expect(listNames(await fetchPlaces())).toEqual(['A']);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('invalid-place'));
});

it('returns the same snapshot when nothing changed', async () => {
  await insertPlace();
  const snapshot = await fetchPlaces();

  expect(await fetchPlaces(snapshot)).toBe(snapshot);
});

it('adds a place created after an empty first load', async () => {
  const snapshot = await fetchPlaces();
  await insertPlace({ name: 'A' });

  expect(listNames(await fetchPlaces(snapshot))).toEqual(['A']);
});

it('replaces a changed place', async () => {
  const id = await insertPlace({ name: 'A' });
  const snapshot = await fetchPlaces();
  await insertPlace({ id, name: 'B' });

  expect(listNames(await fetchPlaces(snapshot))).toEqual(['B']);
});

it('drops an unpublished place', async () => {
  const id = await insertPlace();
  const snapshot = await fetchPlaces();
  await insertPlace({ id, active: false });

  expect(listNames(await fetchPlaces(snapshot))).toEqual([]);
});

it('keeps the stored version of a place that became invalid', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const id = await insertPlace({ name: 'A' });
  const snapshot = await fetchPlaces();
  await insertPlace({ id, name: '' });

  expect(listNames(await fetchPlaces(snapshot))).toEqual(['A']);
});
