import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { fitCharacterSize } from '../../components/verse/cellMetrics';
import { LineHighlight } from '../../components/verse/LineHighlight';
import { PinyinText } from '../../components/verse/PinyinText';
import { meanings } from '../../content/meanings';
import { getPunctuatedLinePhrases } from '../../content/phrase';
import type { Poem } from '../../content/types';
import { useServices } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { OUTLINE_WIDTH } from '../../theme/tokens';
import { textVariants } from '../../theme/typography';
import { breakAtPunctuation } from './breakAtPunctuation';

const MAX_VERSE_SIZES = { compact: 28, regular: 30, wide: 40 };
const HORIZONTAL_PADDING = 14;

type Props = { poem: Poem; lineIndex: number; isHighlighted: boolean };

export const ExplainedLine = memo(function ExplainedLine({
  poem,
  lineIndex,
  isHighlighted,
}: Props): ReactElement {
  const { locale } = useServices();
  const { contentWidth, sizeClass, fontScale } = useResponsiveMetrics();
  const textWidth = contentWidth - 2 * (HORIZONTAL_PADDING + OUTLINE_WIDTH);
  const meaning = meanings.poems[poem.id].lines[lineIndex][locale];
  const rowLength = Math.floor(textWidth / (textVariants.body.fontSize * fontScale));
  const size = fitCharacterSize(
    poem.lines[lineIndex].length,
    textWidth,
    MAX_VERSE_SIZES[sizeClass] * fontScale,
  );

  return (
    <View style={styles.line}>
      {isHighlighted && <LineHighlight />}
      <PinyinText phrase={getPunctuatedLinePhrases(poem)[lineIndex]} size={size} isCentered />
      <AppText color={themeColors.secondary} isCentered style={styles.meaning}>
        {locale === 'zh-CN' ? breakAtPunctuation(meaning, rowLength) : meaning}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: 3, paddingVertical: 5 },
  meaning: { paddingHorizontal: HORIZONTAL_PADDING },
});
