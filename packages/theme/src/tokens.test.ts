import { describe, expect, test } from 'vitest';
import { getAvatarInitial } from './avatar';
import { AVATAR_COLORS, AVATAR_TEXT_COLOR, COLOR_PALETTES } from './tokens';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TONES = ['accent', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [foreground, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Surface`]),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

describe.each(Object.entries(COLOR_PALETTES))('the %s palette', (_colorScheme, colors) => {
  test('text has a contrast ratio of 4.5 on each of its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        computeContrastRatio(colors[foreground], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test('input outlines have a contrast ratio of 3', () => {
    expect(computeContrastRatio(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
    expect(computeContrastRatio(colors.borderStrong, colors.background)).toBeGreaterThanOrEqual(3);
  });
});

test('an initial has a contrast ratio of 4.5 on every avatar color', () => {
  expect(
    AVATAR_COLORS.filter((color) => computeContrastRatio(AVATAR_TEXT_COLOR, color) < 4.5),
  ).toEqual([]);
});

test('an initial skips punctuation and never splits a code point', () => {
  expect(['émile', '“Grandma” June', '🥧', ''].map(getAvatarInitial)).toEqual(['É', 'G', '🥧', '']);
});
