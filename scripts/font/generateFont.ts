// Writes the subset of LXGW WenKai that the app displays, and the licence that must ship with it.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { collectDisplayedCharacters, FONT_SUBSET_PATH } from './fontSubset';

const PACKAGE_DIRECTORY = 'node_modules/@fontsource/lxgw-wenkai';
/** Holds every glyph of the typeface, despite its name. */
const SOURCE_FONT_PATH = `${PACKAGE_DIRECTORY}/files/lxgw-wenkai-latin-700-normal.woff2`;

function writeLicense(): void {
  // Joining the lines of each paragraph lets the text wrap to the width of a phone.
  const text = readFileSync(`${PACKAGE_DIRECTORY}/LICENSE`, 'utf8')
    .replace(/^-+$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
  writeFileSync('assets/fonts/license.json', `${JSON.stringify({ text }, null, 2)}\n`);
}

async function writeSubset(): Promise<void> {
  const characters = collectDisplayedCharacters();
  const subset = await subsetFont(readFileSync(SOURCE_FONT_PATH), characters.join(''), {
    targetFormat: 'truetype',
  });
  writeFileSync(FONT_SUBSET_PATH, subset);
  console.log(
    `${FONT_SUBSET_PATH}: ${characters.length} characters, ${Math.round(subset.length / 1000)} KB`,
  );
}

writeLicense();
void writeSubset();
