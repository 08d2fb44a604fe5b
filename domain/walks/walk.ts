import { z } from 'zod';

import { userIdSchema } from '../friends/friendship';
import { placeSchema } from '../places/place';
import { documentIdSchema, instantSchema } from '../records/fields';

export const MAX_INVITEE_COUNT = 20;
export const MAX_NOTE_LENGTH = 140;
export const MAX_ADVANCE_DAYS = 60;

/** A walk stays listed for this long after its start, for those who arrive late. */
const WALK_DURATION_MS = 2 * 60 * 60 * 1000;

const HALF_HOUR_MS = 30 * 60 * 1000;
const MAX_ADVANCE_MS = MAX_ADVANCE_DAYS * 24 * 60 * 60 * 1000;

const participantSchema = z.object({
  userId: userIdSchema,
  displayName: z.string(),
  response: z.enum(['unanswered', 'accepted', 'declined']),
});

export const walkSchema = z.object({
  id: documentIdSchema,
  hostId: userIdSchema,
  /** The host first, then the invitees. */
  participants: z.array(participantSchema),
  place: placeSchema.pick({ id: true, category: true, name: true, address: true, lat: true, lon: true }),
  startsAt: instantSchema,
  note: z.string(),
  isCancelled: z.boolean(),
  createdAt: instantSchema,
});

export type Walk = z.infer<typeof walkSchema>;
export type Participant = z.infer<typeof participantSchema>;

/** A walk as one participant sees it. The host of a walk that is not cancelled has accepted it. */
export type WalkStatus = Participant['response'] | 'cancelled';

export function getWalkStatus(walk: Walk, userId: string | undefined): WalkStatus {
  const participant = walk.participants.find((candidate) => candidate.userId === userId);
  return walk.isCancelled || participant === undefined ? 'cancelled' : participant.response;
}

/** Returns the participants of `walk`, with their responses to `previousWalk` if the place and start are unchanged. */
export function keepResponses(
  walk: Pick<Walk, 'place' | 'startsAt' | 'participants'>,
  previousWalk: Walk | null,
): Participant[] {
  if (previousWalk?.place.id !== walk.place.id || previousWalk.startsAt !== walk.startsAt) {
    return walk.participants;
  }
  return walk.participants.map(
    (participant) =>
      previousWalk.participants.find(({ userId }) => userId === participant.userId) ?? participant,
  );
}

export function hasWalkEnded({ startsAt }: Pick<Walk, 'startsAt'>, now: number): boolean {
  return startsAt + WALK_DURATION_MS <= now;
}

export function getStartProblem(startsAt: number, now: number): 'startInPast' | 'startTooFar' | null {
  if (startsAt <= now) {
    return 'startInPast';
  }
  return startsAt > now + MAX_ADVANCE_MS ? 'startTooFar' : null;
}

/** Returns the first full or half hour that is at least an hour after `now`. */
export function getDefaultStart(now: number): number {
  return (Math.ceil(now / HALF_HOUR_MS) + 2) * HALF_HOUR_MS;
}
