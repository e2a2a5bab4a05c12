import { getPoem } from '../../content/collection';
import { getCharacterPhrases, getLinePhrases, getPoetPhrase } from '../../content/phrase';
import { createSolutionUtterance } from './questionSpeech';

const poem = getPoem('jing-ye-si');

it.each([
  ['couplet', getLinePhrases(poem)[1], '床前明月光，疑是地上霜。'],
  ['blank', getCharacterPhrases(poem, 0)[2], '床前明月光。'],
  ['author', getPoetPhrase(poem), '床前明月光，李白。'],
])('speaks the solution of a %s question with its whole line', (type, correct, expectedText) => {
  const [segment] = createSolutionUtterance({ type, correct, poemId: poem.id, lineIndex: 0 });
  expect(segment.text).toBe(expectedText);
});
