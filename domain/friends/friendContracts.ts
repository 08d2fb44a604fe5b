import { z } from 'zod';

import { documentIdSchema } from '../records/fields';
import { userIdSchema } from './friendship';
import { networkSchema } from './network';
import { relationsSchema } from './relations';

const otherUserSchema = z.object({ userId: userIdSchema });

export const listNetworkContract = { name: 'listNetwork', input: z.null(), output: networkSchema };
export const listRelationsContract = { name: 'listRelations', input: z.null(), output: relationsSchema };

export const respondRequestContract = {
  name: 'respondRequest',
  input: z.object({ friendshipId: documentIdSchema, response: z.enum(['accept', 'decline']) }),
  output: z.null(),
};

export const cancelRequestContract = { name: 'cancelRequest', input: otherUserSchema, output: z.null() };

export const removeFriendContract = { name: 'removeFriend', input: otherUserSchema, output: z.null() };

export const blockUserContract = { name: 'blockUser', input: otherUserSchema, output: z.null() };

export const unblockUserContract = { name: 'unblockUser', input: otherUserSchema, output: z.null() };

export type RequestResponse = z.infer<typeof respondRequestContract.input>['response'];
