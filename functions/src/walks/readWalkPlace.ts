import { placeSchema } from '../../../domain/places/place';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { type Walk, walkSchema } from '../../../domain/walks/walk';
import type { WalkRefusal } from '../../../domain/walks/walkContracts';
import { findBanningZone, isWalkPlace } from '../../../domain/walks/walkPlace';
import { redZoneSchema } from '../../../domain/zones/redZone';
import { createZoneIndex } from '../../../domain/zones/zoneIndex';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';

/** Returns the fields of the place that a walk stores, or refuses a place where none can start at `startsAt`. */
export async function readWalkPlace(placeId: string, startsAt: number): Promise<Walk['place']> {
  const [placeSnapshot, zoneSnapshots] = await Promise.all([
    firestore.doc(`places/${placeId}`).get(),
    firestore.collection('redZones').where('active', '==', true).get(),
  ]);

  const place = placeSchema.safeParse(toPlainRecord(placeSnapshot)).data;
  if (place === undefined || !isWalkPlace(place)) {
    throw createRefusal<WalkRefusal>('placeUnavailable', `Place ${placeId} is not a published park or beach`);
  }
  const zoneIndex = createZoneIndex(parseDocuments(redZoneSchema, zoneSnapshots.docs));
  const zone = findBanningZone(zoneIndex, place, startsAt);
  if (zone !== undefined) {
    throw createRefusal<WalkRefusal>('placeInRedZone', `Place ${placeId} is inside red zone ${zone.id}`);
  }
  return walkSchema.shape.place.parse(place);
}
