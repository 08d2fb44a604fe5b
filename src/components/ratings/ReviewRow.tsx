import type { ReactNode } from 'react';

import type { Review } from '@domain/ratings/ratingContracts';

import { PendingReportNotice } from '@/components/reports/PendingReportNotice';
import { IconButton } from '@/components/ui/IconButton';
import type { ReportSubject } from '@/hooks/reports/useReportForm';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { ReviewBody } from './ReviewBody';

interface ReviewRowProps {
  review: Review;
  onReport: (subject: ReportSubject) => void;
}

export function ReviewRow({ review, onReport }: ReviewRowProps): ReactNode {
  const authorName = review.authorName ?? translate('ratings.anonymous');
  const name = translate('ratings.reviewBy', { name: authorName });
  return (
    <ReviewBody
      title={authorName}
      review={review}
      action={
        <IconButton
          icon="flag-outline"
          variant="plain"
          iconColor={colors.textInactive}
          label={translate('ratings.report', { name })}
          onPress={() => onReport({ type: 'review', id: review.reviewId, name })}
        />
      }
    >
      <PendingReportNotice subjectId={review.reviewId} />
    </ReviewBody>
  );
}
