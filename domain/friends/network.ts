import { z } from 'zod';

import { publicDogSchema } from '../dogs/dog';
import { instantSchema } from '../records/fields';
import { cooldownSchema, userIdSchema } from './friendship';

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
  cooldowns: z.array(cooldownSchema),
});

export type Contact = z.infer<typeof contactSchema>;
export type Network = z.infer<typeof networkSchema>;
