import { create as parseFont } from 'fontkit';
import { existsSync, readFileSync } from 'node:fs';
import { collection } from '../../src/content/collection';
import { meanings } from '../../src/content/meanings';
import { collectDisplayedCharacters, FONT_SUBSET_PATH } from '../font/fontSubset';
import type { Content } from './findContentErrors';

function listBundledImagePaths(): string[] {
  return ['src/assets/backdrops.ts', 'src/assets/stickers.ts']
    .flatMap((modulePath) => readFileSync(modulePath, 'utf8').match(/\w+\/[\w-]+\.webp/g) ?? [])
    .filter((imagePath) => existsSync(`assets/${imagePath}`));
}

function readFontCharacters(): Set<string> {
  const font = parseFont(readFileSync(FONT_SUBSET_PATH));
  if ('fonts' in font)
    throw new Error(`${FONT_SUBSET_PATH} is a font collection; expected one font`);
  return new Set(String.fromCodePoint(...font.characterSet));
}

export function loadContent(): Content {
  return {
    collection,
    meanings,
    bundledImagePaths: listBundledImagePaths(),
    displayedCharacters: collectDisplayedCharacters(),
    fontCharacters: readFontCharacters(),
  };
}
