import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitCharacterSize } from '../../../components/verse/cellMetrics';
import type { SpokenPhrase } from '../../../content/phrase';
import { isCorrectOption, type Question, type QuizAnswer } from '../../../domain/round';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';
import { AnswerOption, type OptionStatus } from './AnswerOption';
import { CappedFlexArea } from './CappedFlexArea';

/** Option indexes by row: a line needs the whole width, a character or a name half of it. */
const LIST_ROWS = [[0], [1], [2], [3]];
const GRID_ROWS = [
  [0, 1],
  [2, 3],
];
const ROWS_BY_TYPE = { couplet: LIST_ROWS, blank: GRID_ROWS, author: GRID_ROWS };

const OPTION_METRICS = {
  compact: { gap: 7, maxHeight: 310, maxSizes: { couplet: 24, blank: 46, author: 30 } },
  regular: { gap: 12, maxHeight: 364, maxSizes: { couplet: 29, blank: 60, author: 36 } },
  wide: { gap: 18, maxHeight: 540, maxSizes: { couplet: 44, blank: 92, author: 60 } },
};
const OPTION_PADDING = 8;

type Props = {
  question: Question;
  answer?: QuizAnswer;
  spokenOptionIndex: number | null;
  onOptionPress(option: SpokenPhrase): void;
};

export function AnswerOptions({
  question,
  answer,
  spokenOptionIndex,
  onOptionPress,
}: Props): ReactElement {
  const { contentWidth, sizeClass, fontScale } = useResponsiveMetrics();
  const { gap, maxHeight, maxSizes } = OPTION_METRICS[sizeClass];
  const rows = ROWS_BY_TYPE[question.type];
  const size = fitCharacterSize(
    Math.max(...question.options.map((option) => option.text.length)),
    contentWidth / rows[0].length - 2 * OPTION_PADDING,
    maxSizes[question.type] * fontScale,
  );

  function getStatus(optionIndex: number): OptionStatus {
    const option = question.options[optionIndex];
    if (!answer) return optionIndex === spokenOptionIndex ? 'highlighted' : 'default';
    if (isCorrectOption(question, option)) return 'correct';
    return option.text === answer.chosen.text ? 'incorrect' : 'inactive';
  }

  return (
    <CappedFlexArea flexGrow={2} maxHeight={maxHeight * Math.max(1, fontScale)} gap={gap}>
      {rows.map((optionIndexes) => (
        <View key={optionIndexes[0]} style={[styles.row, { gap }]}>
          {optionIndexes.map((optionIndex) => (
            <AnswerOption
              key={optionIndex}
              option={question.options[optionIndex]}
              size={size}
              status={getStatus(optionIndex)}
              isDisabled={answer !== undefined}
              onPress={() => onOptionPress(question.options[optionIndex])}
            />
          ))}
        </View>
      ))}
    </CappedFlexArea>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
});
