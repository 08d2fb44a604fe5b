import { router } from 'expo-router';
import type { ReactNode } from 'react';

import friendsIllustration from '@assets/illustrations/state-friends.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { translate } from '@/locales/translate';

export function NoFriendsState({ title }: { title: string }): ReactNode {
  return (
    <EmptyState
      illustration={friendsIllustration}
      title={title}
      message={translate('friends.network.emptyMessage')}
      action={{
        label: translate('friends.qr.scan'),
        icon: 'scan-outline',
        onPress: () => router.navigate('/friends/scan'),
      }}
    />
  );
}
