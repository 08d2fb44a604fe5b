import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import { SignInPrompt } from './SignInPrompt';

/** Stands in for a screen of the network that a guest opened by a link. */
export function SignedOutScreen(): ReactNode {
  return (
    <Screen>
      <SignInPrompt />
    </Screen>
  );
}
