import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { ReviewsQuery } from '@/hooks/ratings/useReviews';
import { translate } from '@/locales/translate';

/** Follows the loaded reviews while the first or next page is loading, or has failed to. */
export function ReviewsStatus({ query }: { query: ReviewsQuery }): ReactNode {
  const isOnline = useIsOnline();
  if (query.isLoading || query.isFetchingNextPage) {
    return <Skeleton cardHeight={64} count={2} />;
  }
  if (!query.isLoadingError && !query.isFetchNextPageError) {
    return null;
  }
  return isOnline ? (
    <Notice
      icon="alert-circle-outline"
      message={translate('ratings.loadFailed')}
      actionLabel={translate('common.retry')}
      onPress={() => void (query.isLoadingError ? query.refetch() : query.fetchNextPage())}
    />
  ) : (
    <Notice icon="cloud-offline-outline" message={translate('ratings.loadOffline')} />
  );
}
