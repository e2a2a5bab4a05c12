import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { isQuatrain } from '../../content/collection';
import type { Poem } from '../../content/types';
import { themeColors } from '../../theme/colors';
import { ScrollHint } from '../layout/ScrollHint';
import { useBackdropLayout } from '../layout/useBackdropLayout';
import { useFollowScroll } from '../layout/useFollowScroll';
import { PoemHeading } from './PoemHeading';
import { VerseWash } from './VerseWash';

/** A long poem's wash continues to the footer, so that it covers the whole subject evenly. */
const LONG_POEM_WASH_OVERHANG = 24;

type Props = {
  poem: Poem;
  /** The line to keep in view. */
  activeLineIndex: number | null;
  renderLine(lineIndex: number): ReactElement;
  /** Called for a tap that no line handles. */
  onBackgroundPress?(): void;
};

/** The heading and lines of a poem, scrolling over its backdrop directly below the header. */
export function PoemSheet({
  poem,
  activeLineIndex,
  renderLine,
  onBackgroundPress,
}: Props): ReactElement {
  const { textZoneHeight, pageHeight, subjectHeight } = useBackdropLayout();
  const { scrollViewRef, recordViewportLayout, recordRowLayout } = useFollowScroll(activeLineIndex);
  const minHeight = isQuatrain(poem) ? textZoneHeight : pageHeight;
  const washOverhang = isQuatrain(poem) ? 0 : LONG_POEM_WASH_OVERHANG;
  const [viewportHeight, setViewportHeight] = useState(pageHeight);
  const [textHeight, setTextHeight] = useState(minHeight);
  const [hasScrolled, setHasScrolled] = useState(false);
  const exceedsTextZone = textHeight > textZoneHeight;

  function handleViewportLayout(event: LayoutChangeEvent): void {
    recordViewportLayout(event);
    setViewportHeight(Math.ceil(event.nativeEvent.layout.height));
  }

  function handleTextLayout({ nativeEvent }: LayoutChangeEvent): void {
    setTextHeight(Math.floor(nativeEvent.layout.height));
  }

  return (
    <View style={styles.viewport}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
        onScroll={() => setHasScrolled(true)}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.fill}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="poem-background"
          onPress={onBackgroundPress}
          // The padding lets the end of a long poem scroll clear of the painting's subject.
          style={[styles.fill, exceedsTextZone && { paddingBottom: subjectHeight + washOverhang }]}
        >
          <View testID="poem-text" onLayout={handleTextLayout} style={[styles.text, { minHeight }]}>
            {exceedsTextZone && <VerseWash top={textZoneHeight} overhang={washOverhang} />}
            <PoemHeading poem={poem} />
            {poem.lines.map((_, lineIndex) => (
              <View key={lineIndex} onLayout={(event) => recordRowLayout(lineIndex, event)}>
                {renderLine(lineIndex)}
              </View>
            ))}
          </View>
        </Pressable>
      </ScrollView>
      {textHeight > viewportHeight && !hasScrolled && (
        <ScrollHint backgroundColor={themeColors.page} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  fill: { flexGrow: 1 },
  text: { alignItems: 'center', justifyContent: 'space-evenly' },
});
