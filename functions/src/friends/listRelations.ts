import { listRelationsContract } from '../../../domain/friends/friendContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { readRelations } from './readRelations';

export const listRelations = defineCallable({
  contract: listRelationsContract,
  authorize: requireUserId,
  handle: (_input, userId) => readRelations(userId, Date.now()),
});
