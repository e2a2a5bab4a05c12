import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPunctuatedLinePhrases, splitIntoCells, type PhraseCell } from '../../content/phrase';
import type { Poem } from '../../content/types';
import { touchTargetSizes } from '../../theme/tokens';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { TapTarget } from '../controls/TapTarget';
import { fitCharacterSize } from './cellMetrics';
import { CharacterCell } from './CharacterCell';
import { LineHighlight } from './LineHighlight';

const LINE_METRICS = {
  compact: { maxSize: 34, paddingVertical: 1 },
  regular: { maxSize: 44, paddingVertical: 5 },
  wide: { maxSize: 56, paddingVertical: 7 },
};

type Props = {
  poem: Poem;
  lineIndex: number;
  isHighlighted: boolean;
  renderCell?(cell: PhraseCell, cellIndex: number, size: number): ReactElement;
  /** Makes the line one button, named with its whole text. */
  onPress?(): void;
};

function renderPlainCell(cell: PhraseCell, _: number, size: number): ReactElement {
  return <CharacterCell cell={cell} size={size} />;
}

/** One line of `poem`, at the size at which the poem's longest line fills the screen's width. */
export function VerseLine({
  poem,
  lineIndex,
  isHighlighted,
  renderCell = renderPlainCell,
  onPress,
}: Props): ReactElement {
  const { contentWidth, sizeClass, fontScale } = useResponsiveMetrics();
  const { maxSize, paddingVertical } = LINE_METRICS[sizeClass];
  const maxCellCount = Math.max(...poem.lines.map((line) => line.length));
  const size = fitCharacterSize(maxCellCount, contentWidth, maxSize * fontScale);
  const phrase = getPunctuatedLinePhrases(poem)[lineIndex];

  const content = (
    <View style={[styles.line, { paddingVertical }]}>
      {isHighlighted && <LineHighlight />}
      {splitIntoCells(phrase).map((cell, cellIndex) => (
        <Fragment key={cellIndex}>{renderCell(cell, cellIndex, size)}</Fragment>
      ))}
    </View>
  );
  if (!onPress) return content;

  return (
    <TapTarget
      testID="verse-line"
      aria-label={phrase.text}
      accessibilityLanguage="zh-CN"
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {content}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: touchTargetSizes.minimum, flexDirection: 'row', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
