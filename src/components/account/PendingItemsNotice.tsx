import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { translate } from '@/locales/translate';
import { usePendingItems } from '@/stores/syncQueue';

export function PendingItemsNotice(): ReactNode {
  const count = usePendingItems().length;
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      icon="cloud-upload-outline"
      tone="orange"
      title={translate('account.pending.title', { count })}
      message={translate('account.pending.message')}
      onPress={() => router.navigate('/account/pending')}
    />
  );
}
