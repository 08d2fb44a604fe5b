import { type FetchQueryOptions, QueryObserver } from '@tanstack/react-query';

import { queryClient } from '../queryClient';

/** Resolves once the cache holds data requested after this call. Unlike an invalidation, it rejects on failure. */
export async function refetchQuery<Data>(options: FetchQueryOptions<Data>): Promise<void> {
  await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
  // A query is cancelled when its last observer unmounts, and `fetchQuery` then resolves with the old data.
  const observer = new QueryObserver(queryClient, { ...options, enabled: false });
  const unsubscribe = observer.subscribe(() => undefined);
  await queryClient.fetchQuery({ ...options, staleTime: 0 }).finally(unsubscribe);
}
