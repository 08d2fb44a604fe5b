import { useQuery } from '@tanstack/react-query';

import type { LocationAccess } from '@/services/device/locationGateway';

import { useServices } from '../app/useServices';

/** Android's quick settings switch location services without the app leaving the foreground. */
const REFETCH_INTERVAL_MS = 15_000;

interface LocationAccessState {
  /** Undefined until the system has answered. */
  access: LocationAccess | undefined;
  /** Shows the system prompt, or opens the system settings once it can no longer be shown. */
  requestAccess: (level: 'whileUsing' | 'always') => Promise<LocationAccess | undefined>;
}

/** Reads the access again on each return to the foreground, since it can change in the system settings. */
export function useLocationAccess(): LocationAccessState {
  const { location, openSystemSettings } = useServices();
  const { data: access, refetch } = useQuery({
    queryKey: ['device', 'locationAccess'],
    queryFn: () => location.getAccess(),
    refetchOnWindowFocus: 'always',
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  async function requestAccess(level: 'whileUsing' | 'always'): Promise<LocationAccess | undefined> {
    if (access?.canAskAgain === false) {
      await openSystemSettings();
    } else if (level === 'always') {
      await location.requestBackgroundPermission();
    } else {
      await location.requestForegroundPermission();
    }
    return (await refetch()).data;
  }

  return { access, requestAccess };
}
