import {BRAND, DARK_PALETTE, LIGHT_PALETTE} from '../theme/palette';

const TONES = ['primary', 'success', 'warning', 'danger', 'accent', 'neutral'];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colors) {
  const [darker, lighter] = colors.map(calculateLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05) < 4.5;
}

const pairUp = (textColors, grounds) =>
  textColors.flatMap(text => grounds.map(ground => [text, ground]));

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('every text colour of the %s palette reaches 4.5:1 on its grounds', (_, palette) => {
  const grounds = [palette.background, palette.surface];
  const pairs = [
    ...pairUp(
      [palette.text, palette.secondaryText],
      [...grounds, ...TONES.map(tone => palette[tone].tint)],
    ),
    ...TONES.flatMap(tone => pairUp([palette[tone].text], [...grounds, palette[tone].tint])),
  ];
  expect(pairs.filter(hasLowContrast)).toEqual([]);
});

test('white text reaches 4.5:1 on every solid and on the hero gradient', () => {
  const {solidBlue, solidDeepBlue, solidRed, solidGreen, solidInk, heroGradient} = BRAND;
  const grounds = [solidBlue, solidDeepBlue, solidRed, solidGreen, solidInk, ...heroGradient];
  expect(pairUp([BRAND.onSolid], grounds).filter(hasLowContrast)).toEqual([]);
});
