import { SERVICE_COLORS, darkTheme, lightTheme } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, backgroundColor: string) {
  const luminances = [textColor, backgroundColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function expectLegibleText(textColor: string, backgroundColor: string) {
  expect(getContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
}

const TEXT_NAMES = ['textPrimary', 'textBody', 'textSecondary', 'accentText'];
const SURFACE_NAMES = ['background', 'surface', 'surfaceMuted', 'accentTint'];
const COLOR_PAIRS = [
  ...TEXT_NAMES.flatMap(text => SURFACE_NAMES.map(surface => [text, surface])),
  ['textPrimary', 'highlight'],
  ['onAccent', 'accent'],
  ['white', 'urgent'],
  ['white', 'surfaceStrong'],
  ['accent', 'surfaceStrong'],
];

it('computes the reference contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_themeName, { colors, tints }) => {
  it.each(COLOR_PAIRS)('has legible %s on %s', (textName, surfaceName) => {
    expectLegibleText(colors[textName], colors[surfaceName]);
  });

  it.each(Object.keys(tints))('has a legible %s tint', tintName => {
    expectLegibleText(tints[tintName].text, tints[tintName].background);
  });

  it.each(Object.keys(SERVICE_COLORS))('has a legible %s label', service => {
    expectLegibleText(tints[SERVICE_COLORS[service].tint].text, colors.surface);
  });
});

it.each(
  Object.values(SERVICE_COLORS).flatMap(({ textGradient }) => textGradient),
)('has legible white text on gradient stop %s', stopColor => {
  expectLegibleText(lightTheme.colors.white, stopColor);
});
