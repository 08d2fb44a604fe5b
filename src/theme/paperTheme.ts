import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, tones } from './theme';

// Paper's Babel plugin does not know `MD3LightTheme`, the other name of `DefaultTheme`: importing that name
// would bundle every component.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400' } }),
  colors: {
    ...DefaultTheme.colors,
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
