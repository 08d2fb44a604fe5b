import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/services/device/haptics';
import { colors, shadows, sizes, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const EQUALLY_SHARED_PERCENT = 84;
const SEGMENT_HEIGHT = sizes.touchTarget - 2 * spacing.xs;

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
  // Most of the width is shared equally and the rest goes to the longer labels. Labels that need more wrap.
  const minWidth = `${EQUALLY_SHARED_PERCENT / options.length}%` as const;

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
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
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
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SEGMENT_HEIGHT,
    padding: spacing.xs,
    borderRadius: SEGMENT_HEIGHT / 2,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.floating },
});
