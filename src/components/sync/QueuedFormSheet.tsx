import { type FormikContextType, FormikProvider } from 'formik';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { requireAccount } from '@/hooks/account/requireAccount';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { colors } from '@/theme/theme';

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

  async function handleSubmit(): Promise<void> {
    const hasErrors = Object.keys(await form.validateForm()).length > 0;
    if (hasErrors) {
      // Submitting invalid values only shows their errors, which needs no account.
      await form.submitForm();
    } else {
      requireAccount(() => void form.submitForm());
    }
  }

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
      {!isOnline && (
        <Row>
          <Icon name="cloud-offline-outline" size={16} color={colors.textSecondary} />
          <AppText variant="caption" color={colors.textSecondary} style={styles.hint}>
            {offlineHint}
          </AppText>
        </Row>
      )}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={() => void handleSubmit()} />
      {secondaryAction}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
});
