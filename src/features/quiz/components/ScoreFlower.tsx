import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useEntranceProgress } from '../../../components/motion/useEntranceProgress';
import { QUESTIONS_PER_ROUND } from '../../../domain/round';
import { themeColors } from '../../../theme/colors';
import { borderRadii, OUTLINE_WIDTH } from '../../../theme/tokens';

const OPENING_DURATION_MS = 1100;
/** A petal points upwards from the origin, which is the centre of the flower. */
const PETAL_VIEW_BOX = '-25 -100 50 200';
const PETAL_OUTLINE = 'M-15 -40C-29 -60 -20 -84 0 -98C20 -84 29 -60 15 -40Z';
const PETAL_VEINS = 'M0 -48V-86M-7 -48Q-13 -65 -7 -80M7 -48Q13 -65 7 -80';

type Props = { correctCount: number; size: number };

/** A lotus with one petal per question. The petals open in turn; correct answers colour them. */
export function ScoreFlower({ correctCount, size }: Props): ReactElement {
  const { progress } = useEntranceProgress(OPENING_DURATION_MS);

  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      {Array.from({ length: QUESTIONS_PER_ROUND }, (_, petalIndex) => {
        const rotate = `${(petalIndex * 360) / QUESTIONS_PER_ROUND}deg`;
        const scale = progress.interpolate({
          inputRange: [petalIndex / QUESTIONS_PER_ROUND, (petalIndex + 1) / QUESTIONS_PER_ROUND],
          outputRange: [0.4, 1],
          extrapolate: 'clamp',
        });
        return (
          <Animated.View
            key={petalIndex}
            aria-hidden
            style={[styles.petal, { transform: [{ rotate }, { scale }] }]}
          >
            <Svg width={size / 4} height={size} viewBox={PETAL_VIEW_BOX}>
              {petalIndex < correctCount ? <ColoredPetal /> : <EmptyPetal />}
            </Svg>
          </Animated.View>
        );
      })}
      <View style={[styles.centered, styles.disc, { width: size / 2, height: size / 2 }]}>
        <AppText
          allowFontScaling={false}
          style={{ fontSize: size * 0.19 }}
        >{`${correctCount}/${QUESTIONS_PER_ROUND}`}</AppText>
      </View>
    </View>
  );
}

function ColoredPetal(): ReactElement {
  return (
    <>
      <Defs>
        <LinearGradient id="petal" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={themeColors.petal} />
          <Stop offset="0.9" stopColor={themeColors.petalBase} />
        </LinearGradient>
      </Defs>
      <Path
        d={PETAL_OUTLINE}
        fill="url(#petal)"
        stroke={themeColors.outline}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path d={PETAL_VEINS} fill="none" stroke={themeColors.petal} strokeOpacity={0.5} />
    </>
  );
}

function EmptyPetal(): ReactElement {
  return (
    <Path
      d={PETAL_OUTLINE}
      fill={themeColors.card}
      stroke={themeColors.mutedOutline}
      strokeWidth={1.8}
      strokeDasharray="4 4"
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  petal: { position: 'absolute' },
  disc: {
    borderWidth: OUTLINE_WIDTH,
    borderRadius: borderRadii.pill,
    borderColor: themeColors.outline,
    backgroundColor: themeColors.highlightFill,
  },
});
