import { millisecondsInDay } from 'date-fns/constants';

import { type Place, PLACE_DEFAULTS } from '../../domain/places/place';
import { FICTIONAL_PARKS } from './fictionalParks';
import { generateVenues } from './generateVenues';
import { LEASH_PARKS } from './leashParks';
import { OFF_LEASH_AREAS } from './offLeashAreas';
import { createRandom, type Random } from './random';
import { createSlug, DEFAULT_NOW, type PlaceDraft } from './records';
import { SWIMMING_SPOTS } from './swimmingSpots';

const OUTDOOR_PLACES = [...LEASH_PARKS, ...OFF_LEASH_AREAS, ...FICTIONAL_PARKS, ...SWIMMING_SPOTS];

const DEFAULT_PLACE_COUNT = 1200;
const MAX_VERIFICATION_AGE_DAYS = 120;

interface PlaceOptions {
  /** The number of restaurants and bars, which come in addition to the parks and swimming spots. */
  venueCount?: number;
  seed?: number;
  now?: number;
}

function createPlace({ isVerified, ...fields }: PlaceDraft, random: Random, now: number): Place {
  const ageDays = Math.floor(random.getNumber(2, MAX_VERIFICATION_AGE_DAYS));
  return {
    id: createSlug(fields.name),
    ...PLACE_DEFAULTS,
    ...fields,
    verifiedAt: isVerified ? now - ageDays * millisecondsInDay : null,
    ratingSum: 0,
    ratingCount: 0,
    active: true,
    updatedAt: now,
    editVersion: 0,
  };
}

/** Returns the demo city's places. The same options always give the same records. */
export function generatePlaces({
  venueCount = DEFAULT_PLACE_COUNT - OUTDOOR_PLACES.length,
  seed = 1,
  now = DEFAULT_NOW,
}: PlaceOptions = {}): Place[] {
  const random = createRandom(seed);
  return [...OUTDOOR_PLACES, ...generateVenues(random, venueCount)].map((draft) =>
    createPlace(draft, random, now),
  );
}
