import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useSinglePress } from '@/hooks/app/useSinglePress';
import { sizes, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { CONTROL_COLORS, type ControlVariant } from './controlColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isSmall?: boolean;
  /** Shows a spinner and ignores presses. Set it on every submit button: when false, it ignores a double tap. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isSmall = false,
  isLoading,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { background, foreground } = CONTROL_COLORS[variant];
  const pressOnce = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading ?? false}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        isDisabled && styles.disabled,
        { backgroundColor: background },
        style,
      ]}
      onPress={isLoading === undefined ? onPress : pressOnce}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={foreground} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
      <AppText
        variant={isSmall ? 'bodyStrong' : 'headline'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
