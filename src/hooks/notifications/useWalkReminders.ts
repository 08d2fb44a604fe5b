import { useMemo } from 'react';

import type { Reminder } from '@domain/reminders/reminders';
import type { Walk } from '@domain/walks/walk';

import { formatTime } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';
import type { ScheduledNotification } from '@/services/device/pushGateway';

import { useWalks } from '../walks/useWalks';
import { useReminders } from './useReminders';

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
  const walks = useWalks().data;
  const acceptedWalks = useMemo(() => walks?.filter(({ status }) => status === 'accepted'), [walks]);
  useReminders('walk', acceptedWalks, toWalkNotification);
}
