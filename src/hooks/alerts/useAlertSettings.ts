import { queryOptions, useQuery } from '@tanstack/react-query';

import type { AlertSettings } from '@domain/alerts/alertSettings';

import { readAlertSettings } from '@/services/zoneAlerts/storedAlertSettings';

const alertSettingsQuery = queryOptions({
  queryKey: ['device', 'alertSettings'],
  queryFn: readAlertSettings,
  refetchOnWindowFocus: 'always',
});

/** Undefined until read from the device. */
export function useAlertSettings(): AlertSettings | undefined {
  return useQuery(alertSettingsQuery).data;
}
