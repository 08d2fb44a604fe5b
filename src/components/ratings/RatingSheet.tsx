import { type ReactNode, useState } from 'react';

import type { Place } from '@domain/places/place';
import { MAX_COMMENT_LENGTH } from '@domain/ratings/rating';

import { FormTextField } from '@/components/forms/FormTextField';
import { QueuedFormSheet } from '@/components/sync/QueuedFormSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { changeRating } from '@/hooks/ratings/changeRating';
import { useOwnRating } from '@/hooks/ratings/useOwnRating';
import { useRatingForm } from '@/hooks/ratings/useRatingForm';
import { translate } from '@/locales/translate';

import { StarInput } from './StarInput';

export function RatingSheet({ place, onClose }: { place: Place; onClose: () => void }): ReactNode {
  const { rating } = useOwnRating(place.id);
  const form = useRatingForm(place, rating, onClose);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleDelete(): void {
    onClose();
    void changeRating(place, rating, null);
  }

  if (isConfirmingDeletion) {
    return (
      <ConfirmSheet
        title={translate('ratings.deleteTitle')}
        message={translate('ratings.deleteMessage')}
        confirmLabel={translate('common.delete')}
        isLoading={false}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    );
  }
  return (
    <QueuedFormSheet
      form={form}
      title={translate('ratings.formTitle')}
      subtitle={place.name}
      submitLabel={translate(rating === null ? 'ratings.publish' : 'ratings.update')}
      offlineHint={translate('ratings.offlineHint')}
      secondaryAction={
        rating !== null && (
          <Button
            label={translate('ratings.delete')}
            variant="dangerTint"
            isSmall
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      onClose={onClose}
    >
      <StarInput
        value={form.values.stars}
        error={form.submitCount > 0 ? form.errors.stars : undefined}
        onChange={(stars) => void form.setFieldValue('stars', stars)}
      />
      <FormTextField
        name="comment"
        label={translate('ratings.comment')}
        placeholder={translate('ratings.commentPlaceholder')}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
      />
    </QueuedFormSheet>
  );
}
