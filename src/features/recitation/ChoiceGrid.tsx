import XMark from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListenButton } from '../../components/controls/ListenButton';
import { PressableCard } from '../../components/controls/PressableCard';
import { FeedbackMotion } from '../../components/motion/FeedbackMotion';
import { PinyinText } from '../../components/verse/PinyinText';
import { createOptionUtterance } from '../../services/speech/utterance';
import type { SpeechPlayer } from '../../state/useSpeechPlayer';
import { themeColors } from '../../theme/colors';
import { cardStyles, touchTargetSizes } from '../../theme/tokens';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import type { RecitationCheck } from './check';

const ROW_COUNT = 2;
const GAP = 7;
const CHOICE_METRICS = {
  compact: { maxWidth: 64, height: touchTargetSizes.primary, characterSize: 26 },
  regular: { maxWidth: 76, height: 72, characterSize: 34 },
  wide: { maxWidth: 104, height: 98, characterSize: 48 },
};

type Props = { check: RecitationCheck; player: SpeechPlayer; onChoose(choiceIndex: number): void };

/** The shuffled characters of the current line, then a button that reads them aloud. */
export function ChoiceGrid({ check, player, onChoose }: Props): ReactElement {
  const { contentWidth, sizeClass } = useResponsiveMetrics();
  const { maxWidth, height, characterSize } = CHOICE_METRICS[sizeClass];
  const { choices } = check.lines[check.lineIndex];
  const columnCount = Math.ceil((choices.length + 1) / ROW_COUNT);
  const totalGap = (columnCount - 1) * GAP;
  const width = Math.min(maxWidth, Math.floor((contentWidth - totalGap) / columnCount));

  function speakRemainingChoices(): void {
    const utterances = choices.map(createOptionUtterance);
    player.startSpeech(
      ...utterances.filter((_, index) => !check.usedChoiceIndexes.includes(index)),
    );
  }

  return (
    <View style={[styles.grid, { width: columnCount * width + totalGap }]}>
      {choices.map((choice, choiceIndex) => {
        if (check.usedChoiceIndexes.includes(choiceIndex)) {
          return <View key={choiceIndex} style={[cardStyles.placeholder, { width, height }]} />;
        }
        const isRejected = check.rejectedChoiceIndexes.includes(choiceIndex);
        return (
          <FeedbackMotion key={choiceIndex} kind={isRejected ? 'shake' : 'none'}>
            <PressableCard
              testID="character-choice"
              aria-label={choice.text}
              accessibilityLanguage="zh-CN"
              disabled={isRejected}
              onPress={() => onChoose(choiceIndex)}
              style={[
                styles.slot,
                { width, height },
                choiceIndex === player.highlightIndex && cardStyles.highlighted,
                isRejected && cardStyles.incorrect,
              ]}
            >
              <PinyinText phrase={choice} size={characterSize} isLabelledByParent />
              {isRejected && (
                <XMark size={14} color={themeColors.incorrectText} style={styles.rejectionMark} />
              )}
            </PressableCard>
          </FeedbackMotion>
        );
      })}
      <View style={[styles.slot, { width, height }]}>
        <ListenButton player={player} isIconOnly onListen={speakRemainingChoices} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
  slot: { alignItems: 'center', justifyContent: 'center' },
  rejectionMark: { position: 'absolute', right: 0, bottom: 0 },
});
