import { SPOT_TYPES } from '@gingham/contract';

import { PALETTES } from '@/theme/palette';

const PAGE_BACKGROUNDS = ['background', 'surface', 'card'];
const TINTED_TOKENS = ['primary', 'warning', 'neutral', ...SPOT_TYPES];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  foreground: [...PAGE_BACKGROUNDS, 'primary-tint'],
  muted: PAGE_BACKGROUNDS,
  primary: PAGE_BACKGROUNDS,
  danger: PAGE_BACKGROUNDS,
  'on-primary': ['primary', 'danger', ...SPOT_TYPES],
  'on-inverse': ['inverse'],
};

const TOKEN_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  ),
  ...TINTED_TOKENS.map((token) => [token, `${token}-tint`]),
];

/** WCAG 2's relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the formula gives the known ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(Object.entries(PALETTES))(
  'text in the %s theme has a contrast of 4.5',
  (_name, palette) => {
    const failingPairs = TOKEN_PAIRS.filter(
      ([text, background]) => getContrastRatio(palette[text], palette[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  },
);
