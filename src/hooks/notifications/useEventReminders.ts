import { useMemo } from 'react';

import type { CityEvent } from '@domain/events/event';
import type { Reminder } from '@domain/reminders/reminders';

import { formatTime, isMidnight } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';
import type { ScheduledNotification } from '@/services/device/pushGateway';

import { useEvents } from '../events/useEvents';
import { useReminders } from './useReminders';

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
  const { records, saved } = useEvents();
  const { eventsById, status } = saved;
  const events = useMemo(
    () => records.filter(({ id, active }) => active && eventsById.has(id)),
    [records, eventsById],
  );
  useReminders('event', status === 'ready' ? events : undefined, toEventNotification);
}
