import { paintStroke, paintWash } from '../../engine/brush';
import { lerp } from '../../engine/math';
import { BLUE_INK, OCHRE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';

/** The height of a tread and its riser at scale 1. */
const STEP_HEIGHT = 42;
const STONE = mixPigments(BLUE_INK, OCHRE, 0.35);

function paintStep(sheet: Sheet, density: number): void {
  const { random } = sheet;
  const left = random(-118, -80);
  const right = random(80, 118);
  const jointX = random(-60, 60);
  const nosing = `${left},19 ${left * 0.6},${random(19, 24)} ${right * 0.5},${random(19, 24)} ${right},18`;
  const outline = `${left + 22},-3 ${right - 22},-3 ${right},17 ${right - 3},39 0,42 ${left + 3},40 ${left},18`;
  const mask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: mixPigments(STONE, OCHRE, 0.6),
    density: random(0.05, 0.16),
    opacity: 1,
    roughness: 4,
    mottle: 0.8,
    rim: 1.5,
  });
  paintStroke(sheet, `${left},30 0,33 ${right},29`, {
    width: 21,
    pigment: STONE,
    density: density * random(0.3, 0.55),
    pressure: 1,
    load: [0.6, 0.8, 1.5],
    mottle: 0.8,
    granulation: 0.05,
    bleed: 4,
    softness: 0.5,
    mask,
  });
  paintStroke(sheet, nosing, {
    width: 5,
    density: density * random(0.5, 1),
    pressure: [0.2, 1, 0.2, 0.9, 0.3],
    dryness: [0.2, 0.5, 0.2],
    roughness: 2.5,
  });
  paintStroke(sheet, `${jointX},40 ${jointX},22 ${jointX * 0.85 + 4},6`, {
    width: 3.5,
    density: density * 0.6,
    pressure: [1, 0.8, 0.1],
  });
}

/** Paints steps, 200 units wide at scale 1, down `path` from its far end to its near end. */
export function paintStoneSteps(
  sheet: Sheet,
  path: string,
  farScale: number,
  nearScale: number,
): void {
  const points = sampleSpline(parsePoints(path), 1);
  const farY = points[0][1];
  const nearY = points[points.length - 1][1];
  let nextY = farY;
  for (const [x, y] of points) {
    if (y < nextY) continue;
    const nearness = (y - farY) / (nearY - farY);
    const scale = lerp(farScale, nearScale, nearness);
    paintStep(
      transformSheet(sheet, { x, y, scale, rotation: sheet.random(-0.06, 0.06) }),
      lerp(0.6, 1.1, nearness),
    );
    nextY = y + STEP_HEIGHT * scale;
  }
}
