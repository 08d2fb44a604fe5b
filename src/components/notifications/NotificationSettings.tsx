import type { ReactNode } from 'react';

import { REMINDER_LEAD_HOURS } from '@domain/reminders/reminders';

import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { translate } from '@/locales/translate';
import { updateNotificationPreferences, useNotificationPreferences } from '@/stores/notificationPreferences';
import { showToastForError } from '@/stores/toast';

export function NotificationSettings(): ReactNode {
  const preferences = useNotificationPreferences();
  const { permission, requestPermission } = useNotificationPermission('reminders');

  return (
    <>
      {permission !== undefined && permission !== 'granted' && (
        <Notice
          icon="notifications-off-outline"
          tone="orange"
          title={translate('notifications.permissionTitle')}
          message={translate(`notifications.permissionMessages.${permission}`)}
          actionLabel={translate('common.permission.enable')}
          onPress={() => void requestPermission().catch(showToastForError)}
        />
      )}
      <SectionTitle title={translate('notifications.remindersTitle')} />
      <ListGroup>
        <SwitchRow
          icon="calendar-clear-outline"
          tone="purple"
          title={translate('notifications.savedEvents')}
          subtitle={translate('notifications.leadTime', { count: REMINDER_LEAD_HOURS.event })}
          isOn={preferences.eventReminders}
          onChange={(eventReminders) => updateNotificationPreferences({ eventReminders })}
        />
        <SwitchRow
          icon="paw-outline"
          tone="green"
          title={translate('notifications.acceptedWalks')}
          subtitle={translate('notifications.leadTime', { count: REMINDER_LEAD_HOURS.walk })}
          isOn={preferences.walkReminders}
          onChange={(walkReminders) => updateNotificationPreferences({ walkReminders })}
        />
      </ListGroup>
      <SectionTitle title={translate('common.tabs.friends')} />
      <ListGroup>
        <SwitchRow
          icon="people-outline"
          tone="blue"
          title={translate('notifications.friendNotices')}
          subtitle={translate('notifications.friendNoticesHint')}
          isOn={preferences.friendNotices}
          onChange={(friendNotices) => updateNotificationPreferences({ friendNotices })}
        />
      </ListGroup>
      <Notice icon="phone-portrait-outline" message={translate('notifications.localOnly')} />
    </>
  );
}
