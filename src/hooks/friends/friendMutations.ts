import {
  blockUserContract,
  cancelRequestContract,
  removeFriendContract,
  type RequestResponse,
  respondRequestContract,
  unblockUserContract,
} from '@domain/friends/friendContracts';
import { getFriendshipId } from '@domain/friends/friendship';

import { translate } from '@/locales/translate';
import { callFunction } from '@/services/backend/callFunction';
import { useUser } from '@/stores/session';

import { type NetworkMutation, useNetworkMutation } from './useNetworkMutation';

export function useRespondRequest(senderId: string, name: string): NetworkMutation<RequestResponse> {
  const friendshipId = getFriendshipId(useUser()?.id ?? '', senderId);
  return useNetworkMutation<RequestResponse>({
    send: (backend, response) => callFunction(backend, respondRequestContract, { friendshipId, response }),
    affectedQueries: ['network', 'matches'],
    getSuccessMessage: (response) => translate(`friends.request.responded.${response}`, { name }),
  });
}

export function useCancelRequest(userId: string): NetworkMutation {
  return useNetworkMutation({
    send: (backend) => callFunction(backend, cancelRequestContract, { userId }),
    affectedQueries: ['network'],
    getSuccessMessage: () => translate('friends.request.cancelled'),
  });
}

export function useRemoveFriend(userId: string, name: string, onSuccess: () => void): NetworkMutation {
  return useNetworkMutation({
    send: (backend) => callFunction(backend, removeFriendContract, { userId }),
    affectedQueries: ['network', 'walks', 'matches'],
    getSuccessMessage: () => translate('friends.remove.done', { name }),
    onSuccess,
  });
}

export function useBlockUser(userId: string, name: string, onSuccess: () => void): NetworkMutation {
  return useNetworkMutation({
    send: (backend) => callFunction(backend, blockUserContract, { userId }),
    affectedQueries: ['network', 'walks', 'matches', 'blocks'],
    getSuccessMessage: () => translate('friends.block.done', { name }),
    onSuccess,
  });
}

export function useUnblockUser(userId: string, name: string): NetworkMutation {
  return useNetworkMutation({
    send: (backend) => callFunction(backend, unblockUserContract, { userId }),
    affectedQueries: ['blocks', 'matches'],
    getSuccessMessage: () => translate('friends.blocked.unblocked', { name }),
  });
}
