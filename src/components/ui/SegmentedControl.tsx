import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/services/device/haptics';
import { colors, radii, shadows, sizes, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  function handleSelect(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => handleSelect(option.value)}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? colors.text : colors.textSecondary}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.round },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.floating },
});
