import type { ReactNode } from 'react';

import searchIllustration from '@assets/illustrations/state-search.webp';
import type { Place } from '@domain/places/place';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { ReviewsQuery } from '@/hooks/ratings/useReviews';
import { translate } from '@/locales/translate';

import { RateButton } from './RateButton';

/** Renders nothing while the reviews are loading, or when the only one is the user's own. */
export function EmptyReviewList({ place, query }: { place: Place; query: ReviewsQuery }): ReactNode {
  if (query.isLoadingError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (place.ratingCount > 0) {
    return null;
  }
  return (
    <>
      <EmptyState
        illustration={searchIllustration}
        title={translate('places.noRatings')}
        message={translate('ratings.empty')}
      />
      <RateButton place={place} label={translate('ratings.rate')} icon="star-outline" />
    </>
  );
}
