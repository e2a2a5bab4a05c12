import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerBadge } from '../../../components/AnswerBadge';
import { PressableCard } from '../../../components/controls/PressableCard';
import { FeedbackMotion, type FeedbackMotionKind } from '../../../components/motion/FeedbackMotion';
import { PinyinText } from '../../../components/verse/PinyinText';
import type { Phrase } from '../../../content/phrase';
import { useStrings } from '../../../services/ServicesContext';
import { themeColors } from '../../../theme/colors';
import { cardStyles, touchTargetSizes } from '../../../theme/tokens';

export type OptionStatus = 'default' | 'highlighted' | 'correct' | 'incorrect' | 'inactive';

const STATUS_APPEARANCES: Record<OptionStatus, { motion: FeedbackMotionKind; textColor?: string }> =
  {
    default: { motion: 'none' },
    highlighted: { motion: 'none' },
    correct: { motion: 'pop', textColor: themeColors.correctText },
    incorrect: { motion: 'shake', textColor: themeColors.incorrectText },
    inactive: { motion: 'none', textColor: themeColors.mutedText },
  };

type Props = {
  option: Phrase;
  size: number;
  status: OptionStatus;
  isDisabled: boolean;
  onPress(): void;
};

export function AnswerOption({ option, size, status, isDisabled, onPress }: Props): ReactElement {
  const { quiz } = useStrings();
  const { motion, textColor } = STATUS_APPEARANCES[status];
  const isMarked = status === 'correct' || status === 'incorrect';

  return (
    <FeedbackMotion kind={motion} style={styles.container}>
      <PressableCard
        testID="answer-option"
        aria-label={isMarked ? `${quiz.answerLabels[status]}: ${option.text}` : option.text}
        accessibilityLanguage="zh-CN"
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.option, cardStyles[status]]}
      >
        <PinyinText phrase={option} size={size} color={textColor} isCentered isLabelledByParent />
        {isMarked && (
          <View style={styles.badge}>
            <AnswerBadge status={status} />
          </View>
        )}
      </PressableCard>
    </FeedbackMotion>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  option: { flexGrow: 1, minHeight: touchTargetSizes.primary, justifyContent: 'center' },
  badge: { position: 'absolute', top: -7, right: -7 },
});
