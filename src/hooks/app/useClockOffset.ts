import { useQuery } from '@tanstack/react-query';

import { getClockOffsetQuery } from '@/services/serverClock';

import { useServices } from './useServices';

/** Returns the server's time minus the phone's, in milliseconds. */
export function useClockOffset(): number {
  const { backend } = useServices();
  return useQuery(getClockOffsetQuery(backend)).data ?? 0;
}
