import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, themeColors } from '../../../theme/colors';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';

/** Keeps the light status bar legible while tiles scroll under it. */
export function StatusBarScrim(): ReactElement {
  const { topInset } = useResponsiveMetrics();
  return (
    <LinearGradient
      colors={[
        themeColors.shore,
        applyOpacity(themeColors.shore, 0.9),
        applyOpacity(themeColors.shore, 0),
      ]}
      locations={[0, 0.6, 1]}
      style={[styles.scrim, { height: topInset + 10 }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
