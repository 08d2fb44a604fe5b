import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, tones } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400' } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.textInverse,
    primaryContainer: colors.surfaceMuted,
    secondary: colors.textSecondary,
    secondaryContainer: colors.surfaceMuted,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.surfaceMuted,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.primary,
    inverseOnSurface: colors.textInverse,
    inversePrimary: colors.textInverse,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.danger,
    errorContainer: tones.red.tint,
    backdrop: colors.backdrop,
  },
};
