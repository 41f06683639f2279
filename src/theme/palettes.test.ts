import {DARK_PALETTE, LIGHT_PALETTE, TONE_COLORS} from './palettes';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(channel => {
    const fraction = parseInt(channel, 16) / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_SURFACE_PAIRS = [
  ...Object.values(TONE_COLORS).flatMap(({text, tint}) => [
    [text, tint],
    [text, 'card'],
    [text, 'background'],
    ['text', tint],
    ['textSecondary', tint],
  ]),
  ...['primary', 'danger', 'inverse', 'viewer'].map(surface => ['onPrimary', surface]),
];

it.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('gives text a contrast of at least 4.5 in %s mode', (_, palette) => {
  const failingPairs = TEXT_AND_SURFACE_PAIRS.filter(
    ([text, surface]) => getContrastRatio(palette[text], palette[surface]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
