import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import { listNetworkContract, listRelationsContract } from '@domain/friends/friendContracts';
import type { Network } from '@domain/friends/network';
import type { Relations } from '@domain/friends/relations';
import type { Walk } from '@domain/walks/walk';

import type { Backend } from '@/services/backend/backend';
import { callFunction } from '@/services/backend/callFunction';
import { queryClient } from '@/services/queryClient';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';

import { getUserQueryKey } from './session';

const STALE_TIME_MS = 30_000;

/** 'network' covers the queries of both `getRelationsQuery` and `getNetworkQuery`. */
export type UserQuery = 'network' | 'walks' | 'blocks' | 'matches';

export function getRelationsQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Relations> {
  return {
    queryKey: getUserQueryKey(userId, 'network', 'relations'),
    queryFn: userId === undefined ? skipToken : () => callFunction(backend, listRelationsContract, null),
    staleTime: STALE_TIME_MS,
    // The root layout keeps the query active, and every match card observes it.
    refetchOnMount: false,
  };
}

/** It costs about three reads a friend, so only the screens that show friends observe it. */
export function getNetworkQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Network> {
  return {
    queryKey: getUserQueryKey(userId, 'network', 'contacts'),
    queryFn: userId === undefined ? skipToken : () => callFunction(backend, listNetworkContract, null),
    staleTime: STALE_TIME_MS,
    // Keeps the friends available offline after their screen has closed.
    gcTime: Infinity,
  };
}

export function getWalksQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Walk[]> {
  return {
    queryKey: getUserQueryKey(userId, 'walks'),
    queryFn: userId === undefined ? skipToken : () => fetchUpcomingWalks(backend, userId),
    staleTime: STALE_TIME_MS,
    refetchOnMount: false,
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
