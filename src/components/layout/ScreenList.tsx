import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { HEADER_HEIGHT } from './ScreenHeader';

type Props<Item> = FlatListProps<Item> & {
  /** A lower bound, from which the number of rows in the first render follows. */
  minRowHeight: number;
};

/** A virtualised list that ends at the bottom of the screen. */
export function ScreenList<Item>({ minRowHeight, ...flatListProps }: Props<Item>): ReactElement {
  const { contentInset, topInset, bottomInset, windowHeight } = useResponsiveMetrics();
  const padding = { paddingHorizontal: contentInset, paddingBottom: bottomInset + 8 };

  return (
    <FlatList
      initialNumToRender={Math.ceil((windowHeight - topInset - HEADER_HEIGHT) / minRowHeight)}
      windowSize={5}
      contentContainerStyle={[styles.content, padding]}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
});
