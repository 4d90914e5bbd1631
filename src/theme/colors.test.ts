import {
  darkColors,
  darkVisionColors,
  GOLD_GRADIENT,
  lightColors,
  lightVisionColors,
} from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TONES = ['text', 'secondary', 'muted', 'accent', 'danger', 'success', 'event', 'diary'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastColors(colors, otherColor) {
  return colors.filter((color) => {
    const luminances = [getLuminance(color), getLuminance(otherColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST_RATIO;
  });
}

describe.each([
  ['dark', darkColors, darkVisionColors],
  ['light', lightColors, lightVisionColors],
])('the %s palette', (_scheme, colors, visionColors) => {
  const textColors = [...TEXT_TONES.map((tone) => colors[tone]), ...Object.values(visionColors)];

  test.each(['page', 'card', 'raised', 'field'])('has enough text contrast on %s', (surface) => {
    expect(listLowContrastColors(textColors, colors[surface])).toEqual([]);
  });

  test('has enough contrast on solid fills', () => {
    expect(listLowContrastColors(textColors, colors.onFill)).toEqual([]);
  });

  test('has enough contrast on the gold gradient', () => {
    expect(listLowContrastColors(GOLD_GRADIENT, colors.onGold)).toEqual([]);
  });
});
