import { millisecondsInHour } from 'date-fns/constants';

import { getBlockId } from '../../domain/friends/block';
import { type Friendship, getFriendshipId } from '../../domain/friends/friendship';
import { placeSchema } from '../../domain/places/place';
import { parseDocuments } from '../../domain/records/parseDocuments';
import { getDefaultStart, type Participant, walkSchema } from '../../domain/walks/walk';
import type { SeedContext } from './context';
import { TEST_LOGINS } from './testLogins';
import { writeRecords } from './writeRecords';

const CAMILLE_ID = TEST_LOGINS.camille.userId;
const LEO_ID = TEST_LOGINS.leo.userId;

const FRIENDSHIPS: [fromUserId: string, toUserId: string, status: Friendship['status']][] = [
  ...[LEO_ID, 'owner2', 'owner3', 'owner4', 'owner5', 'owner6'].map(
    (friendId): [string, string, 'accepted'] => [CAMILLE_ID, friendId, 'accepted'],
  ),
  [LEO_ID, 'owner2', 'accepted'],
  [LEO_ID, 'owner3', 'accepted'],
  ['owner1', CAMILLE_ID, 'pending'],
  [CAMILLE_ID, 'owner7', 'pending'],
];

const BLOCKED_ID = 'owner9';

const WALK_RESPONSES: Record<string, Participant['response']> = {
  [LEO_ID]: 'accepted',
  owner2: 'accepted',
  [CAMILLE_ID]: 'unanswered',
  owner3: 'declined',
};

async function readDisplayName({ firestore }: SeedContext, userId: string): Promise<string> {
  return String((await firestore.doc(`users/${userId}`).get()).get('displayName'));
}

function getMatchExclusions(): { id: string; ownerIds: string[] }[] {
  const friendPairs = FRIENDSHIPS.filter(([, , status]) => status === 'accepted').map(
    ([fromUserId, toUserId]) => [fromUserId, toUserId],
  );
  const pairs = [...friendPairs, [CAMILLE_ID, BLOCKED_ID]];
  return [...new Set(pairs.flat())].map((id) => ({
    id,
    ownerIds: pairs
      .filter((pair) => pair.includes(id))
      .flatMap((pair) => pair.filter((userId) => userId !== id)),
  }));
}

async function seedWalk(context: SeedContext): Promise<void> {
  const { docs } = await context.firestore.collection('places').where('name', '==', 'Parc Bertrand').get();
  const participants = await Promise.all(
    Object.entries(WALK_RESPONSES).map(async ([userId, response]) => ({
      userId,
      displayName: await readDisplayName(context, userId),
      response,
    })),
  );
  const walk = walkSchema.parse({
    id: 'demo-walk',
    hostId: LEO_ID,
    participants,
    place: parseDocuments(placeSchema, docs)[0],
    startsAt: getDefaultStart(context.now + 3 * millisecondsInHour),
    note: 'Rendez-vous à l’entrée de l’enclos. J’apporte les balles !',
    isCancelled: false,
    createdAt: context.now - millisecondsInHour,
  });
  const storedWalk = { ...walk, participantIds: Object.keys(WALK_RESPONSES) };
  await writeRecords(context, 'walks', [storedWalk]);
}

/** Gives Camille friends, requests, a block and an invitation. Needs the places and the owners' profiles. */
export async function seedFriends(context: SeedContext): Promise<string> {
  const createdAt = context.now - 48 * millisecondsInHour;
  const friendships = FRIENDSHIPS.map(([fromUserId, toUserId, status]) => ({
    id: getFriendshipId(fromUserId, toUserId),
    fromUserId,
    toUserId,
    status,
    createdAt,
    respondedAt: status === 'pending' ? null : createdAt + millisecondsInHour,
  }));
  const block = {
    id: getBlockId(CAMILLE_ID, BLOCKED_ID),
    blockerId: CAMILLE_ID,
    blockedId: BLOCKED_ID,
    blockedName: await readDisplayName(context, BLOCKED_ID),
    createdAt,
  };
  await writeRecords(context, 'friendships', friendships);
  await writeRecords(context, 'blocks', [block]);
  await writeRecords(context, 'matchExclusions', getMatchExclusions());
  await seedWalk(context);
  return `${friendships.length} friendships, 1 walk`;
}
