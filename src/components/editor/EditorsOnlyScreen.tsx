import { router } from 'expo-router';
import type { ReactNode } from 'react';

import lockedIllustration from '@assets/illustrations/state-locked.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { openSignIn } from '@/hooks/account/requireAccount';
import { translate } from '@/locales/translate';

export function EditorsOnlyScreen({ isGuest }: { isGuest: boolean }): ReactNode {
  const action = isGuest
    ? { label: translate('editor.locked.signIn'), onPress: openSignIn }
    : { label: translate('common.backToMap'), onPress: () => router.dismissTo('/') };
  return (
    <Screen title={translate('editor.title')}>
      <EmptyState
        illustration={lockedIllustration}
        title={translate('editor.locked.title')}
        message={translate('editor.locked.message')}
        action={action}
      />
    </Screen>
  );
}
