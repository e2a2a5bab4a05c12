import { paintStroke, paintWash } from '../../engine/brush';
import { sampleFractal } from '../../engine/noise';
import { BLUE_INK, INK, MALACHITE, OCHRE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { sampleProfile, type Path, type Point } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { paintGroundShadow } from '../../techniques/groundShadow';
import { paintBrokenEdge, paintMossDots, traceRoughEdge } from '../../techniques/terrainMarks';

const HEIGHT_PROFILE = [0.25, 0.95, 1, 0.8, 1, 0.85, 0.2];

/** Paints axe-cut strokes (斧劈皴) down from `edge`. */
function paintFaceTexture(sheet: Sheet, edge: readonly Point[], height: number, mask: Mask): void {
  const { random } = sheet;
  for (let index = 0; index < edge.length; index += Math.round(random(3, 13))) {
    const [x, y] = edge[index];
    const lean = height * random(-1.2, 0.5);
    const cleft = traceRoughEdge([
      [x, y],
      [x + lean * random(0.1, 0.8), y + height * 0.5],
      [x + lean, y + height * 1.2],
    ]);
    paintStroke(sheet, cleft, {
      width: height * random(0.5, 1.2),
      pigment: BLUE_INK,
      density: random(0.2, 0.55),
      side: -0.9,
      load: [1.3, 0.9, 0.3],
      dryness: [0.15, 0.4, 0.6],
      roughness: 3,
      bleed: 4,
      softness: 0.35,
      mask,
    });
    if (random() < 0.55) paintStroke(sheet, cleft, { width: 7, dryness: [0.2, 0.6], mask });
    if (random() < 0.3) paintMossDots(sheet, x, y);
  }
}

/** Paints the eroded face of a bank (坡岸), about `height` tall, below the turf edge `path`. */
export function paintEarthBank(sheet: Sheet, path: Path, height: number): void {
  const edge = traceRoughEdge(path);
  const foot = edge.map(([x, y], index): Point => {
    const variation = 1 + 0.8 * sampleFractal(x / 150, y / 200, 3);
    return [x, y + height * variation * sampleProfile(HEIGHT_PROFILE, index / edge.length)];
  });
  paintGroundShadow(sheet, foot, {
    width: height * 0.7,
    pigment: BLUE_INK,
    bleed: 12,
    softness: 1,
  });
  const mask = paintWash(sheet, [...edge, ...[...foot].reverse()], {
    isPolygon: true,
    pigment: mixPigments(OCHRE, INK, 0.16),
    density: 0.38,
    opacity: 1,
    mottle: 0.8,
    roughness: 3,
    granulation: 0.05,
  });
  paintStroke(sheet, edge, {
    width: height * 0.55,
    pigment: SAP_GREEN,
    tipPigment: MALACHITE,
    density: 0.45,
    pressure: [0.4, 1, 0.5, 1, 0.4],
    roughness: 8,
    bleed: 8,
    softness: 0.6,
    mottle: 0.8,
    granulation: 0.05,
  });
  paintFaceTexture(sheet, edge, height, mask);
  paintBrokenEdge(sheet, edge, 1.3);
  paintBrokenEdge(sheet, foot, 0.7);
}
