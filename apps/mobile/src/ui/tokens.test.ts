import { describe, expect, test } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from './tokens';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['text', 'muted', 'accent', 'danger', 'warning', 'success'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceRaised', 'accentSoft'].map((background) => [foreground, background]),
  ),
  ...['onBrand', 'onBrandMuted', 'brandAccent'].flatMap((foreground) =>
    ['brand', 'brandRaised'].map((background) => [foreground, background]),
  ),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['onAccent', 'accent'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('has 7:1 contrast for %s on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(7);
  });
});
