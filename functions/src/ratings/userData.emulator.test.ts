import { sendReport } from '@/services/backend/reports';

import { adminFirestore, insertPlace, readRecord } from '../../../testing/emulator/admin';
import { createSignedInClient } from '../../../testing/emulator/clients';
import { ratePlace, readCounters } from '../../../testing/emulator/ratings';
import { firestore } from '../runtime/firebaseAdmin';
import { hideRating } from './hideRating';
import { deleteUserData, exportUserData } from './userData';

let user;
let otherUser;
let placeId;
let reviewId;

function reportSubject(client, subjectType, subjectId) {
  const report = { subjectType, subjectId, reason: 'other', message: 'Message', proposedPolicy: null };
  return sendReport(client, client.userId, report);
}

async function listReportedTypes({ userId }) {
  const { docs } = await adminFirestore.collection('reports').where('reporterId', '==', userId).get();
  return docs.map((report) => report.get('subjectType'));
}

beforeEach(async () => {
  [user, otherUser] = await Promise.all([createSignedInClient(), createSignedInClient()]);
  placeId = await insertPlace({ category: 'bar', ratingSum: 9, ratingCount: 2 });
  ({ reviewId } = await ratePlace(user, placeId, 1));
  await Promise.all([
    reportSubject(user, 'place', placeId),
    reportSubject(otherUser, 'place', placeId),
    reportSubject(otherUser, 'review', reviewId),
    reportSubject(otherUser, 'user', user.userId),
    reportSubject(otherUser, 'dog', `${user.userId}_4`),
  ]);
});

afterAll(() => firestore.terminate());

it('subtracts the user’s ratings once when deletion runs twice', async () => {
  await deleteUserData(user.userId);
  await deleteUserData(user.userId);

  expect(await readCounters(placeId)).toEqual({ ratingSum: 9, ratingCount: 2 });
});

it('deletes the reports by and about the user, and no other', async () => {
  await deleteUserData(user.userId);

  expect(await listReportedTypes(user)).toEqual([]);
  expect(await listReportedTypes(otherUser)).toEqual(['place']);
});

it('deletes the marker of a hidden rating', async () => {
  await hideRating(reviewId);

  await deleteUserData(user.userId);

  expect(await readRecord(`hiddenRatings/${placeId}_${user.userId}`)).toBeNull();
});

it('exports the ratings and the reports by and about the user', async () => {
  expect(await exportUserData(user.userId)).toMatchObject({
    ratings: [{ placeId, stars: 1 }],
    reports: [{ subjectId: placeId, message: 'Message' }],
    reportsAboutUser: [{ subjectType: 'user' }, { subjectType: 'dog' }, { subjectType: 'review' }],
  });
});

it('does not reveal who reported the user', async () => {
  expect(JSON.stringify(await exportUserData(user.userId))).not.toContain(otherUser.userId);
});
