import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapTarget } from '../../components/controls/TapTarget';
import { getCellMetrics } from '../../components/verse/cellMetrics';
import { CharacterCell } from '../../components/verse/CharacterCell';
import { BLANK, type PhraseCell } from '../../content/phrase';
import { useStrings } from '../../services/ServicesContext';
import { touchTargetSizes } from '../../theme/tokens';

type Props = { cell: PhraseCell; size: number; isHidden: boolean; onReveal(): void };

export function RevealableCell({ cell, size, isHidden, onReveal }: Props): ReactElement {
  const strings = useStrings();

  if (!isHidden) {
    return (
      <View accessible aria-label={cell.character} accessibilityLanguage="zh-CN">
        <CharacterCell cell={cell} size={size} />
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
      <CharacterCell cell={{ ...cell, character: BLANK }} size={size} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.92 }] },
});
