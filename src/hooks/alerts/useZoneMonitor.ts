import { createContext, use } from 'react';

import type { ZoneMonitor } from '@/services/zoneAlerts/zoneMonitor';

export const ZoneMonitorContext = createContext<ZoneMonitor | null>(null);

export function useZoneMonitor(): ZoneMonitor {
  const zoneMonitor = use(ZoneMonitorContext);
  if (zoneMonitor === null) {
    throw new Error('useZoneMonitor must be called inside a ZoneMonitorContext');
  }
  return zoneMonitor;
}
