import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createDryLine, createFill, createLine } from '../drawing/pathLayer';
import { PathLayers } from '../drawing/PathLayers';
import { getSlipGeometry, SLIP_SIZE } from './slipGeometry';
import { slipColors } from './slipPalette';

export const SHADOW_OFFSET = { x: 2, y: 3 };

const VIEW_BOX = `0 0 ${SLIP_SIZE.width + SHADOW_OFFSET.x} ${SLIP_SIZE.height + SHADOW_OFFSET.y}`;

type Props = { index: number; washColor: string; isPressed: boolean };

/** Fills its parent with deckled paper whose edge and lower corner are brushed with `washColor`. */
export const PaperSlip = memo(function PaperSlip({
  index,
  washColor,
  isPressed,
}: Props): ReactElement {
  const washGradientId = useId();
  const { sheet, border, bristles, fibres } = getSlipGeometry(index);
  const paperColor = isPressed ? slipColors.pressedPaper : slipColors.paper;

  return (
    <View aria-hidden style={styles.slip}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={washGradientId} x1="40%" y1="40%" x2="80%" y2="110%">
            <Stop offset={0.15} stopColor={washColor} stopOpacity={0} />
            <Stop offset={1} stopColor={washColor} stopOpacity={0.3} />
          </LinearGradient>
        </Defs>
        <Path
          d={sheet}
          fill={slipColors.shadow}
          fillOpacity={isPressed ? 0 : 0.55}
          transform={`translate(${SHADOW_OFFSET.x} ${SHADOW_OFFSET.y})`}
        />
        <Path
          d={sheet}
          fill={paperColor}
          stroke={paperColor}
          strokeOpacity={0.4}
          strokeWidth={1.6}
        />
        <PathLayers
          layers={[
            createFill(`url(#${washGradientId})`, sheet),
            createLine(slipColors.fibre, 0.4, fibres, 0.22),
            createFill(washColor, border, 0.45),
            createDryLine(washColor, 0.6, bristles, 0.5),
          ]}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  slip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: -SHADOW_OFFSET.x,
    bottom: -SHADOW_OFFSET.y,
    pointerEvents: 'none',
  },
});
