import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPunctuatedLinePhrases, splitIntoCells } from '../../content/phrase';
import type { Poem } from '../../content/types';
import { themeColors } from '../../theme/colors';
import { touchTargetSizes } from '../../theme/tokens';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { TapTarget } from '../controls/TapTarget';
import { CharacterCell, type CharacterCellProps } from './CharacterCell';
import { LineHighlight } from './LineHighlight';
import { useVerseSize } from './useVerseSize';

type Props = {
  poem: Poem;
  lineIndex: number;
  isHighlighted: boolean;
  renderCell?(cellProps: CharacterCellProps, cellIndex: number): ReactElement;
  /** Makes the line one button, named with its whole text. */
  onPress?(lineIndex: number): void;
};

function renderPlainCell(cellProps: CharacterCellProps): ReactElement {
  return <CharacterCell {...cellProps} />;
}

export const VerseLine = memo(function VerseLine({
  poem,
  lineIndex,
  isHighlighted,
  renderCell = renderPlainCell,
  onPress,
}: Props): ReactElement {
  const { contentWidth, sizeClass } = useResponsiveMetrics();
  const size = useVerseSize(poem);
  const phrase = getPunctuatedLinePhrases(poem)[lineIndex];

  const content = (
    <View
      testID={onPress ? undefined : 'verse-line'}
      style={[styles.line, { width: contentWidth }, sizeClass !== 'compact' && styles.padded]}
    >
      {isHighlighted && <LineHighlight />}
      {splitIntoCells(phrase).map((cell, cellIndex) => (
        <Fragment key={cellIndex}>
          {renderCell({ cell, size, color: themeColors.text }, cellIndex)}
        </Fragment>
      ))}
    </View>
  );
  if (!onPress) return content;

  return (
    <TapTarget
      testID="verse-line"
      aria-label={phrase.text}
      accessibilityLanguage="zh-CN"
      onPress={() => onPress(lineIndex)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {content}
    </TapTarget>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: touchTargetSizes.minimum, flexDirection: 'row', justifyContent: 'center' },
  padded: { paddingVertical: 3 },
  pressed: { opacity: 0.6 },
});
