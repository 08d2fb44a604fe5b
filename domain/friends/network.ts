import { z } from 'zod';

import { publicDogSchema } from '../dogs/dog';
import { instantSchema } from '../records/fields';
import { userIdSchema } from './friendship';

/** What a user may see of another user. */
export const contactSchema = z.object({
  userId: userIdSchema,
  displayName: z.string(),
  dogs: z.array(publicDogSchema),
});

const requestSchema = contactSchema.extend({ createdAt: instantSchema });

export const networkSchema = z.object({
  friends: z.array(contactSchema),
  receivedRequests: z.array(requestSchema),
  sentRequests: z.array(requestSchema),
  /** The pairs whose decline still prevents a request, by the server's clock. */
  cooldowns: z.array(z.object({ userId: userIdSchema, endsAt: instantSchema })),
});

export type Contact = z.infer<typeof contactSchema>;
export type Network = z.infer<typeof networkSchema>;

export type Relation =
  { status: 'none' | 'friends' | 'received' | 'sent' } | { status: 'declined'; endsAt: number };

export function getRelation(network: Network, otherUserId: string): Relation {
  const isOtherUser = ({ userId }: { userId: string }): boolean => userId === otherUserId;
  const cooldown = network.cooldowns.find(isOtherUser);
  if (cooldown !== undefined) {
    return { status: 'declined', endsAt: cooldown.endsAt };
  }
  if (network.friends.some(isOtherUser)) {
    return { status: 'friends' };
  }
  if (network.receivedRequests.some(isOtherUser)) {
    return { status: 'received' };
  }
  return { status: network.sentRequests.some(isOtherUser) ? 'sent' : 'none' };
}
