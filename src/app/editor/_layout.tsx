import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/components/app/stackScreenOptions';
import { EditorsOnlyScreen } from '@/components/editor/EditorsOnlyScreen';
import { useUser } from '@/stores/session';

/** Only hides the screens: the rules and the functions enforce the role. */
export default function EditorLayout(): ReactNode {
  const user = useUser();
  if (!user?.isEditor) {
    return <EditorsOnlyScreen isGuest={user === null} />;
  }
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
