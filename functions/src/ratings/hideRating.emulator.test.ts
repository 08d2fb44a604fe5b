import { deleteRating } from '@/services/backend/ratings';

import { insertPlace } from '../../../testing/emulator/admin';
import { createSignedInClient } from '../../../testing/emulator/clients';
import { fetchReviews, ratePlace, readCounters } from '../../../testing/emulator/ratings';
import { firestore } from '../runtime/firebaseAdmin';
import { hideRating } from './hideRating';

const OTHER_RATINGS = { ratingSum: 9, ratingCount: 2 };

let author;
let placeId;
let reviewId;

beforeEach(async () => {
  author = await createSignedInClient();
  placeId = await insertPlace({ category: 'bar', ...OTHER_RATINGS });
  ({ reviewId } = await ratePlace(author, placeId, 1));
  await hideRating(reviewId);
});

afterAll(() => firestore.terminate());

it('removes the review from the list', async () => {
  expect((await fetchReviews(author, placeId)).reviews).toEqual([]);
});

it('subtracts the rating once when it runs twice', async () => {
  await hideRating(reviewId);

  expect(await readCounters(placeId)).toEqual(OTHER_RATINGS);
});

it('keeps an edited rating hidden', async () => {
  const rating = await ratePlace(author, placeId, 5);

  expect(rating.status).toBe('hidden');
  expect(await readCounters(placeId)).toEqual(OTHER_RATINGS);
});

it('hides a new rating after the hidden one is deleted', async () => {
  await deleteRating(author, author.userId, placeId);

  const rating = await ratePlace(author, placeId, 5);

  expect(rating.status).toBe('hidden');
  expect(await readCounters(placeId)).toEqual(OTHER_RATINGS);
});

it('ignores a review that no longer exists', async () => {
  await expect(hideRating('unknown')).resolves.toBeUndefined();
});
