import { collection, getPoem } from '../../content/collection';
import { createSeededRandom, selectRandomItem } from '../../domain/random';
import { chooseCharacter, createCheck, getCheckResult } from './check';

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);

function createChecks(poem) {
  return SEEDS.map((seed) => createCheck(poem, createSeededRandom(seed)));
}

/** Taps each character of `text`. Among identical characters, `random` selects the choice. */
function chooseText(initialCheck, text, random = createSeededRandom(1)) {
  let check = initialCheck;
  for (const character of text) {
    const { choices } = check.lines[check.lineIndex];
    const matchingIndexes = [...choices.keys()].filter(
      (index) => choices[index].text === character && !check.usedChoiceIndexes.includes(index),
    );
    check = chooseCharacter(check, selectRandomItem(matchingIndexes, random));
  }
  return check;
}

it.each(collection.poems)(
  'the check of $id passes whichever identical character is chosen',
  (poem) => {
    for (const [seed, check] of createChecks(poem).entries()) {
      const completedCheck = chooseText(check, poem.lines.join(''), createSeededRandom(seed));
      expect(getCheckResult(completedCheck)).toEqual({ isPassed: true, missedLineIndexes: [] });
    }
  },
);

it('accepts a homophone for the expected character', () => {
  const [check] = createChecks(getPoem('yong-e'));
  const completedCheck = chooseText(check, '鹅鹅鹅曲向向天歌白毛浮绿水红掌波清波');
  expect(getCheckResult(completedCheck)).toEqual({ isPassed: true, missedLineIndexes: [] });
});

it('adds two characters from other lines of the poem to each line', () => {
  for (const poem of collection.poems) {
    for (const { text, choices } of createChecks(poem).flatMap((check) => check.lines)) {
      const distractors = choices.filter(
        (choice) => !text.includes(choice.text) && poem.lines.join('').includes(choice.text),
      );
      expect(distractors).toHaveLength(2);
    }
  }
});

describe('in a poem of four lines', () => {
  const [check] = createChecks(getPoem('jing-ye-si'));

  it('has no result before the last character', () => {
    expect(getCheckResult(chooseText(check, '床前明月光疑是地上霜举头望明月低头思故'))).toBeNull();
  });

  it.each([
    ['前明', true],
    ['前明月', false],
  ])('after the wrong taps %s, isPassed is %s', (incorrectTaps, isPassed) => {
    const completedCheck = chooseText(
      check,
      `${incorrectTaps}床前明月光疑是地上霜举头望明月低头思故乡`,
    );
    expect(getCheckResult(completedCheck)).toEqual({ isPassed, missedLineIndexes: [0] });
  });

  it('counts a repeated tap on a rejected choice once', () => {
    expect(chooseText(check, '前前前').incorrectTapLineIndexes).toHaveLength(1);
  });
});
