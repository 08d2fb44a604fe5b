import type { ReactNode } from 'react';

import { translate } from '@/locales/translate';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} subtitle={message} onClose={onCancel}>
      <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
