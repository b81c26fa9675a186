import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './src/tokens/colors';
import { FONT_FAMILIES, FONT_SIZES } from './src/tokens/typography';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${toKebabCase(name)}`, color]),
  );
}

const colorNames = Object.keys(LIGHT_PALETTE).map(toKebabCase);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module typings.
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    // Each weight of Inter is its own font file, so `font-semibold` selects a family.
    fontWeight: {},
    extend: {
      colors: Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
      fontFamily: FONT_FAMILIES,
      fontSize: FONT_SIZES,
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': toCssVariables(LIGHT_PALETTE),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(DARK_PALETTE) },
      });
    }),
  ],
} satisfies Config;
