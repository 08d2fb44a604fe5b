import { createHash } from 'node:crypto';

import { sendSaveChange } from '@/services/backend/events';
import { sendFriendRequest } from '@/services/friends/friendRequests';

import { getPhotoId } from '../../domain/photos/photoPath';
import { buildEvent } from '../contentRecords';
import {
  adminFirestore,
  createId,
  insertContent,
  insertPlace,
  insertUser,
  readRecord,
} from '../emulator/admin';
import { createSignedInClient } from '../emulator/clients';
import { createIsolatedPosition, insertDog } from '../emulator/dogs';
import { DAY_MS } from '../emulator/friends';
import { runCallable } from '../emulator/inProcessFunctions';
import { createImage } from '../emulator/photos';
import { buildCsv } from '../importFiles';

const SETUP_TIMEOUT_MS = 180_000;

let user;
let identifiers;
let pathsBeforeDeletion;

/** Returns the paths of the documents, at any depth, whose path or data contains one of `identifiers`. */
async function findTraces() {
  const paths = [];
  for (const collection of await adminFirestore.listCollections()) {
    paths.push(...(await findTracesIn(collection)));
  }
  return paths;
}

async function findTracesIn(collection) {
  const { docs } = await collection.get();
  const paths = docs
    .filter((snapshot) => {
      const text = snapshot.ref.path + JSON.stringify(snapshot.data());
      return identifiers.some((identifier) => text.includes(identifier));
    })
    .map(({ ref }) => ref.path);
  // `listDocuments` includes the missing parents of subcollections.
  const references = await collection.listDocuments();
  const subcollections = await Promise.all(references.map((reference) => reference.listCollections()));
  for (const subcollection of subcollections.flat()) {
    paths.push(...(await findTracesIn(subcollection)));
  }
  return paths;
}

async function uploadDogPhoto() {
  const jpegBase64 = (await createImage().jpeg().toBuffer()).toString('base64');
  return (await runCallable('uploadPhoto', user, { subject: 'dog', jpegBase64 })).photoPath;
}

function reportSubject(reporter, subjectType, subjectId) {
  const report = { subjectType, subjectId, reason: 'other', message: 'Message', proposedPolicy: null };
  return runCallable('submitReport', reporter, { ...report, reporterId: reporter.userId });
}

async function createFriendAndWalkData(friend) {
  const [requested, blocked, blocker] = await Promise.all([insertUser(), insertUser(), insertUser()]);
  const { payload } = await runCallable('createQrPayload', user, null);
  await runCallable('acceptQr', friend, { payload });
  await sendFriendRequest(user, user.userId, { toUserId: requested.userId, requestedAt: Date.now() });
  await runCallable('blockUser', user, { userId: blocked.userId });
  await runCallable('blockUser', blocker, { userId: user.userId });
  const walk = {
    placeId: await insertPlace(createIsolatedPosition()),
    startsAt: Date.now() + DAY_MS,
    note: '',
  };
  await runCallable('proposeWalk', user, { ...walk, walkId: createId(), inviteeIds: [friend.userId] });
  await runCallable('proposeWalk', friend, { ...walk, walkId: createId(), inviteeIds: [user.userId] });
}

/** Publishes a review, has `reporter` report it, and returns that report. */
async function publishReportedReview(reporter) {
  const placeId = await insertPlace({ category: 'bar' });
  const id = `${placeId}_${user.userId}`;
  await insertContent('ratings', { id, placeId, userId: user.userId, stars: 4, comment: '', createdAt: 1 });
  await runCallable('submitRating', user, { placeId });
  const { reviewId } = await readRecord(`ratings/${id}`);
  await reportSubject(reporter, 'review', reviewId);
  return readRecord(`reports/${reporter.userId}_review_${reviewId}_other`);
}

async function createEditorData(reporter) {
  const { id, createdAt } = await publishReportedReview(reporter);
  await runCallable('closeReport', user, { id, createdAt, shouldApplyAction: true });
  const file = buildCsv('nom;catégorie;lat;lon', `${createId()};parc;46.2;6.14`);
  const { job } = await runCallable('previewImport', user, {
    kind: 'places',
    fileBase64: file.toString('base64'),
  });
  await runCallable('applyImport', user, { jobId: job.id, sliceIndex: 0 });
  const fields = buildEvent();
  await runCallable('saveContent', user, { kind: 'events', id: createId(), expectedVersion: null, fields });
}

beforeAll(async () => {
  const displayName = createId();
  user = await createSignedInClient({ displayName, isEditor: true });
  const friend = await insertUser();

  const photoPaths = [await uploadDogPhoto(), await uploadDogPhoto()];
  const dogId = await insertDog(user.userId, { position: createIsolatedPosition(), photoUrl: photoPaths[0] });
  const eventId = await insertContent('events', buildEvent({ id: createId() }));
  await sendSaveChange(user, user.userId, { event: { id: eventId }, isSaved: true });
  await createFriendAndWalkData(friend);
  await createEditorData(friend);
  const { subjectId: reviewId } = await publishReportedReview(friend);
  await reportSubject(user, 'user', friend.userId);
  await reportSubject(friend, 'user', user.userId);
  await reportSubject(friend, 'dog', dogId);
  await runCallable('requestMagicLink', undefined, { email: user.email });
  await adminFirestore.doc(`sessionRevocations/${user.userId}`).set({ minAuthTimeSeconds: 0 });

  const hashes = [user.userId, user.email].map((text) => createHash('sha256').update(text).digest('hex'));
  identifiers = [user.userId, user.email, displayName, reviewId, ...hashes, ...photoPaths.map(getPhotoId)];
  pathsBeforeDeletion = await findTraces();
  await runCallable('deleteAccount', user, null);
}, SETUP_TIMEOUT_MS);

it('starts from a user who has data in every collection that can hold some', () => {
  expect([...new Set(pathsBeforeDeletion.map((path) => path.split('/')[0]))].sort()).toEqual([
    'blocks',
    'dogs',
    'friendships',
    'hiddenRatings',
    'magicLinks',
    'matchExclusions',
    'matchIndex',
    'matchIndexOwners',
    'photos',
    'qrNonces',
    'rateLimits',
    'ratings',
    'reports',
    'savedEvents',
    'sessionRevocations',
    'users',
    'walks',
  ]);
});

it('leaves no trace of the user but the tombstone', async () => {
  expect(await findTraces()).toEqual([`deletedUsers/${user.userId}`]);
});
