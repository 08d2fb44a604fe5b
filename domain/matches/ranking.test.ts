import { rankCandidates } from './ranking';

const LATITUDE_DEGREES_PER_KM = 1 / 111.195;

function buildCandidate(ownerId, { distanceKm = 0, ...overrides } = {}) {
  const position = { lat: 46 + distanceKm * LATITUDE_DEGREES_PER_KM, lon: 6 };
  return {
    id: `${ownerId}_0`,
    ownerId,
    position,
    radiusKm: 5,
    traits: ['calm'],
    energy: 2,
    size: 'm',
    ageYears: 3,
    ...overrides,
  };
}

function rankDogIds(candidates, { excludedOwnerIds = [], startAfter = null } = {}) {
  return rankCandidates(buildCandidate('me'), candidates, new Set(excludedOwnerIds), startAfter).map(
    ({ dogId }) => dogId,
  );
}

it('orders by score, then distance, then id', () => {
  const candidates = [
    buildCandidate('a', { energy: 1 }),
    buildCandidate('b', { distanceKm: 2 }),
    buildCandidate('d'),
    buildCandidate('c'),
  ];

  expect(rankDogIds(candidates)).toEqual(['c_0', 'd_0', 'b_0', 'a_0']);
});

it('omits a dog beyond the radius of the seeker', () => {
  expect(rankDogIds([buildCandidate('a', { distanceKm: 5.5, radiusKm: 20 })])).toEqual([]);
});

it('omits a dog whose own radius does not reach the seeker', () => {
  expect(rankDogIds([buildCandidate('a', { distanceKm: 3, radiusKm: 2 })])).toEqual([]);
});

it('keeps a dog that is exactly at the radius', () => {
  const candidates = Array.from({ length: 20 }, (_item, index) =>
    buildCandidate(`owner${index}`, { distanceKm: index + 1, radiusKm: index + 1 }),
  );

  expect(rankCandidates(buildCandidate('me', { radiusKm: 20 }), candidates, new Set(), null)).toHaveLength(
    20,
  );
});

it('omits the other dogs of the same owner', () => {
  expect(rankDogIds([buildCandidate('me', { id: 'me_1' })])).toEqual([]);
});

it('omits the dogs of excluded owners', () => {
  expect(rankDogIds([buildCandidate('a'), buildCandidate('b')], { excludedOwnerIds: ['a'] })).toEqual([
    'b_0',
  ]);
});

it('resumes after a rank whose dog no longer exists', () => {
  const startAfter = { score: 100, distanceMeters: 0, dogId: 'b_0' };

  expect(rankDogIds([buildCandidate('a'), buildCandidate('c')], { startAfter })).toEqual(['c_0']);
});
