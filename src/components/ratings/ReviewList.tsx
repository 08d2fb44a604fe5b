import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '@domain/places/place';

import { RatingSummary } from '@/components/places/RatingSummary';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { AppText } from '@/components/ui/AppText';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useReviews } from '@/hooks/ratings/useReviews';
import type { ReportSubject } from '@/hooks/reports/useReportForm';
import { spacing } from '@/theme/theme';

import { EmptyReviewList } from './EmptyReviewList';
import { OwnReview } from './OwnReview';
import { ReviewRow } from './ReviewRow';
import { ReviewsStatus } from './ReviewsStatus';

function ReviewSeparator(): ReactNode {
  return <Divider style={styles.separator} />;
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
        ListEmptyComponent={<EmptyReviewList place={place} query={query} />}
        ListFooterComponent={query.isLoadingError ? null : <ReviewsStatus query={query} />}
        ListFooterComponentStyle={styles.footer}
        onEndReached={handleEndReached}
      />
      {reportSubject && <ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.screen },
  separator: { marginVertical: spacing.md },
  footer: { paddingVertical: spacing.screen },
});
