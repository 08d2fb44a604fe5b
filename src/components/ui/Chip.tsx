import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/services/device/haptics';
import { colors, radii, sizes, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Radio for one choice among several, checkbox for an independent one. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  leading?: ReactNode;
  color?: string;
  isDisabled?: boolean;
  /** Truncates a label that users wrote. */
  maxWidth?: DimensionValue;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  leading,
  color = colors.primary,
  isDisabled,
  maxWidth,
}: ChipProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      hitSlop={HIT_SLOP}
      style={[
        styles.chip,
        { maxWidth: maxWidth ?? '100%' },
        leading !== undefined && styles.withLeading,
        isSelected && { backgroundColor: color, borderColor: color },
        isDisabled && styles.disabled,
      ]}
      onPress={handlePress}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={isSelected ? colors.textInverse : color} />}
      <AppText
        variant="captionStrong"
        color={isSelected ? colors.textInverse : colors.text}
        numberOfLines={maxWidth === undefined ? undefined : 1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, paddingVertical: spacing.xs },
  withLeading: { paddingLeft: spacing.xs },
  disabled: { opacity: 0.4 },
});
