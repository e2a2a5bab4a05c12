import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterCell } from '../../../components/verse/CharacterCell';
import { getTitlePhrase, splitIntoCells } from '../../../content/phrase';
import type { Poem } from '../../../content/types';
import { fitTitle } from './titleLayout';

type Props = { poem: Poem; availableWidth: number; maxSize: number };

export const TileTitle = memo(function TileTitle({
  poem,
  availableWidth,
  maxSize,
}: Props): ReactElement {
  const { rows, size } = fitTitle(splitIntoCells(getTitlePhrase(poem)), availableWidth, maxSize);

  return (
    <>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((cell, cellIndex) => (
            <CharacterCell key={cellIndex} cell={cell} size={size} />
          ))}
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
