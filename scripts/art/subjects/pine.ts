import { paintDot, paintStroke } from '../engine/brush';
import { BLUE_INK, INK, MALACHITE, OCHRE, mixPigments } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import { parsePoints } from '../engine/spline';
import type { StrokeOptions } from '../engine/style';

const TRUNK = '-6,34 14,-50 58,-95 66,-150 110,-195';
const BRANCHES = [
  '52,-90 110,-100 150,-84 215,-88',
  '64,-140 25,-152 -15,-146',
  '80,-168 130,-150 175,-152',
];
const FOLIAGE_CENTERS =
  '110,-205 70,-192 150,-196 180,-158 140,-156 -12,-152 26,-162 215,-94 172,-94 128,-106';
const BARK: StrokeOptions = {
  pigment: mixPigments(OCHRE, INK, 0.6),
  tipPigment: INK,
  density: 1.7,
  side: 0.4,
  dryness: 0.34,
  streak: 0.6,
  roughness: 2.5,
  opacity: 0.8,
};

function paintNeedleFan(sheet: Sheet, x: number, y: number): void {
  const { random } = sheet;
  const density = random(0.5, 1.4);
  for (let angle = -3.05; angle < 0; angle += random(0.2, 0.42)) {
    const rootX = x + random(-3, 3);
    const tipX = x + Math.cos(angle) * random(19, 30);
    const tipY = y + Math.sin(angle) * random(14, 22);
    paintStroke(sheet, `${rootX},${y} ${tipX},${tipY}`, {
      width: 1.8,
      density,
      pressure: [0.4, 1, 0.2],
      halo: 0.1,
    });
  }
}

/** Paints one pad of needles, about 80 units wide. */
export function paintPineFoliage(sheet: Sheet, x: number, y: number): void {
  paintDot(sheet, x, y - 8, 40, {
    aspect: 0.36,
    pigment: mixPigments(BLUE_INK, MALACHITE, 0.5),
    density: 0.45,
    bleed: 6,
    softness: 0.55,
    roughness: 9,
    mottle: 0.7,
  });
  for (const fanX of [x - 13, x + 13]) paintNeedleFan(sheet, fanX, y + sheet.random(-8, 7));
}

/** Paints a pine about 230 units tall that is rooted at the origin and leans to the right. */
export function paintPine(sheet: Sheet): void {
  paintStroke(sheet, TRUNK, { ...BARK, width: 22, pressure: [1, 0.75, 0.6, 0.25] });
  for (const branch of BRANCHES)
    paintStroke(sheet, branch, { ...BARK, width: 9, pressure: [1, 0.3] });
  for (const [x, y] of parsePoints(FOLIAGE_CENTERS)) paintPineFoliage(sheet, x, y);
}
