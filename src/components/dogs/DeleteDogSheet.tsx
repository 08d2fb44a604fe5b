import type { ReactNode } from 'react';

import type { Dog } from '@domain/dogs/dog';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { goBack } from '@/hooks/app/goBack';
import { useDogMutations } from '@/hooks/dogs/useDogMutations';
import { translate } from '@/locales/translate';
import { showToast } from '@/stores/toast';

function finishDeletion(): void {
  showToast(translate('dogs.deleted'));
  goBack();
}

export function DeleteDogSheet({ dog, onClose }: { dog: Dog; onClose: () => void }): ReactNode {
  const { deletion } = useDogMutations(dog.ownerId);
  return (
    <ConfirmSheet
      title={translate('dogs.deleteTitle', { name: dog.name })}
      message={translate('dogs.deleteMessage')}
      confirmLabel={translate('common.delete')}
      isLoading={deletion.isPending || deletion.isSuccess}
      onConfirm={() => deletion.mutate(dog.id, { onSuccess: finishDeletion })}
      onCancel={onClose}
    />
  );
}
