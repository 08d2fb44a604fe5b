import type { FetchQueryOptions } from '@tanstack/react-query';

import { queryClient } from '../queryClient';

/** Resolves once the cache holds data requested after this call. Unlike an invalidation, it rejects on failure. */
export async function refetchQuery<Data>(options: FetchQueryOptions<Data>): Promise<void> {
  await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
  await queryClient.fetchQuery({ ...options, staleTime: 0 });
}
