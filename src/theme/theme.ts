import type { TextStyle } from 'react-native';

export const colors = {
  text: '#0B0B0B',
  textSecondary: '#5C5C5C',
  textInactive: '#737373',
  textInverse: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F4F2',
  surfaceTransparent: 'rgba(255, 255, 255, 0)',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.8)',
  border: '#EAEAEA',
  borderStrong: '#D4D4D2',
  controlInactive: '#8E8E8C',
  primary: '#0B0B0B',
  danger: '#C8281C',
  star: '#F5A623',
  backdrop: 'rgba(11, 11, 11, 0.45)',
  ripple: 'rgba(11, 11, 11, 0.06)',
  mapBackground: '#F0EEEA',
} as const;

/** Pairs of a text colour and the background that it stays readable on. */
export const tones = {
  green: { strong: '#1A7547', tint: '#E4F3E9' },
  blue: { strong: '#1668C7', tint: '#E3EFFC' },
  orange: { strong: '#A84D08', tint: '#FDEEDC' },
  purple: { strong: '#6D3FD1', tint: '#EEE8FB' },
  red: { strong: colors.danger, tint: '#FDE9E7' },
  neutral: { strong: colors.textSecondary, tint: colors.surfaceMuted },
  inverse: { strong: colors.textInverse, tint: colors.primary },
} as const;

export type Tone = keyof typeof tones;

export const zoneStyles = {
  inForce: { fillColor: 'rgba(255, 31, 61, 0.38)', strokeColor: colors.danger, strokeWidth: 1.5 },
  outOfSeason: { fillColor: 'rgba(255, 31, 61, 0.1)', strokeColor: 'rgba(200, 40, 28, 0.4)', strokeWidth: 1 },
} as const;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' } as const;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  title: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.4 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
} as const satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { tile: 14, field: 16, card: 24, sheet: 28, round: 999 } as const;

export const sizes = { button: 52, touchTarget: 44, chip: 38, tabBar: 68 } as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.04)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.1)',
} as const;

export const motion = { fastMs: 150, slowMs: 280, pressedScale: 0.98 } as const;
