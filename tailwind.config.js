const path = require('node:path');

const { spacing } = require('tailwindcss/defaultTheme');

const { PALETTES } = require('./src/theme/palette');
const { FONT_FAMILIES, TEXT_SIZES } = require('./src/theme/typography');

const REM = 16;

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    preflight: false,
    // Each weight is a font file of its own, so `font-bold` selects a family.
    fontWeight: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_color, token) => `var(--${token})`),
    },
    fontFamily: FONT_FAMILIES,
    // Only text is in rem: the system's text size scales text and leaves spacing unchanged.
    fontSize: mapValues(TEXT_SIZES, ({ size, lineHeight }) => [
      `${size / REM}rem`,
      `${lineHeight / REM}rem`,
    ]),
    spacing: mapValues(spacing, (length) =>
      length.endsWith('rem') ? `${parseFloat(length) * REM}px` : length,
    ),
    borderRadius: { none: '0px', sm: '8px', md: '12px', lg: '16px', xl: '28px', full: '9999px' },
  },
};
