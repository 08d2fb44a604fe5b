import { useEffect } from 'react';

import type { CityEvent } from '@domain/events/event';
import { listReminders, type Reminder } from '@domain/reminders/reminders';

import { formatTime, isMidnight } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';
import type { ScheduledNotification } from '@/services/device/pushGateway';
import { replaceReminders } from '@/services/notifications/replaceReminders';

import { useServices } from '../app/useServices';
import { useEvents } from '../events/useEvents';
import { useIsNotificationEnabled } from './useIsNotificationEnabled';

function toEventNotification({ subject: event, deliverAt }: Reminder<CityEvent>): ScheduledNotification {
  // An all-day event starts at midnight, so its reminder is delivered on the previous day.
  const bodyKey = isMidnight(event.startsAt) ? 'allDayEventReminder' : 'eventReminder';
  return {
    id: event.id,
    title: event.title,
    body: translate(`notifications.${bodyKey}`, {
      time: formatTime(event.startsAt),
      address: event.address,
    }),
    url: `/events/${event.id}`,
    deliverAt,
  };
}

/** Keeps one reminder scheduled for each saved event that is not withdrawn. */
export function useEventReminders(): void {
  const { push } = useServices();
  const isEnabled = useIsNotificationEnabled('eventReminders');
  const { records, saved } = useEvents();
  const { eventsById, status } = saved;

  useEffect(() => {
    if (isEnabled === false) {
      replaceReminders(push, 'event', []);
    } else if (isEnabled && status !== 'loading') {
      const events = records.filter(({ id, active }) => active && eventsById.has(id));
      replaceReminders(push, 'event', listReminders('event', events, Date.now()).map(toEventNotification));
    }
  }, [push, isEnabled, status, records, eventsById]);
}
