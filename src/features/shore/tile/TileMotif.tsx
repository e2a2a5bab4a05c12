import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { PathLayers } from '../drawing/PathLayers';
import { MOTIF_SIZE, type Motif } from './motifs/motif';

type Props = { motif: Motif; width: number };

export const TileMotif = memo(function TileMotif({ motif, width }: Props): ReactElement {
  const height = (width * MOTIF_SIZE.height) / MOTIF_SIZE.width;

  return (
    <View aria-hidden style={styles.motif}>
      <Svg width={width} height={height} viewBox={`0 0 ${MOTIF_SIZE.width} ${MOTIF_SIZE.height}`}>
        <PathLayers layers={motif.layers} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  motif: { marginLeft: 'auto', alignSelf: 'flex-end', pointerEvents: 'none' },
});
