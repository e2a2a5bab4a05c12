import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, themeColors } from '../../theme/colors';

const TOP_FADE_HEIGHT = 72;
const BOTTOM_FADE_HEIGHT = 24;
const CLEAR_COLOR = applyOpacity(themeColors.page, 0);

type Props = { top: number; overhang: number };

/** Pale paper from `top` to `overhang` below its parent, fading out beyond both. */
export function VerseWash({ top, overhang }: Props): ReactElement {
  const edges = { top: top - TOP_FADE_HEIGHT, bottom: -overhang - BOTTOM_FADE_HEIGHT };

  return (
    <View testID="verse-wash" style={[styles.wash, edges]}>
      <LinearGradient colors={[CLEAR_COLOR, themeColors.verseWash]} style={styles.topFade} />
      <View style={styles.body} />
      <LinearGradient colors={[themeColors.verseWash, CLEAR_COLOR]} style={styles.bottomFade} />
    </View>
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', left: 0, right: 0 },
  topFade: { height: TOP_FADE_HEIGHT },
  body: { flex: 1, backgroundColor: themeColors.verseWash },
  bottomFade: { height: BOTTOM_FADE_HEIGHT },
});
