import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type Animated } from 'react-native';
import { banks } from './geometry/bankDrawing';
import { mountainRanges } from './geometry/mountainRanges';
import { Boat } from './layers/Boat';
import { Geese } from './layers/Geese';
import { Mountains } from './layers/Mountains';
import { PaperTexture } from './layers/PaperTexture';
import { ReedBank } from './layers/ReedBank';
import { Sky } from './layers/Sky';
import { Water } from './layers/Water';
import { ParallaxLayer } from './ParallaxLayer';

type Props = { scrollOffset: Animated.Value };

export const ShoreScene = memo(function ShoreScene({ scrollOffset }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.scene}>
      <ParallaxLayer scrollOffset={scrollOffset} rate={0.25}>
        <Sky />
      </ParallaxLayer>
      <ParallaxLayer scrollOffset={scrollOffset} rate={0.4}>
        <Mountains range={mountainRanges.far} />
      </ParallaxLayer>
      <ParallaxLayer scrollOffset={scrollOffset} rate={0.5}>
        <Mountains range={mountainRanges.middle} />
      </ParallaxLayer>
      <ParallaxLayer scrollOffset={scrollOffset} rate={0.6}>
        <Water />
        <Mountains range={mountainRanges.near} />
      </ParallaxLayer>
      <ParallaxLayer scrollOffset={scrollOffset} rate={0.7}>
        <Boat />
        <Geese />
      </ParallaxLayer>
      <ParallaxLayer scrollOffset={scrollOffset} rate={0.85}>
        <ReedBank bank={banks.left} />
        <ReedBank bank={banks.right} />
      </ParallaxLayer>
      <PaperTexture />
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
