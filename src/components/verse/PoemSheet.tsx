import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Poem } from '../../content/types';
import { useBackdropLayout } from '../layout/useBackdropLayout';
import { useFollowScroll } from '../layout/useFollowScroll';
import { PoemHeading } from './PoemHeading';
import { VerseWash } from './VerseWash';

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
  const { textZoneHeight, subjectHeight } = useBackdropLayout();
  const { scrollViewRef, recordViewportLayout, recordRowLayout } = useFollowScroll(activeLineIndex);
  const [exceedsTextZone, setExceedsTextZone] = useState(false);

  function handleTextLayout({ nativeEvent }: LayoutChangeEvent): void {
    setExceedsTextZone(Math.floor(nativeEvent.layout.height) > textZoneHeight);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={recordViewportLayout}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.fill}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="poem-background"
        onPress={onBackgroundPress}
        // The padding lets the end of a long poem scroll clear of the painting's subject.
        style={[styles.fill, exceedsTextZone && { paddingBottom: subjectHeight }]}
      >
        <View
          testID="poem-text"
          onLayout={handleTextLayout}
          style={[styles.text, { minHeight: textZoneHeight }]}
        >
          {exceedsTextZone && <VerseWash top={textZoneHeight} />}
          <PoemHeading poem={poem} />
          {poem.lines.map((_, lineIndex) => (
            <View key={lineIndex} onLayout={(event) => recordRowLayout(lineIndex, event)}>
              {renderLine(lineIndex)}
            </View>
          ))}
        </View>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  text: { alignItems: 'center', justifyContent: 'space-evenly' },
});
