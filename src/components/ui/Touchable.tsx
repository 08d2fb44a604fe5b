import { type ReactNode, useState } from 'react';
import {
  type AccessibilityProps,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, motion } from '@/theme/theme';

interface TouchableProps extends AccessibilityProps, Pick<PressableProps, 'hitSlop'> {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. Its role defaults to button. */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <TouchableRipple
      role="button"
      {...props}
      borderless
      disabled={isDisabled}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      style={[style, isPressed && styles.pressed]}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: motion.pressedScale }] },
});
