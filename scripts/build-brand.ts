import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

type BrandImage = {
  fileName: string;
  sizePx: number;
  /** Height of the pin as a fraction of `sizePx`. */
  pinScale: number;
  colors: { background: string; pin: string; letter: string };
};

const BRAND_DIRECTORY = path.join(__dirname, '../assets/brand');
const DARK = '#18181b';
const LIME = '#DBEE69';
const DARK_PIN = { background: 'transparent', pin: DARK, letter: LIME };
const LIME_PIN = { background: 'transparent', pin: LIME, letter: 'transparent' };

const IOS_ICON = { sizePx: 1024, pinScale: 0.7 };
// Launchers can mask everything outside the central 66 dp circle of the 108 dp layer.
const ADAPTIVE_ICON = { sizePx: 1024, pinScale: 0.46 };
const SPLASH = { sizePx: 512, pinScale: 1 };

const BRAND_IMAGES: BrandImage[] = [
  { fileName: 'pin.png', sizePx: 288, pinScale: 1, colors: DARK_PIN },
  { fileName: 'icon-light.png', ...IOS_ICON, colors: { ...DARK_PIN, background: LIME } },
  { fileName: 'icon-dark.png', ...IOS_ICON, colors: LIME_PIN },
  {
    fileName: 'icon-tinted.png',
    ...IOS_ICON,
    // iOS tints by luminance, and Expo flattens this variant's transparency to white.
    colors: { background: 'black', pin: 'white', letter: 'black' },
  },
  { fileName: 'adaptive-foreground.png', ...ADAPTIVE_ICON, colors: DARK_PIN },
  {
    fileName: 'adaptive-monochrome.png',
    ...ADAPTIVE_ICON,
    colors: { ...DARK_PIN, letter: 'transparent' },
  },
  { fileName: 'splash-light.png', ...SPLASH, colors: DARK_PIN },
  { fileName: 'splash-dark.png', ...SPLASH, colors: LIME_PIN },
];

function createHtml(svg: string, { pinScale, colors }: BrandImage): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${colors.background} }
      svg { height: ${pinScale * 100}vh }
      #pin { fill: ${colors.pin} }
      #letter { fill: ${colors.letter} }
    </style>
    ${svg}`;
}

async function buildBrandImages(): Promise<void> {
  const svg = readFileSync(path.join(BRAND_DIRECTORY, 'pin.svg'), 'utf8');
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  try {
    const page = await browser.newPage();
    for (const image of BRAND_IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(createHtml(svg, image));
      await page.screenshot({
        path: path.join(BRAND_DIRECTORY, image.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void buildBrandImages();
