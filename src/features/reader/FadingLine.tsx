import { memo, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { CharacterCell } from '../../components/verse/CharacterCell';
import { VerseLine } from '../../components/verse/VerseLine';
import type { Poem } from '../../content/types';

/** The fraction of a line's duration in which one character fades in. */
const CHARACTER_FADE_FRACTION = 0.4;

type Props = {
  poem: Poem;
  lineIndex: number;
  /** Runs from 0 to 1 over the whole poem. Each line takes an equal share. */
  poemProgress: Animated.Value;
  isHighlighted: boolean;
  onPress(lineIndex: number): void;
};

/** A line whose characters fade in from left to right. */
export const FadingLine = memo(function FadingLine({
  poem,
  lineIndex,
  poemProgress,
  isHighlighted,
  onPress,
}: Props): ReactElement {
  function getOpacity(cellIndex: number): Animated.AnimatedInterpolation<number> {
    const lastCellIndex = poem.lines[lineIndex].length - 1;
    const start = lineIndex + (cellIndex / lastCellIndex) * (1 - CHARACTER_FADE_FRACTION);
    const end = start + CHARACTER_FADE_FRACTION;
    return poemProgress.interpolate({
      inputRange: [start / poem.lines.length, end / poem.lines.length],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });
  }

  return (
    <VerseLine
      poem={poem}
      lineIndex={lineIndex}
      isHighlighted={isHighlighted}
      onPress={onPress}
      renderCell={(cellProps, cellIndex) => (
        <Animated.View testID="fading-character" style={{ opacity: getOpacity(cellIndex) }}>
          <CharacterCell {...cellProps} />
        </Animated.View>
      )}
    />
  );
});
