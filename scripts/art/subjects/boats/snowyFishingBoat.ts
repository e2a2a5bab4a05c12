import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { INK, VERMILION } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintCreel, paintFisherman } from '../people/fisherman';
import { paintReflection } from '../water/reflection';
import { paintSampan } from './sampan';

function paintFishingLine(sheet: Sheet): void {
  paintStroke(sheet, '0,0 2,110 0,210', { ...WHITE_FILL, width: 2, pressure: 1, roughness: 0 });
  for (const ripple of ['-14,212 -26,220 0,226 26,220 16,212', '-44,218 -30,234 10,238 46,226']) {
    paintStroke(sheet, ripple, {
      ...WHITE_FILL,
      opacity: 0.7,
      width: 3.5,
      pressure: LEAF_PRESSURE,
    });
  }
  paintDot(sheet, 0, 210, 6, {
    aspect: 1.5,
    pigment: VERMILION,
    opacity: 1,
    jitter: 0,
    roughness: 0,
  });
}

/** Paints an angler in a snow-covered boat. The origin is the centre of its waterline. */
export function paintSnowyFishingBoat(sheet: Sheet): void {
  const boat = transformSheet(sheet, { scale: 0.86 });
  paintReflection(boat, 0, 10, 420, 100, INK, 0.5);
  paintSampan(boat, () => {
    paintCreel(transformSheet(sheet, { x: 112, y: -36 }));
    paintFisherman(transformSheet(sheet, { x: -20, y: -30 }));
  });
  for (const drift of ['-238,-72 -196,-60 -140,-49', '242,-82 204,-66 150,-50']) {
    paintStroke(boat, drift, {
      ...WHITE_FILL,
      width: 22,
      pressure: [0.5, 1, 0.8, 0.2],
      roughness: 4,
    });
  }
  paintFishingLine(transformSheet(sheet, { x: -350, y: -190 }));
}
