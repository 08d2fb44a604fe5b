import { buildPromotion } from '../../testing/contentRecords';
import { countRemainingDays, listCurrentPromotions } from './currentPromotions';

it.each([
  [999, 0],
  [1000, 1],
  [1999, 1],
  [2000, 0],
])('at %i, lists a promotion valid from 1000 to 2000 %i times', (now, expectedCount) => {
  expect(listCurrentPromotions([buildPromotion({ startsAt: 1000, endsAt: 2000 })], now)).toHaveLength(
    expectedCount,
  );
});

it('lists the first promotion to end first', () => {
  const promotions = [
    buildPromotion({ id: 'later', startsAt: 0, endsAt: 3000 }),
    buildPromotion({ id: 'sooner', startsAt: 0, endsAt: 2000 }),
  ];

  expect(listCurrentPromotions(promotions, 1000).map(({ id }) => id)).toEqual(['sooner', 'later']);
});

it.each([
  ['2027-01-30T23:59:00+01:00', 2],
  ['2027-01-31T00:00:00+01:00', 1],
])('at %s, counts %i remaining days until midnight on 31 January', (now, expectedCount) => {
  expect(countRemainingDays(buildPromotion(), Date.parse(now))).toBe(expectedCount);
});
