import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { type Dog, dogSchema, getDogOwnerId, isVisibleForMatching } from '../../../domain/dogs/dog';
import { toPublicDog } from '../../../domain/dogs/toPublicDog';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Match } from '../../../domain/matches/matchContracts';
import { type Candidate, getRank, toCandidate } from '../../../domain/matches/ranking';
import { getScoreParts, getSharedTraits } from '../../../domain/matches/score';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { firestore } from '../runtime/firebaseAdmin';
import { getOwnerPosition } from './ownerPosition';

interface LocatedDog {
  dog: Dog;
  ownerName: string;
  position: Coordinates | null;
}

/** Reads the dogs and their owners in one request, and omits the dogs that do not exist. */
export async function readLocatedDogs(dogIds: readonly string[]): Promise<LocatedDog[]> {
  const ownerIds = [...new Set(dogIds.map(getDogOwnerId))];
  const snapshots = await firestore.getAll(
    ...dogIds.map((dogId) => firestore.doc(`dogs/${dogId}`)),
    ...ownerIds.map((ownerId) => firestore.doc(`users/${ownerId}`)),
  );
  const dogSnapshots = snapshots.slice(0, dogIds.length).filter(({ exists }) => exists);
  const profiles = new Map<string, DocumentSnapshot>(
    snapshots.slice(dogIds.length).map((profile) => [profile.id, profile]),
  );
  return parseDocuments(dogSchema, dogSnapshots).map((dog) => {
    const profile = profiles.get(dog.ownerId);
    return { dog, ownerName: String(profile?.get('displayName') ?? ''), position: getOwnerPosition(profile) };
  });
}

/** Builds matches from the stored dogs, and omits those that the index still lists but that are no longer eligible. */
export async function readMatches(
  seeker: Candidate,
  dogIds: readonly string[],
  now: number,
): Promise<Match[]> {
  return (await readLocatedDogs(dogIds)).flatMap(({ dog, ownerName, position }) => {
    if (position === null || !isVisibleForMatching(dog)) {
      return [];
    }
    const candidate = toCandidate(dog, position, now);
    const rank = getRank(seeker, candidate);
    if (rank === null) {
      return [];
    }
    return {
      ...toPublicDog(dog, now),
      ...rank,
      ownerId: dog.ownerId,
      ownerName,
      scoreParts: getScoreParts(seeker, candidate),
      sharedTraits: getSharedTraits(candidate, seeker),
    };
  });
}
