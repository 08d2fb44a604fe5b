import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { firestore } from '../runtime/firebaseAdmin';
import { parseRating } from './ratingDocuments';
import { removeRating } from './removeRating';

async function findDocuments(
  collectionName: string,
  field: string,
  value: string,
): Promise<QueryDocumentSnapshot[]> {
  return (await firestore.collection(collectionName).where(field, '==', value).get()).docs;
}

/** Finds the reports about the user and about their dogs, whose ids are the user id and a digit. */
async function findReportsAbout(userId: string): Promise<QueryDocumentSnapshot[]> {
  const dogReports = await firestore
    .collection('reports')
    .where('subjectId', '>=', `${userId}_0`)
    .where('subjectId', '<=', `${userId}_9`)
    .get();
  return [...(await findDocuments('reports', 'subjectId', userId)), ...dogReports.docs];
}

export async function deleteUserData(userId: string): Promise<void> {
  const ratings = await findDocuments('ratings', 'userId', userId);
  await Promise.all(ratings.map(({ ref }) => removeRating(ref)));

  const documents = await Promise.all([
    findDocuments('hiddenRatings', 'userId', userId),
    findDocuments('reports', 'reporterId', userId),
    findReportsAbout(userId),
  ]);
  await Promise.all(documents.flat().map(({ ref }) => ref.delete()));
}

export async function exportUserData(userId: string): Promise<Record<string, unknown>> {
  const ratings = await findDocuments('ratings', 'userId', userId);
  const reviewIds = ratings.flatMap((snapshot) => parseRating(snapshot)?.reviewId ?? []);
  const reportsAboutUser = await Promise.all([
    findReportsAbout(userId),
    ...reviewIds.map((reviewId) => findDocuments('reports', 'subjectId', reviewId)),
  ]);
  return {
    ratings: ratings.map(toPlainRecord),
    hiddenRatings: (await findDocuments('hiddenRatings', 'userId', userId)).map(toPlainRecord),
    reports: (await findDocuments('reports', 'reporterId', userId)).map(toPlainRecord),
    // The id and the message are left out, because they can identify the reporter.
    reportsAboutUser: reportsAboutUser.flat().map((snapshot) => {
      const { subjectType, subjectId, reason, createdAt } = toPlainRecord(snapshot);
      return { subjectType, subjectId, reason, createdAt };
    }),
  };
}
