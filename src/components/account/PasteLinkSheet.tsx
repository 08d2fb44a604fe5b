import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { pastedMagicLinkSchema } from '@domain/accounts/magicLink';

import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { translate } from '@/locales/translate';

import { AccountForm } from './AccountForm';

const pastedLinkFormSchema = z.object({ link: pastedMagicLinkSchema });

export function PasteLinkSheet({ onClose }: { onClose: () => void }): ReactNode {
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
