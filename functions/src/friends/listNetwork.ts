import { listNetworkContract } from '../../../domain/friends/friendContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { readNetwork } from './readNetwork';

export const listNetwork = defineCallable({
  contract: listNetworkContract,
  authorize: requireUserId,
  handle: (_input, userId) => readNetwork(userId, Date.now()),
});
