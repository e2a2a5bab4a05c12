import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const FONT_SUBSET_PATH = 'assets/fonts/wenkai-subset.ttf';

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const NO_BREAK_SPACE = '\u00a0';

/** Returns every character that the app can display: ASCII and those in the files of `src/`. */
export function collectDisplayedCharacters(): string[] {
  const sourceText = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.(tsx?|json)$/.test(filePath) && !filePath.includes('.test.'))
    .map((filePath) => readFileSync(path.join('src', filePath), 'utf8'))
    .join('')
    .replace(/\s/g, '');
  return [...new Set(PRINTABLE_ASCII + NO_BREAK_SPACE + sourceText)].sort();
}
