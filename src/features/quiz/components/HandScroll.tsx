import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { themeColors } from '../../../theme/colors';
import { OUTLINE_WIDTH } from '../../../theme/tokens';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';
import { CappedFlexArea } from './CappedFlexArea';

const SCROLL_METRICS = {
  compact: { minHeight: 136, maxHeight: 190, rollerWidth: 10, mountWidth: 3 },
  regular: { minHeight: 180, maxHeight: 236, rollerWidth: 14, mountWidth: 7 },
  wide: { minHeight: 280, maxHeight: 360, rollerWidth: 24, mountWidth: 16 },
};

/** Returns the width of the paper inside a `HandScroll`. */
export function usePanelContentWidth(): number {
  const { contentWidth, sizeClass } = useResponsiveMetrics();
  const { rollerWidth, mountWidth } = SCROLL_METRICS[sizeClass];
  return contentWidth - 2 * (rollerWidth + mountWidth);
}

type Props = { children: ReactNode };

/** An open Chinese hand scroll: paper on a silk mount between two rollers. */
export function HandScroll({ children }: Props): ReactElement {
  const { sizeClass } = useResponsiveMetrics();
  const { minHeight, maxHeight, rollerWidth, mountWidth } = SCROLL_METRICS[sizeClass];

  return (
    <CappedFlexArea flexGrow={1} maxHeight={maxHeight}>
      <View style={[styles.scroll, { minHeight }]}>
        <Roller width={rollerWidth} />
        <LinearGradient
          colors={[themeColors.scrollMount, themeColors.tag, themeColors.scrollMount]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.mount, { padding: mountWidth, marginVertical: rollerWidth }]}
        >
          <View style={styles.paper}>{children}</View>
        </LinearGradient>
        <Roller width={rollerWidth} />
      </View>
    </CappedFlexArea>
  );
}

const Roller = memo(function Roller({ width }: { width: number }): ReactElement {
  const outline = { stroke: themeColors.outline, strokeWidth: 1.6 };

  return (
    <View aria-hidden style={{ width }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 14 220"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Rect x={3} y={1} width={8} height={218} rx={4} fill={themeColors.highlight} {...outline} />
        <Rect
          x={0.8}
          y={9}
          width={12.4}
          height={202}
          rx={3}
          fill={themeColors.secondary}
          {...outline}
        />
        <Path
          d="M4.5 16V204"
          stroke={themeColors.card}
          strokeOpacity={0.3}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, flexDirection: 'row' },
  mount: {
    flex: 1,
    borderTopWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: themeColors.outline,
  },
  paper: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingVertical: 2,
    backgroundColor: themeColors.card,
    boxShadow: `0px 0px 0px 1px ${themeColors.shadow}`,
  },
});
