import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { colors, MAX_FONT_SCALE, typography } from '@/theme/theme';

type TextVariant = keyof typeof typography;

/** As in the system's text styles, titles scale less than body text, so that a long word fits on a line. */
const MAX_TITLE_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.4, heading: 1.6 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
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
      maxFontSizeMultiplier={MAX_TITLE_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
