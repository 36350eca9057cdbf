import { describe, expect, it } from 'vitest';
import {
  ACCENT_COLORS,
  applyOpacity,
  FIXED_COLORS,
  MAP_COLORS,
  SURFACE_COLORS,
  TONES,
} from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(textColors, backgroundColors) {
  return textColors
    .flatMap((textColor) => backgroundColors.map((backgroundColor) => [textColor, backgroundColor]))
    .filter((pair) => {
      const luminances = pair.map(computeLuminance);
      const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
      return !(ratio >= MIN_CONTRAST_RATIO);
    });
}

it('draws the WCAG AA boundary between #767676 and #777777 on white', () => {
  expect(listLowContrastPairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual([
    ['#777777', '#FFFFFF'],
  ]);
});

describe.each(['light', 'dark'])('text contrast in the %s scheme', (scheme) => {
  const { background, card, track, text, textSecondary, onAccent } = SURFACE_COLORS[scheme];

  it('is at least 4.5 on surfaces and the map', () => {
    const { label, block, street, avenue, park } = MAP_COLORS[scheme];
    expect(listLowContrastPairs([text, textSecondary], [background, card, track])).toEqual([]);
    expect(listLowContrastPairs([label], [block, street, avenue, park])).toEqual([]);
  });

  it.each(Object.entries(TONES[scheme]))('is at least 4.5 with the %s tone', (_name, tone) => {
    expect(
      listLowContrastPairs([tone.text, text, textSecondary], [tone.fill, card, background]),
    ).toEqual([]);
  });

  it.each(Object.keys(ACCENT_COLORS))('is at least 4.5 with the %s accent', (accentName) => {
    const { accent, accentSoft, accentGradient, chartBar } = ACCENT_COLORS[accentName][scheme];
    expect(
      listLowContrastPairs([accent, text, textSecondary], [accentSoft, card, background]),
    ).toEqual([]);
    expect(listLowContrastPairs([onAccent], [accent, ...accentGradient])).toEqual([]);
    expect(listLowContrastPairs([text], [chartBar])).toEqual([]);
  });
});

it('keeps a contrast of 4.5 on the scanner, the sign-in artwork and the unread counter', () => {
  const { scanner, signIn, counter } = FIXED_COLORS;
  expect([
    ...listLowContrastPairs(
      [scanner.text, scanner.textSecondary],
      [scanner.background, scanner.track],
    ),
    ...listLowContrastPairs([scanner.onText], [scanner.text]),
    ...listLowContrastPairs([signIn.text, signIn.textSecondary], [signIn.ground]),
    ...listLowContrastPairs([counter.text], [counter.fill]),
  ]).toEqual([]);
});

it('appends a two-digit alpha channel', () => {
  expect([0, 0.5, 1].map((opacity) => applyOpacity('#102030', opacity))).toEqual([
    '#10203000',
    '#10203080',
    '#102030ff',
  ]);
});
