import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing, type Tone, tones } from '@/theme/theme';

import { Touchable } from './Touchable';

interface CardProps {
  /** Fills the card with a tint instead of outlining it. */
  tone?: Tone;
  hasPadding?: boolean;
  /** A pressable card must hold no other control: screen readers treat it as one element. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, hasPadding = true, onPress, style, children }: CardProps): ReactNode {
  const cardStyle = [
    styles.card,
    tone ? { backgroundColor: tones[tone].tint } : styles.outlined,
    hasPadding && styles.padded,
    style,
  ];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
