import { paintStroke, paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import {
  BLUE_INK,
  INDIGO,
  MALACHITE,
  OCHRE,
  mixPigments,
  type Pigment,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Point } from '../../engine/spline';
import type { Mask } from '../../engine/style';
import { paintGroundShadow } from '../../techniques/groundShadow';
import { paintBrokenEdge, paintMossDots, traceRoughEdge } from '../../techniques/terrainMarks';

/** `x` and `y` are the centre of the base. All values are sheet pixels. */
export type Boulder = readonly [x: number, y: number, width: number, height: number];

const MOSS_GREEN = mixPigments(MALACHITE, INDIGO, 0.3);
/** Percentages of the width and height. */
const SKYLINES = [
  '-50,0 -46,-44 -34,-62 -28,-92 -4,-100 20,-86 28,-56 44,-40 50,0',
  '-50,0 -42,-36 -22,-52 -10,-84 14,-100 34,-92 44,-56 50,0',
  '-50,0 -47,-60 -34,-98 -10,-92 8,-70 30,-64 44,-32 50,0',
];

function paintFacets(sheet: Sheet, skyline: readonly Point[], boulder: Boulder, mask: Mask): void {
  const { random } = sheet;
  const [centerX, baseY] = boulder;
  for (let index = 3; index < skyline.length - 2; index += Math.round(random(4, 8))) {
    const [x, top] = skyline[index];
    const y = top + (baseY - top) * random(0, 0.4);
    const lean = (x - centerX) * 0.2 - (baseY - y) * random(0, 0.45);
    const cleft = traceRoughEdge([
      [x, y],
      [x + lean * random(0.6, 1), y + (baseY - y) * 0.4],
      [x + lean, baseY + 12],
    ]);
    const width = random(26, 58);
    paintStroke(transformSheet(sheet, { x: width * 0.35 }), cleft, {
      width,
      pigment: BLUE_INK,
      density: random(0.2, 0.6),
      side: 1,
      dryness: [0.2, 0.35, 0.55],
      roughness: 3,
      bleed: 3,
      mask,
    });
    paintStroke(sheet, cleft, { width: random(4, 9), dryness: [0.25, 0.65], mask });
    if (random() < 0.4) paintMossDots(sheet, x, top);
  }
}

function paintBoulder(sheet: Sheet, boulder: Boulder, shape: string, pigment: Pigment): void {
  const [x, y, width, height] = boulder;
  const skyline = traceRoughEdge(
    parsePoints(shape).map(([percentX, percentY]): Point => [
      x + (percentX * width) / 100,
      y + (percentY * height) / 100,
    ]),
  );
  const base = `${x - width * 0.7},${y} ${x},${y + 10} ${x + width * 0.8},${y + 2}`;
  paintGroundShadow(sheet, base, { width: 34, pigment: BLUE_INK, density: 0.5 });
  const outline: Point[] = [...skyline, [x + width * 0.2, y + 10], [x - width * 0.25, y + 9]];
  const body = { isPolygon: true, mottle: 0.7, granulation: 0.06 };
  const mask = paintWash(sheet, outline, { ...body, pigment: OCHRE, density: 0.24, opacity: 1 });
  paintWash(sheet, outline, {
    ...body,
    pigment,
    density: 0.65,
    load: (_, pixelY) => 0.15 + smoothstep(y, y - height, pixelY),
  });
  paintFacets(sheet, skyline, boulder, mask);
  paintBrokenEdge(sheet, skyline, 1.5);
  paintStroke(sheet, base, { width: 7, density: 0.9, dryness: [0.5, 0.2, 0.6], roughness: 3 });
}

/** Paints inked `boulders` in order, with `pigment` on their tops. */
export function paintBoulders(
  sheet: Sheet,
  boulders: readonly Boulder[],
  pigment = MOSS_GREEN,
): void {
  boulders.forEach((boulder, index) =>
    paintBoulder(sheet, boulder, SKYLINES[index % SKYLINES.length], pigment),
  );
}
