import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { CityEvent } from '@domain/events/event';
import { listReminders, REMINDER_LEAD_HOURS } from '@domain/reminders/reminders';

import { Notice } from '@/components/ui/Notice';
import { useIsNotificationEnabled } from '@/hooks/notifications/useIsNotificationEnabled';
import { translate } from '@/locales/translate';

/** Says whether a saved event will be announced, while there is still time for a reminder. */
export function ReminderNotice({ event, now }: { event: CityEvent; now: number }): ReactNode {
  const isEnabled = useIsNotificationEnabled('eventReminders');

  if (isEnabled === undefined || !event.active || listReminders('event', [event], now).length === 0) {
    return null;
  }
  return (
    <Notice
      icon={isEnabled ? 'notifications-outline' : 'notifications-off-outline'}
      tone={isEnabled ? 'green' : 'neutral'}
      message={translate(isEnabled ? 'notifications.reminderOn' : 'notifications.reminderOff', {
        hours: REMINDER_LEAD_HOURS.event,
      })}
      onPress={() => router.navigate('/account/notifications')}
    />
  );
}
