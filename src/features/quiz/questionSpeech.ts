import { getPoem } from '../../content/collection';
import { getLinePhrases } from '../../content/phrase';
import type { Question } from '../../domain/round';
import { zhCN } from '../../locales/zh-CN';
import { createOptionUtterance, type Utterance } from '../../services/speech/utterance';

/** The prompt and the instruction, then each option in the order shown. */
export function createQuestionUtterances({ type, prompt, options }: Question): Utterance[] {
  // The voice speaks only Chinese, whatever the interface language.
  const text = `${prompt.spokenText}。${zhCN.quiz.instructions[type]}`;
  return [[{ text, highlightIndex: null }], ...options.map(createOptionUtterance)];
}

/** The complete line, followed by its second line or its poet. */
export function createSolutionUtterance({ type, poemId, lineIndex, correct }: Question): Utterance {
  const line = getLinePhrases(getPoem(poemId))[lineIndex].spokenText;
  const text = type === 'blank' ? `${line}。` : `${line}，${correct.spokenText}。`;
  return [{ text, highlightIndex: null }];
}
