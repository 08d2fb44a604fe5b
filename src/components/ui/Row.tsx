import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', isWrapping, style, ...props }: RowProps): ReactNode {
  return (
    <View {...props} style={[styles.row, isWrapping && styles.wrapping, { gap: spacing[gap] }, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
