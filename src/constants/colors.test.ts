import { PALETTES, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const HERO_FILLS = ['primary', 'hero-start', 'hero-end'];

/** Each text token and the fills that the UI draws it on, apart from the pairs in `TONES`. */
const FILLS_BY_TEXT = {
  foreground: ['background', 'card'],
  'muted-foreground': ['background', 'card', 'secondary', 'info'],
  'primary-foreground': [...HERO_FILLS, 'hero-highlight'],
  'hero-muted-foreground': HERO_FILLS,
  'hero-action-foreground': ['hero-action'],
  'emergency-foreground': ['emergency'],
  'danger-foreground': ['background', 'card'],
  'warning-foreground': ['card'],
  background: ['foreground'],
};

const TOKEN_PAIRS = [
  ...Object.entries(FILLS_BY_TEXT).flatMap(([text, fills]) => fills.map((fill) => [text, fill])),
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
];

/** The WCAG 2 relative luminance of a `#rrggbb` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/[\da-f]{2}/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('getContrastRatio', () => {
  it('matches the WCAG ratio of #767676 on white', () => {
    expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
  });
});

describe.each(Object.entries(PALETTES))('%s palette', (_theme, palette) => {
  it.each(TOKEN_PAIRS)('has a contrast of at least 4.5:1 for %s on %s', (text, fill) => {
    expect(getContrastRatio(palette[text], palette[fill])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
