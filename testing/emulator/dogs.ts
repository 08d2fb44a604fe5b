import { randomInt } from 'node:crypto';

import { dogSchema } from '../../domain/dogs/dog';
import { toApproxLocation } from '../../domain/matches/approxLocation';
import { toIndexEntries } from '../../domain/matches/indexEntries';
import { parseDocuments } from '../../domain/records/parseDocuments';
import { buildDogFields } from '../dogRecords';
import { adminFirestore, readRecord } from './admin';
import { waitUntil } from './waitUntil';

/** Returns a random position at the city's latitude, so that a test's dogs match no seeded dog. */
export function createIsolatedPosition() {
  return toApproxLocation({ lat: randomInt(4200, 5000) / 100, lon: randomInt(1000, 17_000) / 100 });
}

/** Resolves once the triggers have brought the match index in line with the owner's dogs and position. */
export function waitForMatchIndex(ownerId) {
  return waitUntil(`the match index reflects ownerId ${ownerId}`, async () => {
    const [profile, indexed, { docs }] = await Promise.all([
      readRecord(`users/${ownerId}`),
      readRecord(`matchIndexOwners/${ownerId}`),
      adminFirestore.collection('dogs').where('ownerId', '==', ownerId).get(),
    ]);
    const position = profile?.approxLocation;
    const entries = position ? toIndexEntries(parseDocuments(dogSchema, docs), position) : [];
    return (indexed?.entriesJson ?? '[]') === JSON.stringify(entries);
  });
}

export async function setOwnerPosition(ownerId, position) {
  await adminFirestore
    .doc(`users/${ownerId}`)
    .update({ approxLocation: position && toApproxLocation(position) });
  await waitForMatchIndex(ownerId);
}

/**
 * Inserts a visible dog and returns its id once it is indexed. `index` (0–4) selects the id, `position`
 * also locates the owner, and other keys override the dog's fields.
 */
export async function insertDog(ownerId, { index = 0, position = undefined, ...overrides } = {}) {
  const dogId = `${ownerId}_${index}`;
  if (position !== undefined) {
    await setOwnerPosition(ownerId, position);
  }
  await adminFirestore.doc(`dogs/${dogId}`).set({ ...buildDogFields(overrides), ownerId });
  await waitForMatchIndex(ownerId);
  return dogId;
}
