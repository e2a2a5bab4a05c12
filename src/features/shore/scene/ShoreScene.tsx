import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type Animated } from 'react-native';

type Props = { scrollOffset: Animated.Value };

export function ShoreScene(_: Props): ReactElement {
  return (
    <LinearGradient
      colors={['#12233F', '#264770', '#7C9DB8', '#557DA2', '#2A4E7A', '#142744']}
      locations={[0, 0.16, 0.26, 0.285, 0.4, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
