import { isVenue, type Place } from '../places/place';

const VERIFICATION_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

export type VerificationNeed = 'noPolicy' | 'neverVerified' | 'verificationExpired';

/** Returns why a published place needs an editor's check, or null when it needs none. */
export function getVerificationNeed(place: Place, now: number): VerificationNeed | null {
  if (!place.active) {
    return null;
  }
  if (isVenue(place) && place.policy === null) {
    return 'noPolicy';
  }
  if (place.verifiedAt === null) {
    return 'neverVerified';
  }
  return now - place.verifiedAt >= VERIFICATION_LIFETIME_MS ? 'verificationExpired' : null;
}
