import type { ReminderKind } from '@domain/reminders/reminders';

import type { PushGateway, ScheduledNotification } from '../device/pushGateway';
import { runInOrder } from './runInOrder';

/** Makes `notifications` the only scheduled reminders of `kind`. */
export function replaceReminders(
  push: PushGateway,
  kind: ReminderKind,
  notifications: readonly ScheduledNotification[],
): void {
  const idPrefix = `${kind}Reminder/`;
  const expectedNotifications = notifications.map((notification) => ({
    ...notification,
    id: idPrefix + notification.id,
  }));

  runInOrder(async () => {
    for (const scheduledId of await push.getScheduledIds()) {
      if (scheduledId.startsWith(idPrefix) && !expectedNotifications.some(({ id }) => id === scheduledId)) {
        await push.cancel(scheduledId);
      }
    }
    for (const notification of expectedNotifications) {
      // iOS rejects a date that has just passed, which must not drop the later reminders.
      await push.schedule(notification).catch(console.warn);
    }
  });
}
