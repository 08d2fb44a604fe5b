import { z } from 'zod';

import { userIdSchema } from '../friends/friendship';
import { documentIdSchema, instantSchema } from '../records/fields';
import { MAX_INVITEE_COUNT, MAX_NOTE_LENGTH } from './walk';

export const walkProposalSchema = z.object({
  /** Chosen by the client, so that repeating a call whose response was lost creates no second walk. */
  walkId: documentIdSchema,
  placeId: documentIdSchema,
  startsAt: instantSchema,
  note: z.string().trim().max(MAX_NOTE_LENGTH),
  inviteeIds: z.array(userIdSchema).min(1).max(MAX_INVITEE_COUNT),
});

export const walkRefusalSchema = z.enum([
  'startInPast',
  'startTooFar',
  'placeUnavailable',
  'placeInRedZone',
  'inviteeNotFriend',
  'walkUnavailable',
]);

export const proposeWalkContract = { name: 'proposeWalk', input: walkProposalSchema, output: z.null() };

export const respondWalkContract = {
  name: 'respondWalk',
  input: z.object({ walkId: documentIdSchema, response: z.enum(['accepted', 'declined']) }),
  output: z.null(),
};

export const cancelWalkContract = {
  name: 'cancelWalk',
  input: z.object({ walkId: documentIdSchema }),
  output: z.null(),
};

export type WalkRefusal = z.infer<typeof walkRefusalSchema>;
export type WalkResponse = z.infer<typeof respondWalkContract.input>['response'];
