import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Network } from '@domain/friends/network';

import { getNetworkQuery } from '@/stores/networkQueries';
import { useUser } from '@/stores/session';

import { useServices } from '../app/useServices';

/** The signed-in user's friends and requests. For a guest, `data` stays undefined. */
export function useNetwork(): UseQueryResult<Network> {
  return useQuery(getNetworkQuery(useServices().backend, useUser()?.id));
}
