import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { Dog } from '@domain/dogs/dog';

import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { useMatches } from '@/hooks/matches/useMatches';
import { translate } from '@/locales/translate';
import { getRefusalReason } from '@/services/backend/backendErrors';
import { getErrorMessage } from '@/services/errorMessage';
import { spacing } from '@/theme/theme';

import { MATCH_CARD_HEIGHT, MatchCard } from './MatchCard';
import { MatchSkeleton } from './MatchSkeleton';
import { MatchState } from './MatchState';
import { NoMatchState } from './NoMatchState';
import { NoPositionState } from './NoPositionState';

/** Loaded matches stay listed without a connection, so that a request can be queued from them. */
export function MatchList({ dog }: { dog: Dog }): ReactNode {
  const query = useMatches(dog);
  const { data: matches, error, isFetching, refetch, hasNextPage, fetchNextPage } = query;
  const isOnline = useIsOnline();
  const paddingBottom = useTabBarInset();
  const pullToRefresh = usePullToRefresh(refetch);

  function renderState(): ReactNode {
    if (getRefusalReason(error) === 'noPosition') {
      return <NoPositionState onRetry={refetch} />;
    }
    if (error !== null || !isOnline) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return <NoMatchState dog={dog} isRefreshing={isFetching} onRefresh={refetch} />;
  }

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) {
      void fetchNextPage();
    }
  }

  function renderFooter(): ReactNode {
    if (query.isFetchNextPageError && !isFetching) {
      return (
        <Notice
          icon="cloud-offline-outline"
          message={translate('matches.loadMoreError')}
          actionLabel={translate('common.retry')}
          onPress={loadNextPage}
        />
      );
    }
    return hasNextPage && <Skeleton cardHeight={MATCH_CARD_HEIGHT} count={1} />;
  }

  if (matches === undefined && error === null && isOnline) {
    return <MatchSkeleton />;
  }
  if (matches === undefined || matches.length === 0) {
    return <MatchState>{renderState()}</MatchState>;
  }
  return (
    <FlashList
      {...pullToRefresh}
      data={matches}
      keyExtractor={({ dogId }) => dogId}
      renderItem={({ item }) => <MatchCard match={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: paddingBottom + spacing.md }}
      ListHeaderComponent={
        isOnline && !query.isRefetchError ? null : (
          <Notice
            icon="cloud-offline-outline"
            message={isOnline ? getErrorMessage(error) : translate('matches.offline')}
          />
        )
      }
      ListHeaderComponentStyle={{ marginBottom: spacing.md }}
      ListFooterComponent={<>{renderFooter()}</>}
      onEndReachedThreshold={2}
      onEndReached={loadNextPage}
    />
  );
}
