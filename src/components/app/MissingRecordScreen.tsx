import { type ReactNode, useEffect, useState } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ContentState } from '@/hooks/content/useContent';

interface MissingRecordScreenProps {
  content: Pick<ContentState<unknown>, 'status' | 'error' | 'refresh'>;
  title: string;
  message: string;
}

/** The fallback of a detail screen whose record is not on the device. It refreshes `content` first. */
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
    return <NotFoundState title={title} message={message} />;
  }

  return <Screen>{renderState()}</Screen>;
}
