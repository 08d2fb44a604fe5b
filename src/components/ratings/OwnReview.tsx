import type { ReactNode } from 'react';

import type { Place } from '@domain/places/place';

import { PendingSyncTag } from '@/components/sync/PendingSyncTag';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useOwnRating } from '@/hooks/ratings/useOwnRating';
import { translate } from '@/locales/translate';

import { RateButton } from './RateButton';
import { ReviewBody } from './ReviewBody';

export function OwnReview({ place }: { place: Place }): ReactNode {
  const { rating, isPending } = useOwnRating(place.id);
  if (rating === null && !isPending) {
    return null;
  }
  return (
    <Card>
      {rating === null ? (
        <AppText variant="bodyStrong">{translate('ratings.pendingDeletion')}</AppText>
      ) : (
        <ReviewBody
          title={translate('ratings.own')}
          review={rating}
          action={<RateButton place={place} label={translate('common.edit')} variant="secondary" isSmall />}
        />
      )}
      {rating?.isHidden && (
        <Notice
          icon="eye-off-outline"
          tone="orange"
          title={translate('ratings.hiddenTitle')}
          message={translate('ratings.hiddenMessage')}
        />
      )}
      {isPending && <PendingSyncTag />}
    </Card>
  );
}
