import { listNetworkContract, listRelationsContract } from '@domain/friends/friendContracts';

import { stubCallable } from './fakeServer';

/** Answers `listNetwork` and `listRelations` from the current result of `getNetwork`, and returns their mocks. */
export function stubNetwork(getNetwork) {
  function getRelations() {
    const { friends, sentRequests, receivedRequests, cooldowns } = getNetwork();
    return {
      friendIds: friends.map(({ userId }) => userId),
      recipientIds: sentRequests.map(({ userId }) => userId),
      receivedRequests,
      cooldowns,
    };
  }

  return {
    listNetwork: stubCallable(listNetworkContract, getNetwork),
    listRelations: stubCallable(listRelationsContract, getRelations),
  };
}
