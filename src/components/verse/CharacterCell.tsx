import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONT_FAMILY } from '../../assets/fonts';
import { BLANK, type PhraseCell } from '../../content/phrase';
import { themeColors } from '../../theme/colors';
import { getCellMetrics } from './cellMetrics';
import { WritingGrid } from './WritingGrid';

/** These keep the size of a text box that shows nothing. */
const NO_BREAK_SPACE = '\u00a0';

type Props = {
  cell: PhraseCell;
  /** Callers fit `size` to the available width, so the system font scale does not apply again. */
  size: number;
  color?: string;
};

/** One character under its syllable. A blank is an empty writing grid. */
export function CharacterCell({ cell, size, color }: Props): ReactElement {
  const { pinyinSize, cellWidth, punctuationWidth } = getCellMetrics(size);
  const isBlank = cell.character === BLANK;
  const characterStyle = [styles.text, { fontSize: size, color: color ?? themeColors.text }];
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
          {isBlank ? NO_BREAK_SPACE : cell.syllable}
        </Text>
        <Text allowFontScaling={false} style={characterStyle}>
          {isBlank ? NO_BREAK_SPACE : cell.character}
        </Text>
        {isBlank && <WritingGrid size={Math.round(size * 1.16)} />}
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
  text: { fontFamily: FONT_FAMILY, includeFontPadding: false },
  // No lineHeight: Android clips tone marks when it is below the font's natural height.
  pinyin: { fontFamily: FONT_FAMILY, paddingHorizontal: 1.5 },
});
