import { colors, tones } from '@/theme/theme';

export const CONTROL_COLORS = {
  primary: { background: colors.primary, foreground: colors.textInverse },
  secondary: { background: colors.surfaceMuted, foreground: colors.text },
  surface: { background: colors.surface, foreground: colors.text },
  danger: { background: colors.danger, foreground: colors.textInverse },
  dangerTint: { background: tones.red.tint, foreground: colors.danger },
  plain: { background: colors.surfaceTransparent, foreground: colors.text },
} as const;

export type ControlVariant = keyof typeof CONTROL_COLORS;
