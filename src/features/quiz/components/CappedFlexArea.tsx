import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { flexGrow: number; maxHeight: number; gap?: number; children: ReactNode };

/**
 * Grows up to `maxHeight`, centred in its share of the free space. It needs two views: when
 * siblings have both `flexGrow` and `maxHeight`, Yoga grows none of them at some window heights.
 */
export function CappedFlexArea({ flexGrow, maxHeight, gap, children }: Props): ReactElement {
  return (
    <View style={[styles.container, { flexGrow }]}>
      <View style={[styles.content, { maxHeight, gap }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  content: { flexGrow: 1 },
});
