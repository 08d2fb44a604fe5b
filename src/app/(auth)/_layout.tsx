import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/components/app/stackScreenOptions';
import { useSignInNavigation } from '@/hooks/account/useSignInNavigation';

export default function SignInLayout(): ReactNode {
  useSignInNavigation();
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
