import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapTarget } from '../../components/controls/TapTarget';
import { getCellMetrics } from '../../components/verse/cellMetrics';
import { CharacterCell, type CharacterCellProps } from '../../components/verse/CharacterCell';
import { useStrings } from '../../services/ServicesContext';
import { touchTargetSizes } from '../../theme/tokens';

type Props = CharacterCellProps & { onReveal(): void };

export function RevealableCell({ onReveal, ...cellProps }: Props): ReactElement {
  const { cell, size, isHidden } = cellProps;
  const strings = useStrings();

  if (!isHidden) {
    return (
      <View accessible aria-label={cell.character} accessibilityLanguage="zh-CN">
        <CharacterCell {...cellProps} />
      </View>
    );
  }

  // Seven cells on a narrow phone are each narrower than the minimum touch target.
  const horizontalSlop = Math.max(0, touchTargetSizes.minimum - getCellMetrics(size).cellWidth) / 2;

  return (
    <TapTarget
      aria-label={strings.recite.hiddenCharacter}
      hitSlop={{ left: horizontalSlop, right: horizontalSlop }}
      onPress={onReveal}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <CharacterCell {...cellProps} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.92 }] },
});
