import { z } from 'zod';

import { instantSchema } from '../records/fields';
import { cooldownSchema, userIdSchema } from './friendship';

/** The state of a user's friendships without the profiles and dogs, which cost most of a network's reads. */
export const relationsSchema = z.object({
  friendIds: z.array(userIdSchema),
  /** The recipients of the user's pending requests. */
  recipientIds: z.array(userIdSchema),
  receivedRequests: z.array(
    z.object({ userId: userIdSchema, displayName: z.string(), createdAt: instantSchema }),
  ),
  cooldowns: z.array(cooldownSchema),
});

export type Relations = z.infer<typeof relationsSchema>;

type Relation = { status: 'none' | 'friends' | 'received' | 'sent' } | { status: 'declined'; endsAt: number };

export function getRelation(relations: Relations, otherUserId: string): Relation {
  const cooldown = relations.cooldowns.find(({ userId }) => userId === otherUserId);
  if (cooldown !== undefined) {
    return { status: 'declined', endsAt: cooldown.endsAt };
  }
  if (relations.friendIds.includes(otherUserId)) {
    return { status: 'friends' };
  }
  if (relations.receivedRequests.some(({ userId }) => userId === otherUserId)) {
    return { status: 'received' };
  }
  return { status: relations.recipientIds.includes(otherUserId) ? 'sent' : 'none' };
}
