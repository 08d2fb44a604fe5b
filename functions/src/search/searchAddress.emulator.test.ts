import { FieldValue } from 'firebase-admin/firestore';

import { searchAddressContract } from '../../../domain/search/searchAddressContract';
import { callFunction } from '../../../src/services/backend/callFunction';
import { adminFirestore, insertPlace } from '../../../testing/emulator/admin';
import { createGuestClient } from '../../../testing/emulator/clients';
import { createAddressSearch } from './addressSearch';

async function searchPlaceIds(search, query, now) {
  return (await search(query, now)).map(({ placeId }) => placeId);
}

it('finds a bundled street for a guest', async () => {
  const { results } = await callFunction(createGuestClient(), searchAddressContract, {
    query: 'bd carl vogt 12',
  });

  expect(results[0]).toMatchObject({ kind: 'street', label: 'Boulevard Carl-Vogt', placeId: null });
});

it.each([{}, { query: 'a' }, { query: 12 }, { query: 'a'.repeat(101) }])(
  'rejects the input %j',
  async (input) => {
    await expect(callFunction(createGuestClient(), searchAddressContract, input)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  },
);

it('finds a published place and not an unpublished one', async () => {
  const placeId = await insertPlace({ name: 'Buvette des Ornithorynques' });
  await insertPlace({ name: 'Bar des Ornithorynques', active: false });

  expect(await searchPlaceIds(createAddressSearch(adminFirestore, []), 'ornithorynques', 0)).toEqual([
    placeId,
  ]);
});

it('reads a new place a minute after the last refresh, and not before', async () => {
  const search = createAddressSearch(adminFirestore, []);
  await search('salamandres', 0);
  const placeId = await insertPlace({ name: 'Parc des Salamandres' });

  expect(await searchPlaceIds(search, 'salamandres', 59_999)).toEqual([]);
  expect(await searchPlaceIds(search, 'salamandres', 60_000)).toEqual([placeId]);
});

it('drops a place that was unpublished since the last refresh', async () => {
  const placeId = await insertPlace({ name: 'Parc des Hippocampes' });
  const search = createAddressSearch(adminFirestore, []);
  await search('hippocampes', 0);

  await adminFirestore
    .doc(`places/${placeId}`)
    .update({ active: false, updatedAt: FieldValue.serverTimestamp() });

  expect(await searchPlaceIds(search, 'hippocampes', 60_000)).toEqual([]);
});
