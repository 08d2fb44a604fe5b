import { useEffect } from 'react';

import { listReminders, type Reminder } from '@domain/reminders/reminders';
import type { Walk } from '@domain/walks/walk';

import { formatTime } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';
import type { ScheduledNotification } from '@/services/device/pushGateway';
import { replaceReminders } from '@/services/notifications/replaceReminders';

import { useServices } from '../app/useServices';
import { useWalks } from '../walks/useWalks';
import { useIsNotificationEnabled } from './useIsNotificationEnabled';

function toWalkNotification({ subject: walk, deliverAt }: Reminder<Walk>): ScheduledNotification {
  return {
    id: walk.id,
    title: translate('notifications.walkReminderTitle'),
    body: translate('notifications.walkReminder', {
      time: formatTime(walk.startsAt),
      place: walk.place.name,
    }),
    url: `/walks/${walk.id}`,
    deliverAt,
  };
}

/** Keeps one reminder scheduled for each accepted walk. While the walks cannot be loaded, it changes none. */
export function useWalkReminders(): void {
  const { push } = useServices();
  const isEnabled = useIsNotificationEnabled('walkReminders');
  const walks = useWalks().data;

  useEffect(() => {
    if (isEnabled === false) {
      replaceReminders(push, 'walk', []);
    } else if (isEnabled && walks !== undefined) {
      const acceptedWalks = walks.filter(({ status }) => status === 'accepted');
      replaceReminders(
        push,
        'walk',
        listReminders('walk', acceptedWalks, Date.now()).map(toWalkNotification),
      );
    }
  }, [push, isEnabled, walks]);
}
