import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import emptyIllustration from '@assets/illustrations/state-search.webp';
import type { Place } from '@domain/places/place';

import { RatingSummary } from '@/components/places/RatingSummary';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useReviews } from '@/hooks/ratings/useReviews';
import type { ReportSubject } from '@/hooks/reports/useReportForm';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

import { OwnReview } from './OwnReview';
import { RateButton } from './RateButton';
import { ReviewRow } from './ReviewRow';
import { ReviewsStatus } from './ReviewsStatus';

function ReviewSeparator(): ReactNode {
  return <Divider style={styles.separator} />;
}

function NoReviewsState({ place }: { place: Place }): ReactNode {
  return (
    <>
      <EmptyState
        illustration={emptyIllustration}
        title={translate('places.noRatings')}
        message={translate('ratings.empty')}
      />
      <RateButton place={place} label={translate('ratings.rate')} icon="star-outline" />
    </>
  );
}

export function ReviewList({ place }: { place: Place }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const query = useReviews(place);
  const pullToRefreshProps = usePullToRefresh(query.refetch);
  const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <>
      <FlashList
        {...pullToRefreshProps}
        data={query.data}
        keyExtractor={({ reviewId }) => reviewId}
        renderItem={({ item }) => <ReviewRow review={item} onReport={setReportSubject} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: bottom }}
        ItemSeparatorComponent={ReviewSeparator}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              {place.name}
            </AppText>
            <RatingSummary place={place} variant="body" />
            <OwnReview place={place} />
          </View>
        }
        ListEmptyComponent={place.ratingCount === 0 ? <NoReviewsState place={place} /> : null}
        ListFooterComponent={<ReviewsStatus query={query} />}
        ListFooterComponentStyle={styles.footer}
        onEndReached={handleEndReached}
      />
      {reportSubject && <ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.screen },
  separator: { marginVertical: spacing.md },
  footer: { paddingVertical: spacing.screen },
});
