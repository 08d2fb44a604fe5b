import { z } from 'zod';

import { instantSchema } from '../records/fields';

/** Mirrors the duration in the `friendships` update rule of firestore.rules. */
const DECLINE_COOLDOWN_MS = 7 * 24 * 60 * 60 * 1000;

/** Excludes the underscore, which separates the two user ids in a friendship id and in a block id. */
export const userIdSchema = z.string().regex(/^[A-Za-z0-9]{1,128}$/);

export const friendshipSchema = z.object({
  id: z.string(),
  fromUserId: userIdSchema,
  toUserId: userIdSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: instantSchema,
  respondedAt: instantSchema.nullable(),
});

/** A decline that still prevents a request to `userId`, by the server's clock. */
export const cooldownSchema = z.object({ userId: userIdSchema, endsAt: instantSchema });

export type Friendship = z.infer<typeof friendshipSchema>;
type Cooldown = z.infer<typeof cooldownSchema>;

/** Both users compute the same id, so a pair never has two friendships. */
export function getFriendshipId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join('_');
}

export function getOtherUserId({ fromUserId, toUserId }: Friendship, userId: string): string {
  return fromUserId === userId ? toUserId : fromUserId;
}

export function listCooldowns(friendships: readonly Friendship[], userId: string, now: number): Cooldown[] {
  return friendships
    .filter(({ status }) => status === 'declined')
    .map((friendship) => ({
      userId: getOtherUserId(friendship, userId),
      endsAt: (friendship.respondedAt ?? 0) + DECLINE_COOLDOWN_MS,
    }))
    .filter(({ endsAt }) => endsAt >= now);
}
