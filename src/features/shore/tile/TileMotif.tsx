import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { repeatMark } from '../drawing/brushMarks';
import { createLine } from '../drawing/pathLayer';
import { PathLayers } from '../drawing/PathLayers';
import { MOTIF_SIZE, type Motif } from './motifs/motif';
import { slipColors } from './slipPalette';

const GRAIN_LINE_COUNT = 26;
const GRAIN_PATH = repeatMark(
  GRAIN_LINE_COUNT,
  (index) => `M${-((index * 37) % 50)} ${index * 3.6}l150 -14`,
);

/** Specks of bare paper that show through the paint. */
const PAPER_GRAIN = {
  ...createLine(slipColors.paper, 0.7, GRAIN_PATH, 0.2),
  strokeDasharray: [0.4, 5, 1.6, 8, 0.2, 3, 2.6, 11, 0.6, 6],
};

type Props = { motif: Motif; width: number };

export const TileMotif = memo(function TileMotif({ motif, width }: Props): ReactElement {
  const height = (width * MOTIF_SIZE.height) / MOTIF_SIZE.width;

  return (
    <View aria-hidden style={styles.motif}>
      <Svg width={width} height={height} viewBox={`0 0 ${MOTIF_SIZE.width} ${MOTIF_SIZE.height}`}>
        <PathLayers layers={[...motif.layers, PAPER_GRAIN]} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  motif: { marginLeft: 'auto', alignSelf: 'flex-end', pointerEvents: 'none' },
});
