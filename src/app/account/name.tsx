import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { userProfileSchema } from '@domain/accounts/userProfile';

import { AccountForm } from '@/components/account/AccountForm';
import { DisplayNameField } from '@/components/account/fields';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/app/goBack';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';
import { renameUser } from '@/stores/sessionActions';
import { showToast } from '@/stores/toast';
import { colors } from '@/theme/theme';

const nameFormSchema = userProfileSchema.pick({ displayName: true });

export default function DisplayNameScreen(): ReactNode {
  const { backend } = useServices();
  const user = useUser();

  async function saveName(userId: string, displayName: string): Promise<void> {
    await renameUser(backend, userId, displayName);
    showToast(translate('account.name.saved'));
    goBack();
  }

  if (user === null) {
    return <Redirect href="/account" />;
  }
  return (
    <Screen title={translate('account.name.title')}>
      <AppText color={colors.textSecondary}>{translate('signIn.nameVisibility')}</AppText>
      <AccountForm
        schema={nameFormSchema}
        initialValues={{ displayName: user.displayName }}
        submitLabel={translate('common.save')}
        hasDiscardGuard
        onSubmit={({ displayName }) => saveName(user.id, displayName)}
        renderFields={({ submit }) => (
          <DisplayNameField autoFocus returnKeyType="done" onSubmitEditing={submit} />
        )}
      />
    </Screen>
  );
}
