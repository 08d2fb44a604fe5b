import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import type { AlertSettings } from '@domain/alerts/alertSettings';

import { queryClient } from '@/services/queryClient';
import { readAlertSettings } from '@/services/zoneAlerts/storedAlertSettings';
import { showToastForError } from '@/stores/toast';

import { useZoneMonitor } from './useZoneMonitor';

// The monitor also writes the settings, when a walk ends in the background.
const alertSettingsQuery = queryOptions({
  queryKey: ['device', 'alertSettings'],
  queryFn: readAlertSettings,
  refetchOnWindowFocus: 'always',
});

/** Undefined until read from the device. */
export function useAlertSettings(): AlertSettings | undefined {
  return useQuery(alertSettingsQuery).data;
}

export function refreshAlertSettings(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: alertSettingsQuery.queryKey });
}

export function useUpdateAlertSettings(): (changes: Partial<AlertSettings>) => void {
  const zoneMonitor = useZoneMonitor();
  return useMutation({
    mutationFn: (changes: Partial<AlertSettings>) => zoneMonitor.updateSettings(changes),
    onError: showToastForError,
    onSettled: refreshAlertSettings,
  }).mutate;
}
