import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSignInNavigation } from '@/hooks/account/useSignInNavigation';

export default function SignInLayout(): ReactNode {
  useSignInNavigation();
  return <Stack screenOptions={{ headerShown: false }} />;
}
