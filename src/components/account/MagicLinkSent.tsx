import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import mailIllustration from '@assets/illustrations/state-mail.webp';
import { MAGIC_LINK_LIFETIME_MINUTES } from '@domain/accounts/magicLink';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';
import { showToast, showToastForError } from '@/stores/toast';

import { PasteLinkSheet } from './PasteLinkSheet';

interface MagicLinkSentProps {
  email: string;
  onResend: () => Promise<void>;
}

export function MagicLinkSent({ email, onResend }: MagicLinkSentProps): ReactNode {
  const [isPasting, setIsPasting] = useState(false);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(translate('signIn.link.resent')),
    onError: showToastForError,
  });
  return (
    <Screen>
      <EmptyState
        illustration={mailIllustration}
        title={translate('signIn.sentTitle')}
        message={translate('signIn.link.sentMessage', { email, minutes: MAGIC_LINK_LIFETIME_MINUTES })}
      />
      <Button
        label={translate('signIn.link.resend')}
        variant="secondary"
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <Button label={translate('signIn.link.paste')} variant="plain" onPress={() => setIsPasting(true)} />
      {isPasting && <PasteLinkSheet onClose={() => setIsPasting(false)} />}
    </Screen>
  );
}
