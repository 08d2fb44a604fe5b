import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { colors, typography } from '@/theme/theme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
