import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { deleteAccount } from '@/stores/sessionActions';
import { showToast, showToastForError } from '@/stores/toast';

export function DeleteAccountRow({ userId }: { userId: string }): ReactNode {
  const { backend } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(backend, userId),
    onSuccess: () => showToast(translate('account.deletion.done')),
    onError: showToastForError,
  });

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={translate('account.deletion.label')}
        isDestructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={translate('account.deletion.title')}
          message={translate('account.deletion.message')}
          confirmLabel={translate('account.deletion.confirm')}
          cancelLabel={deletion.isPending ? translate('common.close') : undefined}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
