import type { ReactNode } from 'react';

import friendsIllustration from '@assets/illustrations/state-friends.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { openSignIn } from '@/hooks/account/requireAccount';
import { translate } from '@/locales/translate';

export function SignInPrompt(): ReactNode {
  return (
    <EmptyState
      illustration={friendsIllustration}
      title={translate('friends.signedOut.title')}
      message={translate('friends.signedOut.message')}
      action={{
        label: translate('friends.signedOut.action'),
        onPress: openSignIn,
      }}
    />
  );
}
