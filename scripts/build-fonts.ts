import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/fonts';
const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];

/** Other scripts, as in a contact's name, fall back to the system font. */
const CODE_POINT_RANGES = [
  { name: 'Basic Latin to Latin Extended-A', first: 0x20, last: 0x17f },
  { name: 'Romanian letters', first: 0x218, last: 0x21b },
  { name: 'General Punctuation', first: 0x2000, last: 0x206f },
];

function resolveInterFile(relativePath: string): string {
  return require.resolve(`@expo-google-fonts/inter/${relativePath}`);
}

async function buildFonts(): Promise<void> {
  const characters = CODE_POINT_RANGES.flatMap(({ first, last }) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  ).join('');

  for (const weight of WEIGHTS) {
    const fileName = `Inter_${weight}.ttf`;
    const font = readFileSync(resolveInterFile(`${weight}/${fileName}`));
    const subset = await subsetFont(font, characters, { targetFormat: 'sfnt' });
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), subset);
  }
  copyFileSync(resolveInterFile('LICENSE_FONT'), path.join(OUTPUT_DIRECTORY, 'OFL.txt'));
}

void buildFonts();
