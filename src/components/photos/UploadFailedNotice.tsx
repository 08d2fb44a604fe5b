import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useSinglePress } from '@/hooks/app/useSinglePress';
import { translate } from '@/locales/translate';

export function UploadFailedNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const retryOnce = useSinglePress(onRetry);
  return (
    <Notice
      icon="cloud-offline-outline"
      tone="orange"
      message={translate('dogs.photo.uploadFailed')}
      actionLabel={translate('common.retry')}
      onPress={retryOnce}
    />
  );
}
