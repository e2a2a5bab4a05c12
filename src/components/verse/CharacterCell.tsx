import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BLANK, type PhraseCell } from '../../content/phrase';
import { themeColors } from '../../theme/colors';
import { baseTextStyle } from '../../theme/typography';
import { getCellMetrics } from './cellMetrics';
import { WritingGrid } from './WritingGrid';

/** Keeps the height of a text box that shows nothing. */
const NO_BREAK_SPACE = '\u00a0';

export type CharacterCellProps = {
  cell: PhraseCell;
  /** Callers fit `size` to the available width, so the system font scale does not apply again. */
  size: number;
  color?: string;
  /** Shows an empty writing grid instead of the character and its syllable. */
  isHidden?: boolean;
};

/** One character under its syllable. */
export function CharacterCell({
  cell,
  size,
  color,
  isHidden = false,
}: CharacterCellProps): ReactElement {
  const { pinyinSize, cellWidth, punctuationWidth } = getCellMetrics(size);
  const characterStyle = [baseTextStyle, { fontSize: size, color: color ?? themeColors.text }];
  const pinyinStyle = [styles.pinyin, { fontSize: pinyinSize, color: color ?? themeColors.pinyin }];
  // A full-width mark is mostly empty space, which this margin removes.
  const punctuationMargin = punctuationWidth - size;

  return (
    <View style={styles.cell}>
      {cell.prefix !== '' && (
        <Text allowFontScaling={false} style={[characterStyle, { marginLeft: punctuationMargin }]}>
          {cell.prefix}
        </Text>
      )}
      <View testID="character-cell" style={[styles.column, { minWidth: cellWidth }]}>
        <Text allowFontScaling={false} style={pinyinStyle}>
          {isHidden || cell.character === BLANK ? NO_BREAK_SPACE : cell.syllable}
        </Text>
        <Text
          allowFontScaling={false}
          style={[characterStyle, cell.character === BLANK && styles.blank]}
        >
          {isHidden ? NO_BREAK_SPACE : cell.character}
        </Text>
        {isHidden && <WritingGrid size={Math.round(size * 1.16)} />}
      </View>
      {cell.suffix !== '' && (
        <Text
          allowFontScaling={false}
          style={[characterStyle, { width: size + 1, marginRight: punctuationMargin }]}
        >
          {cell.suffix}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { alignItems: 'center' },
  blank: { color: themeColors.primary },
  // No lineHeight: Android clips tone marks when it is below the font's natural height.
  pinyin: { ...baseTextStyle, paddingHorizontal: 1.5 },
});
