import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/controls/ActionButton';
import { TapTarget } from '../../components/controls/TapTarget';
import { SaveErrorNotice } from '../../components/notices/SaveErrorNotice';
import { OutlinedCard } from '../../components/OutlinedCard';
import { Tag } from '../../components/Tag';
import { fitCharacterSize } from '../../components/verse/cellMetrics';
import { PinyinText } from '../../components/verse/PinyinText';
import { getPoem } from '../../content/collection';
import { verbalizeBlank } from '../../content/phrase';
import { useStrings } from '../../services/ServicesContext';
import type { Mistake } from '../../storage/ProgressRepository';
import { themeColors } from '../../theme/colors';
import { borderRadii } from '../../theme/tokens';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { LabelledAnswer } from './LabelledAnswer';

const PADDING = 12;
const MAX_PROMPT_SIZES = { compact: 28, regular: 32, wide: 42 };

type Props = {
  mistake: Mistake;
  hasSaveError: boolean;
  onOpenPoem(poemId: string): void;
  onClear(mistakeId: string): void;
};

export const MistakeRow = memo(function MistakeRow({
  mistake,
  hasSaveError,
  onOpenPoem,
  onClear,
}: Props): ReactElement {
  const { poemId, type, prompt, chosen, correct } = mistake;
  const strings = useStrings();
  const { contentWidth, sizeClass } = useResponsiveMetrics();
  const { title } = getPoem(poemId);
  const promptSize = fitCharacterSize(
    prompt.text.length,
    contentWidth - 3 * PADDING,
    MAX_PROMPT_SIZES[sizeClass],
  );
  const label = [
    title,
    verbalizeBlank(prompt.text),
    `${strings.quiz.answerLabels.incorrect}: ${chosen.text}`,
    `${strings.quiz.answerLabels.correct}: ${correct.text}`,
  ].join(', ');

  return (
    <OutlinedCard testID="mistake-row" style={styles.card}>
      <TapTarget
        aria-label={label}
        accessibilityLanguage="zh-CN"
        onPress={() => onOpenPoem(poemId)}
        style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
      >
        <View style={styles.row}>
          <AppText color={themeColors.mutedText} style={styles.title}>{`《${title}》`}</AppText>
          <ChevronRight size={20} color={themeColors.mutedText} />
        </View>
        <PinyinText phrase={prompt} size={promptSize} isCentered isLabelledByParent />
        <View style={styles.answers}>
          <LabelledAnswer status="incorrect" phrase={chosen} />
          <LabelledAnswer status="correct" phrase={correct} />
        </View>
      </TapTarget>
      <View style={[styles.row, styles.footer]}>
        {hasSaveError ? <SaveErrorNotice /> : <Tag label={strings.modes[type]} />}
        <ActionButton
          label={strings.mistakes.clear}
          icon={ThumbsUp}
          isCompact
          onPress={() => onClear(mistake.id)}
        />
      </View>
    </OutlinedCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 14 },
  entry: { padding: PADDING, gap: 8, borderRadius: borderRadii.small },
  pressed: { backgroundColor: themeColors.pressed },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  title: { flexShrink: 1, marginLeft: -8 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  footer: { flexWrap: 'wrap', paddingHorizontal: PADDING, paddingBottom: PADDING },
});
