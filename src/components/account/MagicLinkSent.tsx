import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import mailIllustration from '@assets/illustrations/state-mail.webp';
import { MAGIC_LINK_LIFETIME_MINUTES, pastedMagicLinkSchema } from '@domain/accounts/magicLink';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { translate } from '@/locales/translate';
import { showToast, toastError } from '@/stores/toast';

import { AccountForm } from './AccountForm';

const pastedLinkFormSchema = z.object({ link: pastedMagicLinkSchema });

function PasteLinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  function openToken(token: string): void {
    onClose();
    router.navigate({ pathname: '/magic-link', params: { token } });
  }

  return (
    <Sheet
      title={translate('signIn.link.paste')}
      subtitle={translate('signIn.link.pasteMessage')}
      onClose={onClose}
    >
      <AccountForm
        schema={pastedLinkFormSchema}
        initialValues={{ link: '' }}
        errorMessages={{ link: translate('signIn.link.pasteInvalid') }}
        submitLabel={translate('common.continue')}
        onSubmit={({ link: token }) => openToken(token)}
        renderFields={({ submit }) => (
          <FormTextField
            name="link"
            label={translate('signIn.link.pasteLabel')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        )}
      />
    </Sheet>
  );
}

interface MagicLinkSentProps {
  email: string;
  onResend: () => Promise<void>;
}

export function MagicLinkSent({ email, onResend }: MagicLinkSentProps): ReactNode {
  const [isPasting, setIsPasting] = useState(false);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(translate('signIn.link.resent')),
    onError: toastError,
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
