import { z } from 'zod';
import { create } from 'zustand';

import { defineStoredValue } from '@/services/storage/storedValue';

const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
});

type Settings = z.infer<typeof settingsSchema>;

const storedSettings = defineStoredValue('settings', 1, settingsSchema);

export const useSettingsStore = create<Settings>(() => settingsSchema.parse({}));

export async function loadSettings(): Promise<void> {
  useSettingsStore.setState((await storedSettings.read()) ?? {});
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
  storedSettings.write(useSettingsStore.getState()).catch(console.warn);
}
