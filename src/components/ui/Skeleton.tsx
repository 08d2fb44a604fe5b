import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** The height of each card. Without it, each item is a row with a tile and two lines. */
  cardHeight?: number;
  count?: number;
}

export function Skeleton({ cardHeight, count = 5 }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: count }, (_item, index) =>
        cardHeight === undefined ? (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ) : (
          <View key={index} style={[styles.card, { height: cardHeight }]} />
        ),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  tile: { width: 56, height: 56, borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '75%', height: 14, borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  shortLine: { width: '45%' },
});
