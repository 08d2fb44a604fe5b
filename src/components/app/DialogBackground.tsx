import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasOpenDialog } from '@/stores/dialogs';

/**
 * Hides its children from screen readers while a dialog is open.
 * `aria-modal` does not: Android ignores it, and iOS applies it only to siblings, which a portal lacks.
 */
export function DialogBackground({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useHasOpenDialog();
  return (
    <View
      // A view that stopped being flattened would remount the native screens.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
