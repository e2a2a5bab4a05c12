import type { SpokenPhrase } from '../content/phrase';
import type { Level } from '../content/types';

export const QUESTIONS_PER_ROUND = 8;

/** In the order that mixed mode cycles through. */
export const QUESTION_TYPES = ['couplet', 'blank', 'author'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export const QUIZ_MODES = [...QUESTION_TYPES, 'mixed'] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

export type Question = {
  type: QuestionType;
  poemId: string;
  prompt: SpokenPhrase;
  options: SpokenPhrase[];
  correct: SpokenPhrase;
  /** Index in the poem of the line that `prompt` shows. */
  lineIndex: number;
};

export type QuizAnswer = {
  id: string;
  question: Question;
  chosen: SpokenPhrase;
  isCorrect: boolean;
  answeredAt: string;
};

/** The part of a round that is stored. */
export type QuizRound = {
  id: string;
  mode: QuizMode;
  level: Level;
  state: 'in_progress' | 'finished' | 'abandoned';
  startedAt: string;
  finishedAt: string | null;
  answers: QuizAnswer[];
};

export type ActiveRound = QuizRound & { questions: Question[]; questionIndex: number };

export function createRound(
  fields: Pick<ActiveRound, 'id' | 'mode' | 'level' | 'startedAt' | 'questions'>,
): ActiveRound {
  return { ...fields, state: 'in_progress', finishedAt: null, answers: [], questionIndex: 0 };
}

export function getCurrentAnswer(round: ActiveRound): QuizAnswer | undefined {
  return round.answers[round.questionIndex];
}

export function isCorrectOption(question: Question, option: SpokenPhrase): boolean {
  return option.text === question.correct.text;
}

export function countCorrectAnswers(answers: QuizAnswer[]): number {
  return answers.filter((answer) => answer.isCorrect).length;
}

/** Records the first answer to the current question. The last answer finishes the round. */
export function answerQuestion(
  round: ActiveRound,
  fields: Pick<QuizAnswer, 'id' | 'chosen' | 'answeredAt'>,
): ActiveRound {
  if (round.state !== 'in_progress' || getCurrentAnswer(round)) return round;

  const question = round.questions[round.questionIndex];
  const isCorrect = isCorrectOption(question, fields.chosen);
  const answers = [...round.answers, { ...fields, question, isCorrect }];
  if (answers.length < round.questions.length) return { ...round, answers };
  return { ...round, answers, state: 'finished', finishedAt: fields.answeredAt };
}

export function advanceQuestion(round: ActiveRound): ActiveRound {
  if (round.state !== 'in_progress' || !getCurrentAnswer(round)) return round;
  return { ...round, questionIndex: round.questionIndex + 1 };
}

export function abandonRound(round: ActiveRound): ActiveRound {
  return round.state === 'in_progress' ? { ...round, state: 'abandoned' } : round;
}
