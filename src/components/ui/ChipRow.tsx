import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/theme';

/** Scrolls horizontally from edge to edge, so its parent must have no horizontal padding. */
export function ChipRow({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
