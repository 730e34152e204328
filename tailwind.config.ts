import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { PALETTES } from './src/constants/colors';

const REM_PX = 16;

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]),
);

// Spacing is in px and type in rem, so that enlarged text leaves spacing unchanged.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([step, length]) => [
    step,
    length.endsWith('rem') ? `${parseFloat(length) * REM_PX}px` : length,
  ]),
);

function createFontSize(sizePx: number, lineHeightPx: number): [string, string] {
  return [`${sizePx / REM_PX}rem`, `${lineHeightPx / REM_PX}rem`];
}

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing,
    borderRadius: {
      sm: '8px',
      tile: '12px',
      control: '16px',
      card: '20px',
      hero: '24px',
      full: '9999px',
    },
    fontSize: {
      numeral: createFontSize(72, 80),
      display: createFontSize(36, 42),
      headline: createFontSize(28, 33),
      title: createFontSize(20, 25),
      header: createFontSize(18, 23),
      button: createFontSize(17, 22),
      body: createFontSize(16, 22),
      small: createFontSize(14, 20),
      caption: createFontSize(12, 16),
      // A line height misaligns the text of a single-line iOS TextInput.
      input: `${17 / REM_PX}rem`,
    },
    extend: {
      // On a phone, each weight is a font family of its own.
      fontFamily: {
        inter: 'Inter_400Regular',
        'inter-semibold': 'Inter_600SemiBold',
        'inter-bold': 'Inter_700Bold',
      },
    },
  },
} satisfies Config;
