import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, sizes } from '@/theme/theme';

import { CONTROL_COLORS, type ControlVariant } from './controlColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** The surface variant floats over a map or a picture. */
  variant?: ControlVariant;
  iconColor?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  iconColor,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { background, foreground } = CONTROL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        variant === 'surface' && styles.floating,
        isDisabled && styles.disabled,
        { backgroundColor: background },
      ]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={iconColor ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  floating: { boxShadow: shadows.floating },
  disabled: { opacity: 0.4 },
});
