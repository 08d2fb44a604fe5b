import { cancelWalkContract, respondWalkContract, type WalkResponse } from '@domain/walks/walkContracts';

import { translate } from '@/locales/translate';
import { callFunction } from '@/services/backend/callFunction';

import { type NetworkMutation, useNetworkMutation } from '../friends/useNetworkMutation';

export function useRespondWalk(walkId: string): NetworkMutation<WalkResponse> {
  return useNetworkMutation<WalkResponse>({
    send: (backend, response) => callFunction(backend, respondWalkContract, { walkId, response }),
    affectedQueries: ['walks'],
    getSuccessMessage: (response) => translate(`walks.responded.${response}`),
  });
}

export function useCancelWalk(walkId: string, onSuccess: () => void): NetworkMutation {
  return useNetworkMutation({
    send: (backend) => callFunction(backend, cancelWalkContract, { walkId }),
    affectedQueries: ['walks'],
    getSuccessMessage: () => translate('walks.cancel.done'),
    onSuccess,
  });
}
