import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themeColors } from '../theme/colors';
import { borderRadii } from '../theme/tokens';

type Props = {
  segmentCount: number;
  filledCount: number;
  fillColor: string;
  currentIndex?: number;
};

/** Decorative: the text beside it states the same progress. */
export function ProgressSegments({
  segmentCount,
  filledCount,
  fillColor,
  currentIndex,
}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < filledCount && { backgroundColor: fillColor },
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  segment: {
    flex: 1,
    height: 13,
    borderWidth: 1.5,
    borderRadius: borderRadii.small,
    borderColor: themeColors.outline,
    backgroundColor: themeColors.card,
  },
  current: { backgroundColor: themeColors.highlight },
});
