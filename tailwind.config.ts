import type {Config} from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import {darkPalette, lightPalette, type Palette} from './src/theme/palettes';

/** Converts `#4F46E5` to `79 70 229`, the form that Tailwind's opacity modifiers need. */
function formatRgbChannels(hexColor: string): string {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function buildCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--color-${name}`, formatRgbChannels(color)]),
  );
}

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: Object.fromEntries(
      Object.keys(lightPalette).map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
    ),
    extend: {
      borderRadius: {badge: '8px', field: '12px', card: '16px', bar: '28px', sheet: '30px'},
      opacity: {8: '0.08', 12: '0.12'},
    },
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({
        ':root': buildCssVariables(lightPalette),
        '@media (prefers-color-scheme: dark)': {':root': buildCssVariables(darkPalette)},
      }),
    ),
  ],
} satisfies Config;
