import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5 * 60 * 1000;

/** Requests run even when offline, so that a screen shows an error instead of loading forever. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: STALE_TIME_MS },
    mutations: { networkMode: 'always' },
  },
});
