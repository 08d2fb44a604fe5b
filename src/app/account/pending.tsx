import type { ReactNode } from 'react';

import doneIllustration from '@assets/illustrations/state-done.webp';

import { PendingItemCard } from '@/components/sync/PendingItemCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/app/goBack';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { translate } from '@/locales/translate';
import { usePendingItems } from '@/stores/syncQueue';

export default function PendingItemsScreen(): ReactNode {
  const items = usePendingItems();
  const isOnline = useIsOnline();
  return (
    <Screen title={translate('sync.title')}>
      {items.length === 0 ? (
        <EmptyState
          illustration={doneIllustration}
          title={translate('sync.emptyTitle')}
          message={translate('sync.emptyMessage')}
          action={{ label: translate('sync.done'), onPress: goBack }}
        />
      ) : (
        <Notice
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
          message={translate(isOnline ? 'sync.onlineNotice' : 'sync.offlineNotice')}
        />
      )}
      {items.map((item) => (
        <PendingItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}
