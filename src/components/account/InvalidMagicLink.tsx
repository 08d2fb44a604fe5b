import { router } from 'expo-router';
import type { ReactNode } from 'react';

import lockedIllustration from '@assets/illustrations/state-locked.webp';
import { MAGIC_LINK_LIFETIME_MINUTES } from '@domain/accounts/magicLink';

import { EmptyState } from '@/components/ui/EmptyState';
import { translate } from '@/locales/translate';

export function InvalidMagicLink(): ReactNode {
  return (
    <EmptyState
      illustration={lockedIllustration}
      title={translate('signIn.link.invalidTitle')}
      message={translate('signIn.link.invalidMessage', { minutes: MAGIC_LINK_LIFETIME_MINUTES })}
      action={{
        label: translate('signIn.link.requestNew'),
        onPress: () => router.dismissTo('/request-link'),
      }}
    />
  );
}
