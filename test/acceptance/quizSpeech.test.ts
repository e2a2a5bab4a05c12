import { collection } from '../../src/content/collection';
import { createSeededRandom } from '../../src/domain/random';
import { createQuestions } from '../../src/features/quiz/questions';
import { themeColors } from '../../src/theme/colors';
import { CHARACTER_DURATION_MS } from '../fakes/createFakeSpeech';
import { advanceTime, launchFreshApp, tapButton } from '../support/app';
import { answerCorrectly, answerIncorrectly, startRound } from '../support/flows';
import { getButton } from '../support/queries';

const [question] = createQuestions('couplet', collection.poems, createSeededRandom(5));
const solutionText = `${question.prompt.spokenText}，${question.correct.spokenText}。`;

let speech;

beforeEach(async () => {
  ({ speech } = await launchFreshApp({ random: createSeededRandom(5) }));
  await startRound('Finish the couplet');
});

function finishUtterance() {
  return advanceTime(speech.activeCall.text.length * CHARACTER_DURATION_MS + 1);
}

it('reads the prompt, then each option in the order shown', async () => {
  await tapButton('Listen');
  await advanceTime(30_000);
  expect(speech.calls.map((call) => call.text)).toEqual([
    `${question.prompt.spokenText}。下一句是什么？`,
    ...question.options.map((option) => `${option.spokenText}。`),
  ]);
});

it('highlights each option while it is read', async () => {
  await tapButton('Listen');
  for (const option of question.options) {
    await finishUtterance();
    expect(getButton(option.text)).toHaveStyle({ backgroundColor: themeColors.highlightFill });
  }
});

it('reads the correct couplet after the answer of a child who listened', async () => {
  await tapButton('Listen');
  await answerIncorrectly();
  expect(speech.activeCall.text).toBe(solutionText);
});

it('reads no more options after the answer', async () => {
  await tapButton('Listen');
  await answerIncorrectly();
  await advanceTime(30_000);
  expect(speech.calls).toHaveLength(2);
});

it('stays silent after the answer of a child who did not listen', async () => {
  await answerCorrectly();
  expect(speech.calls).toEqual([]);
});

it('reads the correct couplet on request after the answer', async () => {
  await answerIncorrectly();
  await tapButton('Listen');
  expect(speech.activeCall.text).toBe(solutionText);
});

it('stops on Next', async () => {
  await answerCorrectly();
  await tapButton('Listen');
  await tapButton('Next');
  expect(speech.activeCall).toBeNull();
});
