import { z } from 'zod';

export const notificationPreferencesSchema = z.object({
  eventReminders: z.boolean().default(true),
  walkReminders: z.boolean().default(true),
  friendNotices: z.boolean().default(true),
});

export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;
