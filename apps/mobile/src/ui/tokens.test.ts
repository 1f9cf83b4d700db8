import { COLORS } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceMuted',
  'primaryTint',
  'safeTint',
  'moderateTint',
];
const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'safe', 'moderate', 'high'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onHigh', 'high'],
  ['primaryTint', 'text'],
];

describe.each(Object.entries(COLORS))('%s theme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s WCAG AA text contrast', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])(
    'gives control borders on %s WCAG AA contrast',
    (background) => {
      expect(getContrastRatio(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
