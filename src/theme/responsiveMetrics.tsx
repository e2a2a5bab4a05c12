import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, type ScaledSize } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { touchTargetSizes } from './tokens';

const WIDE_SCREEN_BREAKPOINT = 768;
const SHORT_SCREEN_BREAKPOINT = 720;
const LARGE_FONT_SCALE = 1.1;
const MAX_CONTENT_WIDTH = 720;
const MAX_SHORE_WIDTH = 1100;

type ResponsiveMetrics = {
  windowWidth: number;
  windowHeight: number;
  fontScale: number;
  /** Grids use fewer columns when this is true. */
  isFontLarge: boolean;
  /** Selects one of three values for a size: short phones, other phones and tablets. */
  sizeClass: 'compact' | 'regular' | 'wide';
  /** The height of the buttons in a footer. */
  buttonHeight: number;
  contentWidth: number;
  /** Horizontal padding that centres `contentWidth` in the window. */
  contentInset: number;
  shoreWidth: number;
  /** Space above a header and below a footer, safe area included. */
  topInset: number;
  bottomInset: number;
};

function getSizeClass(width: number, height: number): ResponsiveMetrics['sizeClass'] {
  if (height < SHORT_SCREEN_BREAKPOINT) return 'compact';
  return width >= WIDE_SCREEN_BREAKPOINT && height > width ? 'wide' : 'regular';
}

function computeMetrics(
  { width, height, fontScale }: ScaledSize,
  insets: EdgeInsets,
): ResponsiveMetrics {
  const padding = (width >= WIDE_SCREEN_BREAKPOINT ? 24 : 16) + Math.max(insets.left, insets.right);
  const contentWidth = Math.min(width - 2 * padding, MAX_CONTENT_WIDTH);
  const sizeClass = getSizeClass(width, height);

  return {
    windowWidth: width,
    windowHeight: height,
    fontScale,
    isFontLarge: fontScale > LARGE_FONT_SCALE,
    sizeClass,
    buttonHeight: sizeClass === 'wide' ? touchTargetSizes.widePrimary : touchTargetSizes.primary,
    contentWidth,
    contentInset: (width - contentWidth) / 2,
    shoreWidth: Math.min(width - 2 * padding, MAX_SHORE_WIDTH),
    topInset: insets.top + 8,
    bottomInset: Math.max(insets.bottom + 4, 12),
  };
}

const ResponsiveMetricsContext = createContext<ResponsiveMetrics | null>(null);

/** Subscribes to the window and the safe area once for the whole app. */
export function ResponsiveMetricsProvider({ children }: { children: ReactNode }): ReactElement {
  const dimensions = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const metrics = useMemo(() => computeMetrics(dimensions, insets), [dimensions, insets]);
  return <ResponsiveMetricsContext value={metrics}>{children}</ResponsiveMetricsContext>;
}

export function useResponsiveMetrics(): ResponsiveMetrics {
  const metrics = use(ResponsiveMetricsContext);
  if (!metrics) throw new Error('useResponsiveMetrics requires a ResponsiveMetricsProvider');
  return metrics;
}
