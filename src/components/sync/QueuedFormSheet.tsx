import { type FormikContextType, FormikProvider } from 'formik';
import { type ReactNode, useState } from 'react';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { Button } from '@/components/ui/Button';
import { FactLine } from '@/components/ui/FactLine';
import { Sheet } from '@/components/ui/Sheet';
import { requireAccount } from '@/hooks/account/requireAccount';
import { useIsOnline } from '@/hooks/app/useIsOnline';

interface QueuedFormSheetProps<Values> {
  form: FormikContextType<Values>;
  title: string;
  subtitle: string;
  submitLabel: string;
  offlineHint: string;
  /** Shown under the submit button. */
  secondaryAction?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a form whose result goes to the sync queue. It keeps its values through a sign-in. */
export function QueuedFormSheet<Values>({
  form,
  title,
  subtitle,
  submitLabel,
  offlineHint,
  secondaryAction,
  onClose,
  children,
}: QueuedFormSheetProps<Values>): ReactNode {
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    return <DiscardSheet onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      canSwipeToClose={!form.dirty}
      onClose={form.dirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <FormikProvider value={form}>{children}</FormikProvider>
      {!isOnline && <FactLine icon="cloud-offline-outline" text={offlineHint} />}
      <Button
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={() => requireAccount(() => void form.submitForm())}
      />
      {secondaryAction}
    </Sheet>
  );
}
