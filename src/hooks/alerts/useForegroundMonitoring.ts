import { useEffect } from 'react';

import { redZoneSource } from '@/services/content/redZoneSource';
import { isActiveStatus } from '@/services/zoneAlerts/monitoringStatus';
import { usePositionStore } from '@/stores/position';

import { useIsForeground } from '../app/useIsForeground';
import { useContent } from '../content/useContent';
import { useMonitoringStatus } from './useMonitoringStatus';
import { useZoneMonitor } from './useZoneMonitor';

const CHECK_INTERVAL_MS = 30_000;

/** Feeds the monitor while the app is open: with the zones, the map's positions and a check every 30 s. */
export function useForegroundMonitoring(): void {
  const zoneMonitor = useZoneMonitor();
  const status = useMonitoringStatus();
  const isForeground = useIsForeground();
  const { records: zones, status: zoneStatus } = useContent(redZoneSource);

  useEffect(() => {
    if (!isForeground || status === undefined || zoneStatus !== 'ready') {
      return;
    }
    zoneMonitor.restart(zones).catch(console.warn);
    if (!isActiveStatus(status)) {
      return;
    }

    function checkPosition(): void {
      zoneMonitor.checkPosition().catch(console.warn);
    }

    checkPosition();
    const timer = setInterval(checkPosition, CHECK_INTERVAL_MS);
    const unsubscribe = usePositionStore.subscribe(({ position }) => {
      if (position !== null) {
        zoneMonitor.handlePosition(position).catch(console.warn);
      }
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [zoneMonitor, isForeground, status, zones, zoneStatus]);
}
