import { paintDot, paintStroke } from '../../engine/brush';
import { BLUE_INK, INK, MALACHITE, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';
import { BARK } from './bark';

const TRUNK = '-4,30 14,-50 8,-130 48,-200 52,-270 104,-340';
const BRANCHES = [
  '30,-172 100,-196 160,-178 260,-186',
  '50,-236 6,-256 -60,-244',
  '60,-286 130,-268 215,-280',
  '10,-130 -30,-160 -70,-156',
];
const FOLIAGE_PADS = [
  '100,-368 140,-360 58,-352 98,-346 176,-344 140,-340',
  '176,-294 222,-284 138,-280 184,-274',
  '-20,-278 18,-268 -62,-258 -22,-256',
  '176,-212 220,-208 130,-202 270,-192 228,-186 184,-190',
  '-40,-178 -74,-164',
];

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

function paintTrunk(sheet: Sheet): void {
  const { random } = sheet;
  const trunk = { ...BARK, width: 46, pressure: [1.1, 0.8, 0.7, 0.5, 0.2] };
  const mask = paintStroke(sheet, TRUNK, {
    ...trunk,
    pigment: mixPigments(OCHRE, INK, 0.22),
    tipPigment: null,
    density: 0.75,
    dryness: 0,
    opacity: 1,
    rim: 1.6,
  });
  paintStroke(sheet, TRUNK, { ...trunk, density: 0.55, side: 1, dryness: 0.42 });
  for (const [centerX, y] of sampleSpline(parsePoints(TRUNK), 11)) {
    const x = centerX + random(-14, 12);
    const barkScale = `${x + 3},${y - 8} ${x - 4},${y - 3} ${x - 3},${y + 6} ${x + 5},${y + 5}`;
    paintStroke(sheet, barkScale, { width: 2.8, density: random(0.4, 0.9), dryness: 0.3, mask });
  }
}

/** Paints a close-up pine, 390 units tall, rooted at the origin, with a long bough to the right. */
export function paintPine(sheet: Sheet): void {
  for (const branch of BRANCHES)
    paintStroke(sheet, branch, { ...BARK, width: 15, opacity: 1, dryness: 0.2 });
  paintTrunk(sheet);
  for (const [x, y] of FOLIAGE_PADS.flatMap(parsePoints)) paintPineFoliage(sheet, x, y);
}
