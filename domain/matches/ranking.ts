import type { Dog } from '../dogs/dog';
import { getAgeYears, getCityIsoDate } from '../dogs/dogAge';
import { type Coordinates, getDistanceMeters } from '../geo/coordinates';
import { GRID_STEP_METERS } from './grid';
import { getScore, type ScoredDog } from './score';

/** What the filters and the score need of a visible dog. `position` is the centre of a grid cell. */
export interface Candidate extends ScoredDog, Pick<Dog, 'id' | 'ownerId' | 'radiusKm'> {
  position: Coordinates;
}

export interface Rank {
  score: number;
  distanceMeters: number;
  dogId: string;
}

export function toCandidate(dog: Dog, position: Coordinates, now: number): Candidate {
  return { ...dog, position, ageYears: getAgeYears(dog.birthDate, getCityIsoDate(now)) };
}

/** Returns null when the dogs are not within both radii. */
export function getRank(seeker: Candidate, candidate: Candidate): Rank | null {
  // Rounding to the metre keeps floating-point error from excluding a cell that is exactly at the radius.
  const distanceMeters = Math.round(getDistanceMeters(seeker.position, candidate.position));
  if (distanceMeters > Math.min(seeker.radiusKm, candidate.radiusKm) * 1000) {
    return null;
  }
  return {
    score: getScore(seeker, candidate),
    distanceMeters: Math.round(distanceMeters / GRID_STEP_METERS) * GRID_STEP_METERS,
    dogId: candidate.id,
  };
}

/** Orders by descending score, then distance, then id. The order is total, so a rank can be a cursor. */
export function compareRanks(first: Rank, second: Rank): number {
  return (
    second.score - first.score ||
    first.distanceMeters - second.distanceMeters ||
    Number(first.dogId > second.dogId) - Number(first.dogId < second.dogId)
  );
}

export function formatCursor({ score, distanceMeters, dogId }: Rank): string {
  return `${score}:${distanceMeters}:${dogId}`;
}

export function parseCursor(cursor: string): Rank {
  const [score, distanceMeters, dogId = ''] = cursor.split(':');
  return { score: Number(score), distanceMeters: Number(distanceMeters), dogId };
}

/** Returns the ranks of the eligible `candidates` that come after `startAfter`, best first. */
export function rankCandidates(
  seeker: Candidate,
  candidates: readonly Candidate[],
  excludedOwnerIds: ReadonlySet<string>,
  startAfter: Rank | null,
): Rank[] {
  const ranks = [];
  for (const candidate of candidates) {
    const { ownerId } = candidate;
    const rank = getRank(seeker, candidate);
    if (rank === null || ownerId === seeker.ownerId || excludedOwnerIds.has(ownerId)) {
      continue;
    }
    if (startAfter === null || compareRanks(startAfter, rank) < 0) {
      ranks.push(rank);
    }
  }
  return ranks.sort(compareRanks);
}
