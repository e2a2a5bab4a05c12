import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { HEADER_HEIGHT } from './ScreenHeader';

const BACKDROP_ASPECT_RATIO = 1170 / 2532;
/** In a wider window the painting is centred between paper margins, which keeps room for verse. */
const MAX_VISIBLE_ASPECT_RATIO = 0.76;
/** Fractions of a backdrop's height: it is pale down to the first; its subject ends at the second. */
const TEXT_ZONE_END = 0.66;
const SUBJECT_END = 0.87;
/** Leaves room for one notice or instruction above the footer's buttons. */
const PAGE_BOTTOM_MARGIN = 44;

type BackdropLayout = {
  frame: { top: number; left: number; width: number; height: number };
  /** The height below the header in which text is legible directly on the painting. */
  textZoneHeight: number;
  /** The height below the header that a poem may fill when it is too long for the text zone. */
  pageHeight: number;
  subjectHeight: number;
};

/** Scales and crops the painting so that its subject stays above the footer. */
export function useBackdropLayout(): BackdropLayout {
  const { windowWidth, windowHeight, topInset, bottomInset, buttonHeight } = useResponsiveMetrics();
  const coveredWidth = Math.min(windowWidth, windowHeight * MAX_VISIBLE_ASPECT_RATIO);
  const height = Math.max(windowHeight, coveredWidth / BACKDROP_ASPECT_RATIO);
  const width = height * BACKDROP_ASPECT_RATIO;

  const footerTop = windowHeight - bottomInset - buttonHeight;
  const preferredTop = footerTop - height * SUBJECT_END;
  const top = Math.min(0, Math.max(windowHeight - height, preferredTop));

  return {
    frame: { top, left: (windowWidth - width) / 2, width, height },
    textZoneHeight: Math.floor(top + height * TEXT_ZONE_END - topInset - HEADER_HEIGHT),
    pageHeight: Math.floor(footerTop - PAGE_BOTTOM_MARGIN - topInset - HEADER_HEIGHT),
    subjectHeight: height * (SUBJECT_END - TEXT_ZONE_END),
  };
}
