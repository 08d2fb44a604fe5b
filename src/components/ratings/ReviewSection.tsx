import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import type { Place } from '@domain/places/place';

import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useReviews } from '@/hooks/ratings/useReviews';
import type { ReportSubject } from '@/hooks/reports/useReportForm';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { OwnReview } from './OwnReview';
import { ReviewRow } from './ReviewRow';
import { ReviewsStatus } from './ReviewsStatus';

const PREVIEW_REVIEW_COUNT = 3;

interface ReviewSectionProps {
  place: Place;
  onReport: (subject: ReportSubject) => void;
}

/** The user's own review and the latest others, on the place detail. */
export function ReviewSection({ place, onReport }: ReviewSectionProps): ReactNode {
  const query = useReviews(place);
  const reviews = query.data ?? [];
  const seeAllAction = {
    label: translate('common.seeAll'),
    onPress: () => router.navigate(`/reviews/${place.id}`),
  };
  return (
    <>
      <Divider />
      <SectionTitle
        isLarge
        title={translate('ratings.title')}
        action={reviews.length > PREVIEW_REVIEW_COUNT ? seeAllAction : undefined}
      />
      <OwnReview place={place} />
      {place.ratingCount === 0 && (
        <AppText color={colors.textSecondary}>{translate('ratings.empty')}</AppText>
      )}
      {reviews.slice(0, PREVIEW_REVIEW_COUNT).map((review) => (
        <ReviewRow key={review.reviewId} review={review} onReport={onReport} />
      ))}
      {query.data === undefined && <ReviewsStatus query={query} />}
    </>
  );
}
