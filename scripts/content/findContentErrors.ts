import type { Collection, Meanings, Poem } from '../../src/content/types';
import { findMeaningErrors } from './findMeaningErrors';
import { findPoemErrors } from './findPoemErrors';

const EXPECTED_COUNTS = { poems: 45, backdrops: 13, stickers: 12 };

export type Content = {
  collection: Collection;
  meanings: Meanings;
  /** The images that exist and that `src/assets` imports, relative to `assets/`. */
  bundledImagePaths: string[];
  displayedCharacters: string[];
  fontCharacters: Set<string>;
};

function* findCountErrors(collection: Collection): Generator<string> {
  for (const field of ['poems', 'backdrops', 'stickers'] as const) {
    const ids = collection[field].map(({ id }) => id);
    if (ids.length !== EXPECTED_COUNTS[field])
      yield `${field} has ${ids.length} entries; expected ${EXPECTED_COUNTS[field]}`;
    for (const [index, id] of ids.entries()) {
      if (ids.indexOf(id) !== index) yield `${field} repeats the id "${id}"`;
    }
  }
}

/** A couplet question needs three distractors of the answer's length within the poem's level. */
function* findCoupletErrors(poem: Poem, poems: Poem[]): Generator<string> {
  const candidates = poems
    .filter((other) => other !== poem && other.level === poem.level)
    .flatMap(getSecondLines);
  for (const line of getSecondLines(poem)) {
    const candidateCount = candidates.filter(({ length }) => length === line.length).length;
    if (candidateCount < 3) {
      yield `line "${line}" has ${candidateCount} possible distractors in its level; expected at least 3`;
    }
  }
}

function getSecondLines(poem: Poem): string[] {
  return poem.lines.filter((_, lineIndex) => lineIndex % 2 === 1);
}

function* findStickerErrors({ poems, stickers }: Collection): Generator<string> {
  for (const [index, { id, order, poemId, lineIndex }] of stickers.entries()) {
    if (order !== index + 1) yield `sticker ${id}: order is ${order}; expected ${index + 1}`;
    if (!poems.find((poem) => poem.id === poemId)?.lines[lineIndex]) {
      yield `sticker ${id}: poemId "${poemId}" has no line at lineIndex ${lineIndex}`;
    }
  }
}

function* findAssetErrors({
  collection,
  bundledImagePaths,
  displayedCharacters,
  fontCharacters,
}: Content): Generator<string> {
  const imagePaths = [
    ...collection.backdrops.map(({ id }) => `backdrops/${id}.webp`),
    ...collection.stickers.flatMap(({ id }) => [
      `stickers/${id}.webp`,
      `stickers/${id}-silhouette.webp`,
    ]),
  ];
  for (const imagePath of imagePaths) {
    if (!bundledImagePaths.includes(imagePath))
      yield `assets/${imagePath} is missing or is not imported in src/assets`;
  }

  const missingCharacters = displayedCharacters.filter(
    (character) => !fontCharacters.has(character),
  );
  if (missingCharacters.length > 0) {
    yield `the font subset lacks "${missingCharacters.join('')}"; run npm run generate:font`;
  }
}

export function* findContentErrors(content: Content): Generator<string> {
  const { collection, meanings } = content;
  yield* findCountErrors(collection);

  for (const poem of collection.poems) {
    const errors = [
      ...findPoemErrors(poem),
      ...findCoupletErrors(poem, collection.poems),
      ...findMeaningErrors(poem, meanings),
    ];
    if (!collection.backdrops.some(({ id }) => id === poem.backdropId)) {
      errors.push(`backdropId "${poem.backdropId}" is not in backdrops`);
    }
    yield* errors.map((error) => `poem ${poem.id} (${poem.title}): ${error}`);
  }

  yield* findStickerErrors(collection);
  yield* findAssetErrors(content);
}
