import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { backdropImages } from '../../assets/backdrops';
import { themeColors } from '../../theme/colors';
import { useBackdropLayout } from './useBackdropLayout';

type Props = { backdropId: string; children: ReactNode };

/** The painting behind the screens that show one poem. */
export function BackdropContainer({ backdropId, children }: Props): ReactElement {
  const { frame } = useBackdropLayout();

  return (
    <View style={styles.page}>
      <StatusBar style="dark" />
      <Image
        aria-hidden
        testID="backdrop"
        source={backdropImages[backdropId]}
        style={[styles.painting, frame]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: themeColors.page },
  painting: { position: 'absolute' },
});
