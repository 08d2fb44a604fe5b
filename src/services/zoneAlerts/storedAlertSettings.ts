import {
  type AlertSettings,
  alertSettingsSchema,
  DEFAULT_ALERT_SETTINGS,
} from '@domain/alerts/alertSettings';

import { defineStoredValue } from '../storage/storedValue';

const storedSettings = defineStoredValue('alertSettings', 1, alertSettingsSchema);

export async function readAlertSettings(): Promise<AlertSettings> {
  return (await storedSettings.read()) ?? DEFAULT_ALERT_SETTINGS;
}

export function writeAlertSettings(settings: AlertSettings): Promise<void> {
  return storedSettings.write(settings);
}
