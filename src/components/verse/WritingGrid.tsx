import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themeColors } from '../../theme/colors';
import { borderRadii } from '../../theme/tokens';

type Props = { size: number };

/** The 田字格 of a school exercise book, at the bottom of its parent. */
export function WritingGrid({ size }: Props): ReactElement {
  return (
    <View testID="writing-grid" style={[styles.grid, { width: size, height: size }]}>
      <View style={styles.horizontalRule} />
      <View style={styles.verticalRule} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: borderRadii.small,
    borderColor: themeColors.primary,
    backgroundColor: themeColors.card,
  },
  horizontalRule: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: themeColors.writingGrid,
  },
  verticalRule: { width: 1, height: '100%', backgroundColor: themeColors.writingGrid },
});
