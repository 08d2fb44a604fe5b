import type { ReminderKind } from '@domain/reminders/reminders';

import type { PushGateway, ScheduledNotification } from '../device/pushGateway';

let lastReplacement = Promise.resolve();

async function reconcileScheduled(
  push: PushGateway,
  idPrefix: string,
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  const expected = notifications.map((notification) => ({ ...notification, id: idPrefix + notification.id }));
  for (const scheduledId of await push.getScheduledIds()) {
    if (scheduledId.startsWith(idPrefix) && !expected.some(({ id }) => id === scheduledId)) {
      await push.cancel(scheduledId);
    }
  }
  for (const notification of expected) {
    await push.schedule(notification);
  }
}

/** Makes `notifications` the only scheduled reminders of `kind`. Calls run in order, so the last one wins. */
export function replaceReminders(
  push: PushGateway,
  kind: ReminderKind,
  notifications: readonly ScheduledNotification[],
): void {
  lastReplacement = lastReplacement
    .then(() => reconcileScheduled(push, `${kind}Reminder/`, notifications))
    .catch(console.warn);
}
