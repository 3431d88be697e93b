import { darkColors, lightColors, TONE_COLORS } from '../colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLOR_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger', 'warning'].flatMap(
    foreground => [
      [foreground, 'background'],
      [foreground, 'card'],
    ]
  ),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['textSecondary', background],
  ]),
  ...['accent', 'danger', 'stale'].map(background => ['onAccent', background]),
  ['onGradientSecondary', 'gradientEnd'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  it('has no text colour pair with a contrast ratio below 4.5', () => {
    const failingPairs = TEXT_COLOR_PAIRS.filter(
      ([foreground, background]) =>
        calculateContrastRatio(colors[foreground], colors[background]) < 4.5
    );

    expect(failingPairs).toEqual([]);
  });
});
