import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Poem } from '../../content/types';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { HEADER_HEIGHT } from '../layout/ScreenHeader';
import { useBackdropLayout } from '../layout/useBackdropLayout';
import { useFollowScroll } from '../layout/useFollowScroll';
import { PoemHeading } from './PoemHeading';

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
  const { topInset, contentWidth } = useResponsiveMetrics();
  const { paleAreaBottom } = useBackdropLayout();
  const { scrollViewRef, recordViewportLayout, recordRowLayout } = useFollowScroll(activeLineIndex);
  const [isOverDarkPaint, setIsOverDarkPaint] = useState(false);

  function handleTextLayout({ nativeEvent }: LayoutChangeEvent): void {
    setIsOverDarkPaint(topInset + HEADER_HEIGHT + nativeEvent.layout.height > paleAreaBottom);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={recordViewportLayout}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="poem-background"
        onPress={onBackgroundPress}
        style={styles.background}
      >
        <View
          testID="poem-text"
          onLayout={handleTextLayout}
          style={[{ width: contentWidth }, isOverDarkPaint && styles.wash]}
        >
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
  content: { flexGrow: 1 },
  background: { flexGrow: 1, alignItems: 'center', paddingBottom: 20 },
  wash: {
    backgroundColor: themeColors.verseWash,
    boxShadow: `0px 0px 18px 14px ${themeColors.verseWash}`,
  },
});
