import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import { lerp, smoothstep } from '../../engine/math';
import { WHITE, type Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';

const ROW_SPACING = 24;
/** Rows cycle through these positions, so that neighbouring ripples do not cross. */
const RIPPLE_START_XS = [170, 390, 610];
const RIPPLE: StrokeOptions = { pressure: LEAF_PRESSURE, dryness: [0.15, 0.52] };

function paintRipple(sheet: Sheet, pigment: Pigment): void {
  const { random } = sheet;
  const stepLength = random(44, 80);
  const traceRipple = (offsetY: number): Point[] =>
    [0, 1, 2, 3, 4].map((step) => [step * stepLength, offsetY + (step % 2) * random(3, 12)]);
  paintStroke(sheet, traceRipple(11), {
    ...RIPPLE,
    width: 26,
    pigment,
    density: random(0.1, 0.26),
    side: -0.6,
    bleed: 4,
    softness: 0.4,
  });
  paintStroke(sheet, traceRipple(0), {
    ...RIPPLE,
    width: random(3, 6),
    pigment: WHITE,
    opacity: random(0.45, 0.8),
  });
}

/** Paints ripples in mid-stream that grow from `topY` to the bottom of a backdrop. */
export function paintRiverCurrent(sheet: Sheet, topY: number, pigment: Pigment): void {
  for (let row = 0; topY + row * ROW_SPACING < sheet.height; row++) {
    const x = RIPPLE_START_XS[row % RIPPLE_START_XS.length] + sheet.random(-80, 80);
    const y = topY + row * ROW_SPACING;
    const scale = lerp(0.4, 1.4, smoothstep(topY, sheet.height, y));
    paintRipple(transformSheet(sheet, { x, y, scale }), pigment);
  }
}
