import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themeColors } from '../../theme/colors';
import { touchTargetSizes } from '../../theme/tokens';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { AppText } from '../AppText';
import { PressableCard } from './PressableCard';

type Props<Value extends string> = {
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  /** A large system font scale reduces this to one. */
  columnCount: number;
  onSelect(value: NoInfer<Value>): void;
};

export function RadioButtons<Value extends string>({
  values,
  labels,
  selectedValue,
  columnCount,
  onSelect,
}: Props<Value>): ReactElement {
  const { contentWidth, isFontLarge } = useResponsiveMetrics();
  // With the gaps, one more button of this width does not fit in a row.
  const flexBasis = isFontLarge ? contentWidth : contentWidth / (columnCount + 1);

  return (
    <View role="radiogroup" style={styles.group}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <PressableCard
            key={value}
            role="radio"
            aria-label={labels[value]}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.button, { flexBasis }, isSelected && styles.selected]}
          >
            <AppText color={isSelected ? themeColors.inverseText : themeColors.text} isCentered>
              {labels[value]}
            </AppText>
          </PressableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    flexGrow: 1,
    minHeight: touchTargetSizes.minimum,
    justifyContent: 'center',
    padding: 2,
  },
  selected: { backgroundColor: themeColors.text },
});
