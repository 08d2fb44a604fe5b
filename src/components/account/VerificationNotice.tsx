import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/app/useServices';
import { useSinglePress } from '@/hooks/app/useSinglePress';
import { translate } from '@/locales/translate';
import { requestVerificationEmail } from '@/services/backend/authentication';
import { useSessionStore } from '@/stores/session';
import { showToast, showToastForError } from '@/stores/toast';

export function VerificationNotice(): ReactNode {
  const { backend } = useServices();
  const isEmailUnverified = useSessionStore((state) => state.isEmailUnverified);
  const { mutate: resend, isPending } = useMutation({
    mutationFn: () => requestVerificationEmail(backend),
    onSuccess: () => showToast(translate('signIn.link.resent')),
    onError: showToastForError,
  });
  const resendOnce = useSinglePress(resend);

  if (!isEmailUnverified) {
    return null;
  }
  return (
    <Notice
      icon="mail-unread-outline"
      tone="blue"
      title={translate('account.verification.title')}
      message={translate('account.verification.message')}
      actionLabel={translate(isPending ? 'account.verification.sending' : 'account.verification.resend')}
      onPress={isPending ? undefined : resendOnce}
    />
  );
}
