import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { translate } from '@/locales/translate';

export function DiscardSheet(props: { onConfirm: () => void; onCancel: () => void }): ReactNode {
  return (
    <ConfirmSheet
      {...props}
      title={translate('common.discard.title')}
      message={translate('common.discard.message')}
      confirmLabel={translate('common.discard.confirm')}
      cancelLabel={translate('common.discard.cancel')}
    />
  );
}
