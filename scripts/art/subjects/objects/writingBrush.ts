import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';

const TUFT = '0,0 0,0 -13,-22 -15,-46 -8,-62 8,-62 15,-46 11,-22';
const HANDLE = '-8,-66 -7,-190 7,-190 8,-66';
const EDGE = { width: 3, density: 1.5, pressure: [0.7, 1, 0.6], roughness: 0.4 };

/** Paints an upright writing brush, 200 long, with its inked tip at the origin. */
export function paintWritingBrush(sheet: Sheet): void {
  const fill = { opacity: 1, roughness: 0.4 };
  const mask = paintWash(sheet, TUFT, { ...fill, pigment: OCHRE, density: 0.12 });
  paintDot(sheet, 0, -12, 28, { density: 2.6, bleed: 3, softness: 1, roughness: 4, mask });
  paintStroke(sheet, `${TUFT} 0,0`, EDGE);
  paintWash(sheet, HANDLE, { ...fill, pigment: mixPigments(OCHRE, GAMBOGE, 0.4), isPolygon: true });
  for (const path of ['-8,-66 -7,-190', '8,-66 7,-190', '-7,-132 7,-132']) {
    paintStroke(sheet, path, EDGE);
  }
  for (const cap of ['0,-62 0,-76', '0,-184 0,-196']) {
    paintStroke(sheet, cap, {
      ...fill,
      width: 20,
      pigment: mixPigments(OCHRE, INK, 0.4),
      density: 1.8,
      pressure: 1,
      isFlat: true,
    });
  }
}
