import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { fitCharacterSize } from '../../../components/verse/cellMetrics';
import { PinyinText } from '../../../components/verse/PinyinText';
import { getPoem } from '../../../content/collection';
import { getLinePhrases } from '../../../content/phrase';
import type { Sticker } from '../../../content/types';
import type { Question, QuizAnswer } from '../../../domain/round';
import { useStrings } from '../../../services/ServicesContext';
import { themeColors } from '../../../theme/colors';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';
import { HandScroll, usePanelContentWidth } from './HandScroll';
import { NewSticker } from './NewSticker';

const MAX_PROMPT_SIZES = { compact: 34, regular: 42, wide: 62 };
/** Keeps the row of the title and poet, which would reveal the answer. */
const SOURCE_PLACEHOLDER = ' ';

type Props = { question: Question; answer?: QuizAnswer; newSticker?: Sticker };

/** Shows the prompt; after the answer, the complete line and its source, or a new sticker. */
export function QuestionPanel({ question, answer, newSticker }: Props): ReactElement {
  const { quiz } = useStrings();
  const { sizeClass } = useResponsiveMetrics();
  const panelContentWidth = usePanelContentWidth();

  if (newSticker) {
    return (
      <HandScroll>
        <NewSticker sticker={newSticker} />
      </HandScroll>
    );
  }

  const poem = getPoem(question.poemId);
  const phrase = answer ? getLinePhrases(poem)[question.lineIndex] : question.prompt;
  const size = fitCharacterSize(
    phrase.text.length,
    panelContentWidth - 8,
    MAX_PROMPT_SIZES[sizeClass],
  );
  const feedback = answer?.isCorrect ? quiz.correctFeedback : quiz.incorrectFeedback;

  return (
    <HandScroll>
      <AppText
        role="heading"
        variant={sizeClass === 'compact' ? 'caption' : 'body'}
        color={answer?.isCorrect ? themeColors.correctOutline : themeColors.mutedText}
        isCentered
        isInFixedArea
      >
        {answer ? feedback : quiz.instructions[question.type]}
      </AppText>
      <PinyinText testID="question-prompt" phrase={phrase} size={size} isCentered />
      <AppText
        aria-hidden={!answer}
        variant="caption"
        color={themeColors.mutedText}
        isCentered
        isInFixedArea
      >
        {answer ? `《${poem.title}》${poem.poet}` : SOURCE_PLACEHOLDER}
      </AppText>
    </HandScroll>
  );
}
