import type { z } from 'zod';

import { dogSchema } from '../../../domain/dogs/dog';
import type { SubjectSummary } from '../../../domain/editor/inboxReport';
import { placeSchema } from '../../../domain/places/place';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import type { ReportFields, ReportSubjectType } from '../../../domain/reports/report';
import { redZoneSchema } from '../../../domain/zones/redZone';
import { readDisplayNames } from '../accounts/readDisplayNames';
import { readDogs } from '../dogs/readDogs';
import { parseRating } from '../ratings/ratingDocuments';
import { firestore } from '../runtime/firebaseAdmin';

async function readRecord<Output>(path: string, schema: z.ZodType<Output>): Promise<Output | null> {
  const snapshot = await firestore.doc(path).get();
  return parseDocuments(schema, snapshot.exists ? [snapshot] : [])[0] ?? null;
}

async function readDisplayName(userId: string): Promise<string | null> {
  return (await readDisplayNames([userId])).get(userId) ?? null;
}

const SUMMARY_READERS: Record<ReportSubjectType, (id: string) => Promise<SubjectSummary | null>> = {
  async place(id) {
    const place = await readRecord(`places/${id}`, placeSchema);
    return place && { name: place.name, detail: place.address, isHidden: !place.active };
  },
  async zone(id) {
    const zone = await readRecord(`redZones/${id}`, redZoneSchema);
    return zone && { name: zone.name, detail: zone.ruleText, isHidden: !zone.active };
  },
  async review(id) {
    const { docs } = await firestore.collection('ratings').where('reviewId', '==', id).get();
    const rating = parseRating(docs[0]);
    if (rating === null) {
      return null;
    }
    const place = await readRecord(`places/${rating.placeId}`, placeSchema);
    return {
      name: place?.name ?? '',
      detail: rating.publishedComment,
      isHidden: rating.status === 'hidden',
      stars: rating.countedStars,
      reviewedPlaceId: rating.placeId,
    };
  },
  async dog(id) {
    const dog = await readRecord(`dogs/${id}`, dogSchema);
    if (dog === null) {
      return null;
    }
    const ownerName = await readDisplayName(dog.ownerId);
    return { name: dog.name, detail: '', isHidden: dog.isModerated, ownerName, dogs: [dog] };
  },
  async user(id) {
    const [name, dogs] = await Promise.all([readDisplayName(id), readDogs([id])]);
    return name === null ? null : { name, detail: '', isHidden: false, dogs };
  },
};

/** Returns what an editor needs to judge a report, or null when its subject no longer exists. */
export function readSubjectSummary({ subjectType, subjectId }: ReportFields): Promise<SubjectSummary | null> {
  return SUMMARY_READERS[subjectType](subjectId);
}
