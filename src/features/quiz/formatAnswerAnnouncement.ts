import type { Sticker } from '../../content/types';
import type { QuizAnswer } from '../../domain/round';
import type { Strings } from '../../locales/strings';

/** Returns one message for the whole outcome, because on iOS a new announcement cuts off the last. */
export function formatAnswerAnnouncement(
  answer: QuizAnswer,
  newSticker: Sticker | undefined,
  { quiz, stickers }: Strings,
): string {
  if (!answer.isCorrect) return quiz.formatCorrection(answer.question.correct.text);
  if (!newSticker) return quiz.correctFeedback;
  return `${quiz.correctFeedback} ${stickers.newSticker}: ${stickers.getName(newSticker)}`;
}
