import type { ReactNode } from 'react';

import errorIllustration from '@assets/illustrations/state-error.webp';
import offlineIllustration from '@assets/illustrations/state-offline.webp';

import { useIsOnline } from '@/hooks/app/useIsOnline';
import { translate } from '@/locales/translate';
import { getErrorMessage } from '@/services/errorMessage';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration={isOnline ? errorIllustration : offlineIllustration}
      title={translate(isOnline ? 'common.errorTitle' : 'common.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : translate('common.offlineMessage')}
      action={{ label: translate('common.retry'), icon: 'refresh-outline', onPress: () => void onRetry() }}
    />
  );
}
