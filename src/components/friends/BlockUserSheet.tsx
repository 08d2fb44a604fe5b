import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useBlockUser } from '@/hooks/friends/friendMutations';
import { translate } from '@/locales/translate';

interface BlockUserSheetProps {
  userId: string;
  name: string;
  onClose: () => void;
  /** Called instead of `onClose` once the user is blocked. */
  onBlocked?: () => void;
}

export function BlockUserSheet({
  userId,
  name,
  onClose,
  onBlocked = onClose,
}: BlockUserSheetProps): ReactNode {
  const block = useBlockUser(userId, name, onBlocked);
  return (
    <ConfirmSheet
      title={translate('friends.block.title', { name })}
      message={translate('friends.block.message')}
      confirmLabel={translate('friends.block.action')}
      isLoading={block.isPending}
      onConfirm={block.run}
      onCancel={onClose}
    />
  );
}
