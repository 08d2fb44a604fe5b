import { predictCounters } from './ratingCounters';

const COUNTERS = { ratingSum: 9, ratingCount: 2 };
const NO_RATINGS = { ratingSum: 0, ratingCount: 0 };

it('adds a first rating', () => {
  expect(predictCounters(COUNTERS, null, 3)).toEqual({ ratingSum: 12, ratingCount: 3 });
});

it('applies only the difference of an edit', () => {
  expect(predictCounters(COUNTERS, 4, 2)).toEqual({ ratingSum: 7, ratingCount: 2 });
});

it('subtracts a deleted rating', () => {
  expect(predictCounters(COUNTERS, 4, null)).toEqual({ ratingSum: 5, ratingCount: 1 });
});

it('stays at zero when the counters do not include the deleted rating', () => {
  expect(predictCounters(NO_RATINGS, 4, null)).toEqual({ ratingSum: 0, ratingCount: 0 });
});

it('keeps a valid average when the counters do not include the edited rating', () => {
  expect(predictCounters(NO_RATINGS, 5, 1)).toEqual({ ratingSum: 1, ratingCount: 1 });
});
