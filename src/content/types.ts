export const LOCALES = ['en', 'zh-CN'] as const;
export type Locale = (typeof LOCALES)[number];
export type LocalizedText = Record<Locale, string>;

export const LEVELS = ['basic', 'advanced', 'all'] as const;
export type Level = (typeof LEVELS)[number];

/** JSON imports widen enumerations to `string`; the content check enforces their values. */
export type Poem = {
  id: string;
  title: string;
  titlePinyin: string;
  poet: string;
  poetPinyin: string;
  dynasty: string;
  dynastyPinyin: string;
  form: string;
  level: string;
  backdropId: string;
  /** Grade and term: `1a` is grade 1, first term. */
  textbookVolume: string;
  lines: string[];
  punctuatedLines: string[];
  linePinyin: string[][];
  /** Wordings from other editions, which a quiz must not mark as incorrect. */
  variantLines: string[];
  /** Maps a polyphonic character to a homophone with one reading, for the speech engine. */
  speechSubstitutions: Partial<Record<string, string>>;
};

export type Backdrop = { id: string; name: string };

export type Sticker = {
  id: string;
  name: string;
  englishName: string;
  order: number;
  /** With `lineIndex`, the line that the sticker illustrates. */
  poemId: string;
  lineIndex: number;
};

export type Collection = { poems: Poem[]; backdrops: Backdrop[]; stickers: Sticker[] };

export type WordNote = { word: string; pinyin: string; meaning: LocalizedText };

type PoemMeaning = {
  englishTitle: string;
  scene: LocalizedText;
  lines: LocalizedText[];
  notes: WordNote[];
};

type PoetProfile = { englishName: string; introduction: LocalizedText };

export type Meanings = {
  /** Keyed by `Poem.id`. */
  poems: Record<string, PoemMeaning>;
  /** Keyed by `Poem.poet`. */
  poets: Record<string, PoetProfile>;
};
