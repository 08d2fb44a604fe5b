import { colors, tones } from './theme';

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(tones))('gives the %s tone a contrast of 4.5', (_name, { strong, tint }) => {
  expect(getContrastRatio(strong, tint)).toBeGreaterThanOrEqual(4.5);
});

it.each([
  ['textSecondary', 'surfaceMuted', 4.5],
  ['textInactive', 'surface', 4.5],
  ['danger', 'surfaceMuted', 4.5],
  ['textInverse', 'danger', 4.5],
  ['controlInactive', 'surface', 3],
])('gives %s on %s a contrast of %d', (foreground, background, minimumRatio) => {
  expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(minimumRatio);
});
