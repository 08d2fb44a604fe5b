import type { ReactNode } from 'react';

import { GuestCard } from '@/components/account/GuestCard';
import { ProfileHeader } from '@/components/account/ProfileHeader';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';

export default function AccountScreen(): ReactNode {
  const user = useUser();
  return (
    <Screen title={translate('common.account')}>
      {user === null ? <GuestCard /> : <ProfileHeader user={user} />}
    </Screen>
  );
}
