import { brandColors, darkColors, lightColors } from './colors';

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findWeakPairs(pairs) {
  return pairs.filter((pair) => {
    const luminances = pair.map((hex) => calculateLuminance(hex) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
}

function buildPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])(
  'every text colour of the %s theme has a contrast of 4.5 on its backgrounds',
  (_name, colors) => {
    const tones = Object.values(colors.tones);
    const pages = [colors.background, colors.surface];

    const pairs = [
      ...buildPairs(
        [colors.text, colors.secondaryText],
        [...pages, colors.track, ...tones.map(({ tint }) => tint)],
      ),
      ...tones.flatMap(({ foreground, tint }) => buildPairs([foreground], [...pages, tint])),
      ...buildPairs([colors.onPrimary], [colors.primary, colors.danger]),
      [colors.text, colors.highlight],
      [colors.primary, colors.selectedSegment],
    ];

    expect(findWeakPairs(pairs)).toEqual([]);
  },
);

test('text on the gradient has a contrast of 4.5 at every stop', () => {
  const pairs = buildPairs([brandColors.text, brandColors.secondaryText], brandColors.gradient);

  expect(findWeakPairs(pairs)).toEqual([]);
});
