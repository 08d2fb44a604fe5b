import { z } from 'zod';

import { instantSchema } from '../records/fields';
import { userIdSchema } from './friendship';

export const blockSchema = z.object({
  blockerId: userIdSchema,
  blockedId: userIdSchema,
  /** The display name at the time of blocking. */
  blockedName: z.string(),
  createdAt: instantSchema,
});

export type Block = z.infer<typeof blockSchema>;

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}
