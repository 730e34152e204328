const SHARED_COLORS = {
  primary: '#dbee69',
  'primary-foreground': '#18181b',
  'hero-start': '#e6f48b',
  'hero-end': '#d0e254',
  'hero-muted-foreground': '#3c4410',
  'hero-action': '#18181b',
  'hero-action-foreground': '#ffffff',
  'hero-highlight': '#f4fac8',
  emergency: '#d11f2f',
  'emergency-foreground': '#ffffff',
  'switch-on': '#5f7a0a',
  'switch-thumb': '#ffffff',
  scrim: '#000000',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f5f6f8',
  card: '#ffffff',
  foreground: '#18181b',
  'muted-foreground': '#62626b',
  secondary: '#ebecef',
  border: '#e4e4e7',
  outline: '#8a8a94',
  success: '#e3f5e8',
  'success-foreground': '#166534',
  warning: '#fdf0d2',
  'warning-foreground': '#7c4a03',
  info: '#e4ecfd',
  'info-foreground': '#1d4ed8',
  danger: '#fde7e9',
  'danger-foreground': '#b3192a',
  accent: '#efe7fd',
  'accent-foreground': '#6d28d9',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;

const DARK_COLORS: Palette = {
  ...SHARED_COLORS,
  background: '#09090b',
  card: '#18181b',
  foreground: '#fafafa',
  'muted-foreground': '#a1a1aa',
  secondary: '#27272a',
  border: '#27272a',
  outline: '#71717a',
  success: '#10291a',
  'success-foreground': '#86efac',
  warning: '#33250a',
  'warning-foreground': '#fcd34d',
  info: '#14203d',
  'info-foreground': '#93b4fd',
  danger: '#3a1216',
  'danger-foreground': '#fda4af',
  accent: '#26173f',
  'accent-foreground': '#c4b5fd',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS } satisfies Record<
  string,
  Palette
>;

/** The fill and text pairs of icon tiles, banners and tags. */
export const TONES = {
  neutral: { fill: 'secondary', text: 'foreground' },
  success: { fill: 'success', text: 'success-foreground' },
  warning: { fill: 'warning', text: 'warning-foreground' },
  info: { fill: 'info', text: 'info-foreground' },
  danger: { fill: 'danger', text: 'danger-foreground' },
  accent: { fill: 'accent', text: 'accent-foreground' },
} as const satisfies Record<string, { fill: ColorToken; text: ColorToken }>;

export type Tone = keyof typeof TONES;
