import collectionJson from './collection.json';
import { getLinePhrases, type Phrase } from './phrase';
import type { Collection, Level, Poem, Sticker } from './types';

export const collection: Collection = collectionJson;

function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`collection.json has no entry with id "${id}"`);
  return item;
}

export function getPoem(poemId: string): Poem {
  return getById(collection.poems, poemId);
}

export function getSticker(stickerId: string): Sticker {
  return getById(collection.stickers, stickerId);
}

export function getStickerLine(sticker: Sticker): Phrase {
  return getLinePhrases(getPoem(sticker.poemId))[sticker.lineIndex];
}

export function getPoemsByLevel(level: Level): Poem[] {
  return collection.poems.filter((poem) => level === 'all' || poem.level === level);
}

export function hasDuplicateTitle(poem: Poem): boolean {
  return collection.poems.some((other) => other.id !== poem.id && other.title === poem.title);
}

/** Returns the title, followed by the first line when another poem has the same title. */
export function getUniqueTitle(poem: Poem): string {
  return hasDuplicateTitle(poem) ? `${poem.title}（${poem.lines[0]}）` : poem.title;
}

export function isQuatrain(poem: Poem): boolean {
  return poem.lines.length === 4;
}

export function getSchoolGrade(poem: Poem): number {
  return Number.parseInt(poem.textbookVolume, 10);
}
