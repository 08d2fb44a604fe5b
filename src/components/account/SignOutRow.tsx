import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { signOut } from '@/stores/sessionActions';
import { usePendingItems } from '@/stores/syncQueue';
import { showToast } from '@/stores/toast';

export function SignOutRow(): ReactNode {
  const { backend } = useServices();
  const pendingCount = usePendingItems().length;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    signOut(backend);
    showToast(translate('account.signOut.done'));
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={translate('account.signOut.label')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={translate('account.signOut.title')}
          message={
            pendingCount > 0
              ? translate('account.signOut.pendingMessage', { count: pendingCount })
              : translate('account.signOut.message')
          }
          confirmLabel={translate('account.signOut.confirm')}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
