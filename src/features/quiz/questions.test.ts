import { isSolution } from '../../../test/support/isSolution';
import { collection, getPoem, getPoemsByLevel } from '../../content/collection';
import { BLANK, verbalizeBlank } from '../../content/phrase';
import { LEVELS } from '../../content/types';
import { createSeededRandom } from '../../domain/random';
import { QUIZ_MODES } from '../../domain/round';
import { createQuestions } from './questions';

const SEED_COUNT = 100;

function createRounds(mode, pool) {
  return Array.from({ length: SEED_COUNT }, (_, seed) =>
    createQuestions(mode, pool, createSeededRandom(seed)),
  );
}

function getDistractors(question) {
  return question.options.filter((option) => option !== question.correct);
}

describe.each(LEVELS)('at level %s', (level) => {
  const pool = getPoemsByLevel(level);
  const roundsByMode = Object.fromEntries(
    QUIZ_MODES.map((mode) => [mode, createRounds(mode, pool)]),
  );

  function getQuestionsOfType(type) {
    return Object.values(roundsByMode)
      .flat(2)
      .filter((question) => question.type === type);
  }

  function getOtherPoems(question) {
    return pool.filter((poem) => poem.id !== question.poemId);
  }

  describe.each(QUIZ_MODES)('a %s round', (mode) => {
    const rounds = roundsByMode[mode];

    it('uses eight different poems of the pool', () => {
      for (const questions of rounds) {
        expect(
          pool.filter((poem) => questions.some(({ poemId }) => poemId === poem.id)),
        ).toHaveLength(8);
      }
    });

    it('has the question types of its mode', () => {
      const mixedTypes = [
        'couplet',
        'blank',
        'author',
        'couplet',
        'blank',
        'author',
        'couplet',
        'blank',
      ];
      for (const questions of rounds) {
        expect(questions.map(({ type }) => type)).toEqual(
          mode === 'mixed' ? mixedTypes : Array(8).fill(mode),
        );
      }
    });

    it.each(['text', 'pinyin'])('has four options that differ in %s', (field) => {
      for (const { options } of rounds.flat())
        expect(new Set(options.map((option) => option[field])).size).toBe(4);
    });

    it('has exactly one right option per question', () => {
      for (const { prompt, options, correct } of rounds.flat()) {
        expect(
          options.filter((option) => isSolution(verbalizeBlank(prompt.text), option.text)),
        ).toEqual([correct]);
      }
    });

    it('puts the right option at each index about equally often', () => {
      const questions = rounds.flat();
      for (const index of [0, 1, 2, 3]) {
        const matches = questions.filter(({ options, correct }) => options[index] === correct);
        expect(matches.length / questions.length).toBeCloseTo(0.25, 1);
      }
    });
  });

  describe('a couplet question', () => {
    const questions = getQuestionsOfType('couplet');

    it('prompts with the first line of a couplet', () => {
      for (const { poemId, prompt } of questions)
        expect(getPoem(poemId).lines.indexOf(prompt.text) % 2).toBe(0);
    });

    it('takes its distractors from the second lines of other poems in the pool', () => {
      for (const question of questions) {
        const secondLines = getOtherPoems(question).flatMap(({ lines }) =>
          lines.filter((_, index) => index % 2 === 1),
        );
        for (const { text } of getDistractors(question)) expect(secondLines).toContain(text);
      }
    });

    it('has options of one length', () => {
      for (const { options } of questions)
        expect(new Set(options.map(({ text }) => text.length)).size).toBe(1);
    });
  });

  describe('a blank question', () => {
    const questions = getQuestionsOfType('blank');

    it('does not show its answer elsewhere in the line', () => {
      for (const { prompt, correct } of questions) expect(prompt.text).not.toContain(correct.text);
    });

    it('takes its distractors, with their readings, from other poems in the pool', () => {
      for (const question of questions) {
        const characters = getOtherPoems(question).flatMap(({ lines }) => [...lines.join('')]);
        const syllables = getOtherPoems(question).flatMap(({ linePinyin }) => linePinyin.flat());
        const readings = characters.map((character, index) => character + syllables[index]);
        for (const { text, pinyin } of getDistractors(question))
          expect(readings).toContain(text + pinyin);
      }
    });
  });

  describe('an author question', () => {
    const questions = getQuestionsOfType('author');

    it('does not name its poet in the prompt', () => {
      for (const { prompt, correct } of questions) expect(prompt.text).not.toContain(correct.text);
    });

    it('offers poets of the pool', () => {
      const poets = pool.map(({ poet }) => poet);
      for (const { text } of questions.flatMap(getDistractors)) expect(poets).toContain(text);
    });
  });
});

it('takes author distractors from the whole collection when the pool has one poet', () => {
  const pool = collection.poems.filter(({ poet }) => poet === '李白');
  for (const { options } of createRounds('author', pool).flat()) {
    expect(new Set(options.map(({ text }) => text)).size).toBe(4);
  }
});

it('offers no distractor that completes a variant line', () => {
  // 山 and 看 from the second poem would complete 举头望山月 and 床前看月光.
  const pool = [getPoem('jing-ye-si'), getPoem('ti-xi-lin-bi')];
  const offeredLines = createRounds('blank', pool)
    .flat()
    .flatMap(({ prompt, options }) => options.map(({ text }) => prompt.text.replace(BLANK, text)));
  expect(offeredLines.filter((line) => pool[0].variantLines.includes(line))).toEqual([]);
});
