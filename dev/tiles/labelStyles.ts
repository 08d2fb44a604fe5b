import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { BasemapLayer } from '../demoCity/basemap';

const FONT_FILES = {
  InterMedium: require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  InterSemiBold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  InterItalic: require.resolve('@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf'),
};

for (const [fontFamily, fontFile] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(fontFile, fontFamily);
}

export interface LabelStyle {
  layer: BasemapLayer;
  placement: 'center' | 'line';
  minZoom: number;
  maxZoom: number;
  fontFamily: keyof typeof FONT_FILES;
  fontSize: number;
  color: string;
  haloColor: string;
  isUppercase?: boolean;
}

const LOCALITY_STYLE = {
  placement: 'center',
  maxZoom: 16,
  fontFamily: 'InterSemiBold',
  fontSize: 10,
  color: '#7A7772',
  haloColor: '#F7F6F3',
  isUppercase: true,
} as const;

const STREET_STYLE = {
  placement: 'line',
  minZoom: 15,
  maxZoom: Infinity,
  fontFamily: 'InterMedium',
  fontSize: 10,
  color: '#75726D',
  haloColor: '#FFFFFF',
} as const;

/** In order of priority: where two labels would overlap, the later one is omitted. */
export const LABEL_STYLES: LabelStyle[] = [
  {
    layer: 'waterLabel',
    placement: 'center',
    minZoom: 11,
    maxZoom: Infinity,
    fontFamily: 'InterItalic',
    fontSize: 12,
    color: '#4A80B4',
    haloColor: '#BBDDF5',
  },
  { ...LOCALITY_STYLE, layer: 'townLabel', minZoom: 10 },
  { ...LOCALITY_STYLE, layer: 'districtLabel', minZoom: 13 },
  {
    layer: 'park',
    placement: 'center',
    minZoom: 15,
    maxZoom: Infinity,
    fontFamily: 'InterMedium',
    fontSize: 10.5,
    color: '#4C7A52',
    haloColor: '#E9F4E6',
  },
  { ...STREET_STYLE, layer: 'majorRoad' },
  { ...STREET_STYLE, layer: 'secondaryRoad' },
];

export function applyLabelFont(context: SKRSContext2D, style: LabelStyle): void {
  context.font = `${style.fontSize}px ${style.fontFamily}`;
  context.letterSpacing = style.isUppercase ? '0.8px' : '0px';
}
