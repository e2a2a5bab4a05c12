import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScrollHint } from '../../components/layout/ScrollHint';
import { useBackdropLayout } from '../../components/layout/useBackdropLayout';
import { useFollowScroll } from '../../components/layout/useFollowScroll';
import { OutlinedCard } from '../../components/OutlinedCard';
import { PoemHeading } from '../../components/verse/PoemHeading';
import type { Poem } from '../../content/types';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { ExplainedLine } from './ExplainedLine';
import { PoemNotes } from './PoemNotes';

type Props = { poem: Poem; spokenLineIndex: number | null };

/** Scrolls the explained poem above the painting's subject, or over it where space is short. */
export function MeaningCard({ poem, spokenLineIndex }: Props): ReactElement {
  const { contentWidth, sizeClass, isFontLarge } = useResponsiveMetrics();
  const { subjectHeight } = useBackdropLayout();
  const { scrollViewRef, recordViewportLayout, recordRowLayout } = useFollowScroll(spokenLineIndex);
  const [hasScrolled, setHasScrolled] = useState(false);
  const marginBottom = sizeClass === 'compact' || isFontLarge ? 6 : subjectHeight;

  return (
    <OutlinedCard style={[styles.card, { width: contentWidth, marginBottom }]}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={recordViewportLayout}
        onScroll={() => setHasScrolled(true)}
        contentContainerStyle={styles.content}
      >
        <PoemHeading poem={poem} isInline />
        {poem.lines.map((_, lineIndex) => (
          <View key={lineIndex} onLayout={(event) => recordRowLayout(lineIndex, event)}>
            <ExplainedLine
              poem={poem}
              lineIndex={lineIndex}
              isHighlighted={lineIndex === spokenLineIndex}
            />
          </View>
        ))}
        <PoemNotes poem={poem} />
      </ScrollView>
      {!hasScrolled && <ScrollHint backgroundColor={themeColors.card} />}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'center', overflow: 'hidden' },
  content: { paddingTop: 8 },
});
