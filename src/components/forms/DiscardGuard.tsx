import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/** While `hasUnsavedChanges`, asks before the screen is left by any means. Pass false while saving. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <DiscardSheet
      // `source` defaults to this screen, which a parent stack cannot find: it would ignore the action.
      onConfirm={() => navigation.dispatch({ source: undefined, ...blockedAction })}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
