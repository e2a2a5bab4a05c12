import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { illustrations } from '../../assets/illustrations';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';

const HILLS_ASPECT_RATIO = 1170 / 330;

type Props = { children: ReactNode };

/** The paper page behind every screen that has no painting. */
export function ScreenContainer({ children }: Props): ReactElement {
  const { windowWidth } = useResponsiveMetrics();

  return (
    <View style={styles.page}>
      <StatusBar style="dark" />
      <Image
        aria-hidden
        source={illustrations.paperFibres}
        fadeDuration={0}
        style={styles.fibres}
      />
      <Image
        fadeDuration={0}
        aria-hidden
        source={illustrations.pageHills}
        style={[styles.hills, { width: windowWidth, height: windowWidth / HILLS_ASPECT_RATIO }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: themeColors.page },
  fibres: { position: 'absolute', width: '100%', height: '100%' },
  hills: { position: 'absolute', bottom: 0 },
});
