import { readFileSync } from 'node:fs';

import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

const ICON_SET_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const CANVAS_SIZE = 44;
const GLYPH_SIZE = 19;
const WHITE = '#FFFFFF';

interface Pin {
  name: string;
  diameter: number;
  ring: { color: string; width: number };
  fillColor: string;
  glyph?: { iconSet: string; iconName: string };
}

function definePlacePin(name: string, fillColor: string, iconSet: string, iconName: string): Pin {
  const ring = { color: WHITE, width: 2 };
  return { name, diameter: 36, ring, fillColor, glyph: { iconSet, iconName } };
}

const PINS: Pin[] = [
  definePlacePin('park', '#1A7547', 'MaterialCommunityIcons', 'pine-tree-variant-outline'),
  definePlacePin('offleash', '#1A7547', 'Ionicons', 'paw-outline'),
  definePlacePin('beach', '#1668C7', 'MaterialCommunityIcons', 'waves'),
  definePlacePin('restaurant', '#A84D08', 'Ionicons', 'restaurant-outline'),
  definePlacePin('bar', '#6D3FD1', 'Ionicons', 'wine-outline'),
  definePlacePin('address', '#0B0B0B', 'Ionicons', 'location-outline'),
  { name: 'vertex', diameter: 22, ring: { color: '#C8281C', width: 3.5 }, fillColor: WHITE },
];

function drawDisc(context: SKRSContext2D, radius: number, color: string): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawGlyph(context: SKRSContext2D, iconSet: string, iconName: string): void {
  const glyphMapJson = readFileSync(`${ICON_SET_DIRECTORY}/glyphmaps/${iconSet}.json`, 'utf8');
  const codePoint = (JSON.parse(glyphMapJson) as Record<string, number>)[iconName];
  if (codePoint === undefined) throw new Error(`Icon set ${iconSet} has no glyph "${iconName}"`);
  const character = String.fromCodePoint(codePoint);
  GlobalFonts.registerFromPath(`${ICON_SET_DIRECTORY}/Fonts/${iconSet}.ttf`, iconSet);
  context.font = `${GLYPH_SIZE}px ${iconSet}`;
  context.fillStyle = WHITE;
  context.textAlign = 'center';
  const metrics = context.measureText(character);
  const baselineY = (metrics.actualBoundingBoxAscent - metrics.actualBoundingBoxDescent) / 2;
  context.fillText(character, 0, baselineY);
}

function drawPin({ diameter, ring, fillColor, glyph }: Pin, pixelRatio: number): Buffer {
  const canvas = createCanvas(CANVAS_SIZE * pixelRatio, CANVAS_SIZE * pixelRatio);
  const context = canvas.getContext('2d');
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(pixelRatio, pixelRatio);

  // Canvas shadows are in pixels: they ignore the context's scale.
  context.shadowColor = 'rgba(0, 0, 0, 0.28)';
  context.shadowBlur = 3 * pixelRatio;
  context.shadowOffsetY = pixelRatio;
  drawDisc(context, diameter / 2, ring.color);
  context.shadowColor = 'transparent';

  drawDisc(context, diameter / 2 - ring.width, fillColor);
  if (glyph) drawGlyph(context, glyph.iconSet, glyph.iconName);
  return canvas.toBuffer('image/png');
}

/** Draws the map markers as PNGs, with the glyphs of the app's icon fonts. */
export function drawPins(pixelRatio: number): { name: string; png: Buffer }[] {
  return PINS.map((pin) => ({ name: pin.name, png: drawPin(pin, pixelRatio) }));
}
