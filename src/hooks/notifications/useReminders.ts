import { useEffect } from 'react';

import { listReminders, type Reminder, type ReminderKind } from '@domain/reminders/reminders';

import type { ScheduledNotification } from '@/services/device/pushGateway';
import { replaceReminders } from '@/services/notifications/replaceReminders';
import { getServerNow } from '@/services/serverClock';

import { useClockOffset } from '../app/useClockOffset';
import { useServices } from '../app/useServices';
import { useIsNotificationEnabled } from './useIsNotificationEnabled';

/** Keeps one reminder scheduled for each of `subjects`. While `subjects` is undefined, it changes none. */
export function useReminders<Subject extends { startsAt: number }>(
  kind: ReminderKind,
  subjects: readonly Subject[] | undefined,
  toNotification: (reminder: Reminder<Subject>) => ScheduledNotification,
): void {
  const { push } = useServices();
  const isEnabled = useIsNotificationEnabled(`${kind}Reminders`);
  const clockOffsetMs = useClockOffset();

  useEffect(() => {
    if (isEnabled === false) {
      replaceReminders(push, kind, []);
    } else if (isEnabled && subjects !== undefined) {
      // The system delivers a notification by the phone's clock.
      const notifications = listReminders(kind, subjects, getServerNow()).map(({ subject, deliverAt }) =>
        toNotification({ subject, deliverAt: deliverAt - clockOffsetMs }),
      );
      replaceReminders(push, kind, notifications);
    }
  }, [push, kind, isEnabled, subjects, toNotification, clockOffsetMs]);
}
