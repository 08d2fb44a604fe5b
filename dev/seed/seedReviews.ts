import { millisecondsInDay } from 'date-fns/constants';

import type { DogPolicy, Place } from '../../domain/places/place';
import { getRatingId, type Rating, type Stars } from '../../domain/ratings/rating';
import { generatePlaces } from '../demoCity/generatePlaces';
import { createRandom, type Random } from '../demoCity/random';
import type { SeedContext } from './context';
import { generateReports } from './seedReviewsReports';
import { generateComment, REVIEWER_NAMES } from './seedReviewsTexts';
import { writeRecords } from './writeRecords';

const RANDOM_SEED = 3;

const REVIEW_COUNTS = [0, 0, 1, 1, 1, 1, 2, 2, 2, 3, 4, 6];
const FEATURED_REVIEW_COUNTS: Record<string, number> = {
  'le-comptoir-des-tilleuls': 38,
  'la-cave-a-gaston': 12,
};

const BEST_STARS: Stars[] = [5, 5, 5, 5, 5, 4, 4, 3];
const STAR_DISTRIBUTIONS: Stars[][] = [BEST_STARS, [5, 5, 4, 4, 4, 3], [5, 4, 4, 4, 3], [4, 4, 3, 3, 2, 1]];

function generateRatings(
  random: Random,
  place: Place,
  policy: DogPolicy,
  now: number,
): (Rating & { id: string })[] {
  const featuredCount = FEATURED_REVIEW_COUNTS[place.id];
  const distribution = featuredCount ? BEST_STARS : random.pickItem(STAR_DISTRIBUTIONS);
  const firstReviewerIndex = Math.floor(random.getNumber(0, REVIEWER_NAMES.length));
  const firstAgeDays = featuredCount ? 1 : random.getNumber(1, 120);
  return Array.from({ length: featuredCount ?? random.pickItem(REVIEW_COUNTS) }, (_rating, index) => {
    const userId = `reviewer${((firstReviewerIndex + index) % REVIEWER_NAMES.length) + 1}`;
    const stars = random.pickItem(distribution);
    const comment = generateComment(random, stars, policy, firstReviewerIndex + index);
    const createdAt =
      now - Math.round((firstAgeDays + 6 * index + random.getNumber(0, 5)) * millisecondsInDay);
    return {
      id: getRatingId(place.id, userId),
      placeId: place.id,
      userId,
      stars,
      comment,
      createdAt,
      status: 'published',
      countedStars: stars,
      reviewId: `review-${place.id}-${index + 1}`,
      publishedComment: comment,
      publishedAt: createdAt,
    };
  });
}

/** Rates the venues that have a policy. Run it after `seedPlaces`, whose counters it replaces. */
export async function seedReviews(context: SeedContext): Promise<string> {
  const { now } = context;
  const random = createRandom(RANDOM_SEED);
  const venues = generatePlaces({ now }).flatMap((place) =>
    place.policy === null ? [] : [{ place, ratings: generateRatings(random, place, place.policy, now) }],
  );
  const ratings = venues.flatMap((venue) => venue.ratings);
  const ratedPlaces = venues.map((venue) => ({
    ...venue.place,
    ratingSum: venue.ratings.reduce((sum, { stars }) => sum + stars, 0),
    ratingCount: venue.ratings.length,
  }));
  const profiles = REVIEWER_NAMES.map((displayName, index) => ({
    id: `reviewer${index + 1}`,
    displayName,
    locale: 'fr',
    alertsEnabled: true,
    approxLocation: null,
    createdAt: now - 365 * millisecondsInDay,
  }));
  const reports = generateReports(now);

  await Promise.all([
    writeRecords(context, 'users', profiles),
    writeRecords(context, 'ratings', ratings),
    writeRecords(context, 'places', ratedPlaces),
    writeRecords(context, 'reports', reports),
  ]);
  return `${ratings.length} reviews, ${reports.length} reports`;
}
