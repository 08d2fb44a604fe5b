import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import { listNetworkContract } from '@domain/friends/friendContracts';
import type { Network } from '@domain/friends/network';
import type { Walk } from '@domain/walks/walk';

import type { Backend } from '@/services/backend/backend';
import { callFunction } from '@/services/backend/callFunction';
import { queryClient } from '@/services/queryClient';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';

import { getUserQueryKey } from './session';

/** Every match card and walk card observes these queries, so mounting an observer must not refetch. */
const REFRESH_OPTIONS = { staleTime: 30_000, refetchOnMount: false };

export type UserQuery = 'network' | 'walks' | 'blocks' | 'matches';

export function getNetworkQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Network> {
  return {
    ...REFRESH_OPTIONS,
    queryKey: getUserQueryKey(userId, 'network'),
    queryFn: userId === undefined ? skipToken : () => callFunction(backend, listNetworkContract, null),
  };
}

export function getWalksQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Walk[]> {
  return {
    ...REFRESH_OPTIONS,
    queryKey: getUserQueryKey(userId, 'walks'),
    queryFn: userId === undefined ? skipToken : () => fetchUpcomingWalks(backend, userId),
  };
}

/** With no remote push, this and a return to the app are what reveal the changes made by other users. */
export function refetchStaleNetwork(userId: string | undefined): void {
  for (const name of ['network', 'walks']) {
    const filters = { queryKey: getUserQueryKey(userId, name), stale: true };
    void queryClient.refetchQueries(filters, { cancelRefetch: false });
  }
}

/** Resolves once those of the queries that are in use have been refetched, successfully or not. */
export async function invalidateUserQueries(
  userId: string | undefined,
  names: readonly UserQuery[],
): Promise<void> {
  await Promise.all(
    names.map((name) => queryClient.invalidateQueries({ queryKey: getUserQueryKey(userId, name) })),
  );
}
