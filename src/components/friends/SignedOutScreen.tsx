import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import { SignInPrompt } from './SignInPrompt';

/** The fallback of a screen of the network that a guest opened by a link. */
export function SignedOutScreen(): ReactNode {
  return (
    <Screen>
      <SignInPrompt />
    </Screen>
  );
}
