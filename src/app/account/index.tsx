import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AboutGroup } from '@/components/account/AboutGroup';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { ExportDataRow } from '@/components/account/ExportDataRow';
import { GuestCard } from '@/components/account/GuestCard';
import { LanguageRow } from '@/components/account/LanguageRow';
import { PendingItemsNotice } from '@/components/account/PendingItemsNotice';
import { ProfileHeader } from '@/components/account/ProfileHeader';
import { SignOutRow } from '@/components/account/SignOutRow';
import { VerificationNotice } from '@/components/account/VerificationNotice';
import { AlertSwitchRow } from '@/components/alerts/AlertSwitchRow';
import { MyDogsSection } from '@/components/dogs/MyDogsSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';

export default function AccountScreen(): ReactNode {
  const user = useUser();
  return (
    <Screen title={translate('common.account')}>
      {user === null ? <GuestCard /> : <ProfileHeader user={user} />}
      {user !== null && <MyDogsSection />}
      {user !== null && <VerificationNotice />}
      <PendingItemsNotice />
      {user?.isEditor && (
        <ListGroup>
          <ListRow
            icon="create-outline"
            tone="purple"
            title={translate('editor.title')}
            onPress={() => router.navigate('/editor')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <AlertSwitchRow title={translate('alerts.title')} />
        <ListRow
          icon="options-outline"
          title={translate('alerts.settingsLink')}
          onPress={() => router.navigate('/account/alerts')}
        />
        {user !== null && (
          <ListRow
            icon="notifications-outline"
            title={translate('notifications.title')}
            onPress={() => router.navigate('/account/notifications')}
          />
        )}
        {user !== null && (
          <ListRow
            icon="ban-outline"
            title={translate('friends.blocked.title')}
            onPress={() => router.navigate('/account/blocked')}
          />
        )}
        <LanguageRow />
      </ListGroup>
      <AboutGroup />
      {user !== null && (
        <ListGroup>
          <ExportDataRow />
          <SignOutRow />
          <DeleteAccountRow userId={user.id} />
        </ListGroup>
      )}
    </Screen>
  );
}
