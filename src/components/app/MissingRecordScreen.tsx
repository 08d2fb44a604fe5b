import { type ReactNode, useEffect, useState } from 'react';

import notFoundIllustration from '@assets/illustrations/state-not-found.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { goBack } from '@/hooks/app/goBack';
import type { ContentState } from '@/hooks/content/useContent';
import { translate } from '@/locales/translate';

interface MissingRecordScreenProps {
  content: Pick<ContentState<unknown>, 'status' | 'error' | 'refresh'>;
  title: string;
  message: string;
}

/** Stands in for a detail screen whose record is not on the device. It refreshes before saying so. */
export function MissingRecordScreen({
  content: { status, error, refresh },
  title,
  message,
}: MissingRecordScreenProps): ReactNode {
  const [isRefreshed, setIsRefreshed] = useState(false);

  useEffect(() => {
    void refresh().then(() => setIsRefreshed(true));
  }, [refresh]);

  function renderState(): ReactNode {
    if (error !== null) {
      return <ErrorState error={error} onRetry={refresh} />;
    }
    if (status === 'loading' || !isRefreshed) {
      return <Skeleton cardHeight={160} count={3} />;
    }
    return (
      <EmptyState
        illustration={notFoundIllustration}
        title={title}
        message={message}
        action={{ label: translate('common.back'), variant: 'secondary', onPress: goBack }}
      />
    );
  }

  return <Screen>{renderState()}</Screen>;
}
