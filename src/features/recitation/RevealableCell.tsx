import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapTarget } from '../../components/controls/TapTarget';
import { CharacterCell, type CharacterCellProps } from '../../components/verse/CharacterCell';
import { useStrings } from '../../services/ServicesContext';

type Props = CharacterCellProps & { onReveal(): void };

export function RevealableCell({ onReveal, ...cellProps }: Props): ReactElement {
  const { cell, isHidden } = cellProps;
  const strings = useStrings();

  if (!isHidden) {
    return (
      <View accessible aria-label={cell.character} accessibilityLanguage="zh-CN">
        <CharacterCell {...cellProps} />
      </View>
    );
  }

  return (
    <TapTarget
      aria-label={strings.recite.hiddenCharacter}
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
