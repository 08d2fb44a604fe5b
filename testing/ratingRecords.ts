import { buildPlace } from './records';

export const UNRATED_VENUE = buildPlace({ category: 'restaurant', name: 'Chez Marguerite' });

/** The venue once it counts `OWN_RATING`. */
export const RATED_VENUE = { ...UNRATED_VENUE, ratingSum: 4, ratingCount: 1 };

export const OWN_RATING = {
  placeId: 'place-1',
  userId: 'camille',
  stars: 4,
  comment: 'Au calme.',
  createdAt: 1,
  status: 'published',
  countedStars: 4,
  reviewId: 'review-0',
  publishedComment: 'Au calme.',
  publishedAt: 1,
};

export function buildReview(overrides = {}) {
  return {
    reviewId: 'review-1',
    authorName: 'Aline',
    stars: 5,
    comment: '',
    publishedAt: 1,
    isOwn: false,
    ...overrides,
  };
}
