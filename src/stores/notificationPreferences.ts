import { create } from 'zustand';

import {
  type NotificationPreferences,
  notificationPreferencesSchema,
} from '@domain/reminders/notificationPreferences';

import { defineStoredValue } from '@/services/storage/storedValue';

const storedPreferences = defineStoredValue('notificationPreferences', 1, notificationPreferencesSchema);

/** The preferences belong to the device, like the notifications that they control. */
export const useNotificationPreferences = create<NotificationPreferences>(() =>
  notificationPreferencesSchema.parse({}),
);

export async function loadNotificationPreferences(): Promise<void> {
  useNotificationPreferences.setState((await storedPreferences.read()) ?? {});
}

export function updateNotificationPreferences(changes: Partial<NotificationPreferences>): void {
  useNotificationPreferences.setState(changes);
  storedPreferences.write(useNotificationPreferences.getState()).catch(console.warn);
}
