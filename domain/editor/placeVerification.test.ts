import { buildPlace } from '../../testing/records';
import { getVerificationNeed } from './placeVerification';

const NOW = Date.UTC(2027, 5, 1);

it.each([
  ['a venue without a policy', 'noPolicy', { category: 'bar', verifiedAt: NOW }],
  ['a place that was never verified', 'neverVerified', {}],
  ['a place verified a year ago', 'verificationExpired', { verifiedAt: Date.UTC(2026, 5, 1) }],
  ['a park verified less than a year ago', null, { verifiedAt: Date.UTC(2026, 5, 2) }],
  ['an unpublished place', null, { active: false }],
])('gives %s the need %s', (_place, expectedNeed, overrides) => {
  expect(getVerificationNeed(buildPlace(overrides), NOW)).toBe(expectedNeed);
});
