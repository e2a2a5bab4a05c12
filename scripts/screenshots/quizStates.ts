import { QUESTION_TYPES, type QuizMode } from '../../src/domain/round';
import { scrollToEnd, tapButton, type ScreenState, type Step } from './steps';

const ANIMATION_DELAY_MS = 1300;

function startRound(mode: QuizMode): Step {
  return (driver) => driver.startRound(mode);
}

function createResultState(scenario: string, correctCount: number): ScreenState {
  const steps: Step[] = [startRound('mixed'), (driver) => driver.finishRound(correctCount)];
  return { parameters: { scenario }, steps, delayMs: ANIMATION_DELAY_MS };
}

const answerCorrectly: Step = (driver) => driver.answerQuestion(true);
const answerIncorrectly: Step = (driver) => driver.answerQuestion(false);
const openMistakes = tapButton(({ mistakes }) => mistakes.title);
const openStickers = tapButton(({ stickers }) => stickers.title);

const questionStates = QUESTION_TYPES.flatMap((type): [string, ScreenState][] => [
  [`quiz-${type}`, { steps: [startRound(type)] }],
  [`quiz-${type}-correct`, { steps: [startRound(type), answerCorrectly] }],
  [
    `quiz-${type}-incorrect`,
    { parameters: { seed: '2' }, steps: [startRound(type), answerIncorrectly] },
  ],
]);

export const quizStates: Record<string, ScreenState> = {
  'play-menu': { steps: [tapButton(({ shore }) => shore.play)] },
  ...Object.fromEntries(questionStates),
  'quiz-speaking': {
    steps: [startRound('couplet'), tapButton(({ speech }) => speech.listen)],
    delayMs: 7000,
  },
  'quiz-no-voice': { parameters: { speech: 'missing' }, steps: [startRound('couplet')] },
  'quiz-sticker': {
    parameters: { scenario: 'progress' },
    steps: [startRound('blank'), answerCorrectly],
    delayMs: ANIMATION_DELAY_MS,
  },
  'quiz-save-error': {
    parameters: { scenario: 'write-failure' },
    steps: [startRound('couplet'), answerCorrectly],
  },

  'result-0-no-sticker': createResultState('fresh', 0),
  'result-5-one-sticker': createResultState('fresh', 5),
  'result-8-two-stickers': createResultState('progress', 8),

  'mistakes-empty': { steps: [openMistakes] },
  'mistakes-one': {
    steps: [
      startRound('couplet'),
      answerIncorrectly,
      tapButton(({ quiz }) => quiz.leave),
      tapButton(({ common }) => common.back),
      openMistakes,
    ],
  },
  'mistakes-thousands': {
    parameters: { scenario: 'large-history' },
    steps: [openMistakes, scrollToEnd],
  },
  'mistakes-save-error': {
    parameters: { scenario: 'write-failure' },
    steps: [openMistakes, tapButton(({ mistakes }) => mistakes.clear)],
  },

  'stickers-none': { steps: [openStickers] },
  'stickers-some': { parameters: { scenario: 'progress' }, steps: [openStickers] },
  'stickers-all': { parameters: { scenario: 'complete' }, steps: [openStickers] },
  'stickers-enlarged': {
    parameters: { scenario: 'complete' },
    steps: [openStickers, (driver) => driver.tapElement(driver.getVisible('sticker-image').nth(3))],
  },
};
