import { getPoem } from '../../src/content/collection';
import type { Level } from '../../src/content/types';
import type { Strings } from '../../src/locales/strings';
import { scrollToEnd, tapButton, tapRadio, type ScreenState, type Step } from './steps';

const SHORTEST_POEM_ID = 'yong-e';
const LONGEST_POEM_ID = 'wen-guan-jun-shou-he-nan-he-bei';
const LONGEST_TITLE_POEM_ID = 'huang-he-lou-song-meng-hao-ran-zhi-guang-ling';

function selectLevel(level: Level): Step[] {
  return [
    (driver) => driver.openSettings(),
    tapRadio(({ levels }) => levels[level]),
    tapButton(({ common }) => common.back),
  ];
}

function openReader(poemId: string): Step[] {
  return [(driver) => driver.openPoem(poemId), (driver) => driver.skipFadeIn()];
}

function openMeaning(poemId: string): Step[] {
  return [...openReader(poemId), tapButton(({ reader }) => reader.meaning)];
}

function openReciteStep(poemId: string, step: keyof Strings['recite']['steps']): Step[] {
  return [
    ...openReader(poemId),
    tapButton(({ reader }) => reader.recite),
    tapRadio(({ recite }) => recite.steps[step]),
  ];
}

const tapIncorrectCharacter: Step = (driver) =>
  driver.tapElement(
    driver
      .getVisible('character-choice')
      .filter({ hasNotText: /[鹅曲]/ })
      .and(driver.page.getByRole('button', { disabled: false })),
  );

const [firstLine, ...otherLines] = getPoem(SHORTEST_POEM_ID).lines;
const rebuildFirstLine: Step = (driver) => driver.tapCharacters(firstLine);
const rebuildOtherLines: Step = (driver) => driver.tapCharacters(otherLines.join(''));
const openCheck = openReciteStep(SHORTEST_POEM_ID, 'check');

export const poemStates: Record<string, ScreenState> = {
  'shore-fresh': {},
  'shore-review-due': { parameters: { scenario: 'progress' } },
  'shore-seals': { parameters: { scenario: 'complete' } },
  'shore-scrolled': { steps: [(driver) => driver.scrollBy(160)] },
  'shore-longest-title': { steps: [(driver) => driver.scrollToTile(LONGEST_TITLE_POEM_ID)] },
  'shore-last-row': { steps: [(driver) => driver.scrollToTile(LONGEST_POEM_ID), scrollToEnd] },
  'shore-basic': { steps: selectLevel('basic') },
  'shore-advanced': { steps: selectLevel('advanced') },

  'reader-fading': { steps: [(driver) => driver.openPoem('jing-ye-si')], delayMs: 900 },
  'reader-first': { steps: openReader(SHORTEST_POEM_ID) },
  'reader-seal': { parameters: { scenario: 'complete' }, steps: openReader('chun-xiao') },
  'reader-speaking': {
    steps: [...openReader('wang-tian-men-shan'), tapButton(({ speech }) => speech.listen)],
    delayMs: 5500,
  },
  'reader-no-voice': { parameters: { speech: 'missing' }, steps: openReader('jiang-xue') },
  'reader-longest-title': { steps: openReader(LONGEST_TITLE_POEM_ID) },
  'reader-last': { steps: openReader(LONGEST_POEM_ID) },
  'reader-last-scrolled': { steps: [...openReader(LONGEST_POEM_ID), scrollToEnd] },

  'meaning-shortest': { steps: openMeaning(SHORTEST_POEM_ID) },
  'meaning-longest': { steps: openMeaning(LONGEST_POEM_ID) },
  'meaning-notes': { steps: [...openMeaning(LONGEST_POEM_ID), scrollToEnd] },
  'meaning-no-voice': { parameters: { speech: 'missing' }, steps: openMeaning('cun-ju') },

  'recite-repeat': { steps: openReciteStep(SHORTEST_POEM_ID, 'repeat') },
  'recite-no-voice': {
    parameters: { speech: 'missing' },
    steps: openReciteStep(SHORTEST_POEM_ID, 'repeat'),
  },
  'recite-half': { steps: openReciteStep('chi-shang', 'half') },
  'recite-initials-longest': { steps: openReciteStep(LONGEST_POEM_ID, 'initials') },
  'recite-hint': {
    steps: [
      ...openReciteStep('jing-ye-si', 'initials'),
      tapButton(({ recite }) => recite.hiddenCharacter),
    ],
  },
  'recite-check': { steps: [...openCheck, rebuildFirstLine, tapIncorrectCharacter] },
  'recite-check-longest': {
    steps: [...openReciteStep(LONGEST_POEM_ID, 'check'), (driver) => driver.tapCharacters('剑外')],
  },
  'recite-passed': { steps: [...openCheck, rebuildFirstLine, rebuildOtherLines], delayMs: 900 },
  'recite-try-again': {
    steps: [
      ...openCheck,
      tapIncorrectCharacter,
      rebuildFirstLine,
      tapIncorrectCharacter,
      tapIncorrectCharacter,
      rebuildOtherLines,
    ],
  },
};
