import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitIntoCells, verbalizeBlank, type Phrase } from '../../content/phrase';
import { CharacterCell } from './CharacterCell';

type Props = {
  phrase: Phrase;
  size: number;
  color?: string;
  isCentered?: boolean;
  /** Set inside a control whose name includes the phrase, so that it is not read twice. */
  isLabelledByParent?: boolean;
  testID?: string;
};

/** A phrase with pinyin. It wraps by whole cells, and a screen reader reads it as one phrase. */
export function PinyinText({
  phrase,
  size,
  color,
  isCentered = false,
  isLabelledByParent = false,
  testID,
}: Props): ReactElement {
  return (
    <View
      accessible={!isLabelledByParent}
      aria-label={isLabelledByParent ? undefined : verbalizeBlank(phrase.text)}
      accessibilityLanguage="zh-CN"
      testID={testID}
      style={[styles.row, isCentered && styles.centered]}
    >
      {splitIntoCells(phrase).map((cell, cellIndex) => (
        <CharacterCell key={cellIndex} cell={cell} size={size} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  centered: { justifyContent: 'center' },
});
