import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildPlace } from '../../../testing/records';
import { readContentCache, writeContentCache } from './contentCache';
import { placeSource } from './placeSource';

const cursor = { seconds: 100, nanoseconds: 5 };
const records = Array.from({ length: 40 }, (_place, index) => buildPlace({ id: `place-${index}` }));

it('reads an empty cache as not loaded', async () => {
  expect(await readContentCache(placeSource)).toEqual({ records: [], cursor: null });
});

it('reads back the records and the cursor', async () => {
  await writeContentCache(placeSource, { records, cursor });

  const snapshot = await readContentCache(placeSource);

  expect(new Set(snapshot.records)).toEqual(new Set(records));
  expect(snapshot.cursor).toEqual(cursor);
});

it('keeps the other chunks and drops the cursor when one chunk is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await writeContentCache(placeSource, { records, cursor });
  await AsyncStorage.setItem('cabot/content/places/3/v1', '[{"id":');

  const snapshot = await readContentCache(placeSource);

  expect(snapshot.records.length).toBeGreaterThan(30);
  expect(snapshot.cursor).toBeNull();
});

it('keeps every record and the previous cursor when a write is interrupted', async () => {
  await writeContentCache(placeSource, { records, cursor });
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(
    writeContentCache(placeSource, { records, cursor: { seconds: 200, nanoseconds: 0 } }),
  ).rejects.toThrow();

  const snapshot = await readContentCache(placeSource);
  expect(snapshot.records).toHaveLength(40);
  expect(snapshot.cursor).toEqual(cursor);
});
