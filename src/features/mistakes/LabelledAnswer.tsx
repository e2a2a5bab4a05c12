import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerBadge, type AnswerStatus } from '../../components/AnswerBadge';
import { AppText } from '../../components/AppText';
import { PinyinText } from '../../components/verse/PinyinText';
import type { Phrase } from '../../content/phrase';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { borderRadii } from '../../theme/tokens';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';

const STATUS_COLORS = {
  correct: { fill: themeColors.correctFill, text: themeColors.correctText },
  incorrect: { fill: themeColors.incorrectFill, text: themeColors.incorrectText },
};
const CHARACTER_SIZES = { compact: 22, regular: 23, wide: 30 };
/** Two answers share a row while both fit it at this width per character. */
const FLEX_BASIS_PER_CHARACTER = 40;

type Props = { status: AnswerStatus; phrase: Phrase };

export function LabelledAnswer({ status, phrase }: Props): ReactElement {
  const strings = useStrings();
  const { sizeClass } = useResponsiveMetrics();
  const { fill, text } = STATUS_COLORS[status];
  const flexBasis = Math.max(3, phrase.text.length) * FLEX_BASIS_PER_CHARACTER;

  return (
    <View testID={`${status}-answer`} style={[styles.answer, { flexBasis, backgroundColor: fill }]}>
      <View style={styles.labelRow}>
        <AnswerBadge status={status} />
        <AppText variant="footnote" color={text} style={styles.label}>
          {strings.quiz.answerLabels[status]}
        </AppText>
      </View>
      <PinyinText
        phrase={phrase}
        size={CHARACTER_SIZES[sizeClass]}
        color={text}
        isCentered
        isLabelledByParent
      />
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, flexShrink: 1, padding: 6, borderRadius: borderRadii.card },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
