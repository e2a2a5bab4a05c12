import { LinearGradient } from 'expo-linear-gradient';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, themeColors } from '../../theme/colors';

type Props = { backgroundColor: string };

/** Fades the bottom of its parent and points down, to show that the content continues. */
export function ScrollHint({ backgroundColor }: Props): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      testID="scroll-hint"
      colors={[applyOpacity(backgroundColor, 0), backgroundColor]}
      locations={[0, 0.6]}
      style={styles.hint}
    >
      <ChevronsDown size={20} color={themeColors.primary} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 44,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
