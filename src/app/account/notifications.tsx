import type { ReactNode } from 'react';

import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';

export default function NotificationsScreen(): ReactNode {
  return (
    <Screen title={translate('notifications.title')}>
      <NotificationSettings />
    </Screen>
  );
}
