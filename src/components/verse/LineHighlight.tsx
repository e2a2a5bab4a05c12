import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, themeColors } from '../../theme/colors';

const EDGE_COLOR = applyOpacity(themeColors.highlight, 0);
const CENTER_COLOR = applyOpacity(themeColors.highlight, 0.42);

/** A gold band that fills its parent and fades out at both ends. */
export function LineHighlight(): ReactElement {
  return (
    <LinearGradient
      testID="line-highlight"
      colors={[EDGE_COLOR, CENTER_COLOR, CENTER_COLOR, EDGE_COLOR]}
      locations={[0, 0.12, 0.88, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
