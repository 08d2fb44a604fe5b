import { getDogIds, isVisibleForMatching } from '../../../domain/dogs/dog';
import { getCityIsoDate } from '../../../domain/dogs/dogAge';
import { fromIndexEntry } from '../../../domain/matches/indexEntries';
import {
  computeMatchesContract,
  type Match,
  MATCH_PAGE_SIZE,
  type MatchPage,
  type MatchRefusalReason,
} from '../../../domain/matches/matchContracts';
import {
  type Candidate,
  compareRanks,
  formatCursor,
  parseCursor,
  type Rank,
  rankCandidates,
  toCandidate,
} from '../../../domain/matches/ranking';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { createRefusal } from '../runtime/refusal';
import { readExcludedOwnerIds } from './excludedOwners';
import { readIndexEntries } from './matchIndex';
import { readLocatedDogs, readMatches } from './readMatches';

async function readSeeker(userId: string, dogId: string, now: number): Promise<Candidate> {
  const [located] = getDogIds(userId).includes(dogId) ? await readLocatedDogs([dogId]) : [];
  if (located === undefined) {
    throw createRefusal<MatchRefusalReason>('dogNotFound', `User ${userId} has no dog with dogId ${dogId}`);
  }
  if (!isVisibleForMatching(located.dog)) {
    throw createRefusal<MatchRefusalReason>('dogHidden', `dogId ${dogId} is not visible for matching`);
  }
  if (located.position === null) {
    throw createRefusal<MatchRefusalReason>('noPosition', `approxLocation of user ${userId} is null`);
  }
  return toCandidate(located.dog, located.position, now);
}

/** Reads further down `ranks` for each stale index entry, so that only the last page is short. */
async function readPage(seeker: Candidate, ranks: readonly Rank[], now: number): Promise<MatchPage> {
  const matches: Match[] = [];
  let readCount = 0;
  while (matches.length < MATCH_PAGE_SIZE && readCount < ranks.length) {
    const dogIds = ranks
      .slice(readCount, readCount + MATCH_PAGE_SIZE - matches.length)
      .map(({ dogId }) => dogId);
    matches.push(...(await readMatches(seeker, dogIds, now)));
    readCount += dogIds.length;
  }
  const lastRank = readCount < ranks.length ? ranks[readCount - 1] : undefined;
  return { matches: matches.sort(compareRanks), nextCursor: lastRank ? formatCursor(lastRank) : null };
}

export const computeMatches = defineCallable({
  contract: computeMatchesContract,
  authorize: requireUserId,
  handle: async ({ dogId, cursor }, userId) => {
    const now = Date.now();
    const today = getCityIsoDate(now);
    const seeker = await readSeeker(userId, dogId, now);
    const [entries, excludedOwnerIds] = await Promise.all([
      readIndexEntries(seeker.position, seeker.radiusKm),
      readExcludedOwnerIds(userId),
    ]);
    const candidates = entries.map((entry) => fromIndexEntry(entry, today));
    const ranks = rankCandidates(seeker, candidates, excludedOwnerIds, cursor ? parseCursor(cursor) : null);
    return readPage(seeker, ranks, now);
  },
});
