import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { BLUE_INK, GAMBOGE, MALACHITE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, type Path } from '../../engine/spline';
import { paintBranches, type Branch } from './bark';

const BRANCHES: readonly Branch[] = [
  ['0,0 16,-70 -4,-150 22,-240 14,-340', 44],
  ['2,-140 60,-196 104,-212 160,-262', 19],
  ['4,-170 -40,-230 -60,-310', 17],
  ['20,-236 70,-290 92,-360', 13],
];
const SPRAY_CENTERS =
  '-50,-370 14,-392 84,-380 136,-338 -66,-300 -4,-326 62,-316 176,-282 116,-268 -44,-236 142,-226';

function paintFloret(sheet: Sheet): void {
  const petal = {
    width: 5.5,
    pigment: GAMBOGE,
    density: sheet.random(0.45, 1),
    opacity: 1,
    pressure: [1, 0.6, 1],
    roughness: 0.4,
    halo: 0,
  };
  paintStroke(sheet, '-3.6,0 3.6,0', petal);
  paintStroke(sheet, '0,-3.6 0,3.6', petal);
}

/** Paints one four-petal floret at each of `positions`. */
export function paintOsmanthusFlorets(sheet: Sheet, positions: Path): void {
  for (const [x, y] of parsePoints(positions)) {
    paintFloret(
      transformSheet(sheet, { x, y, rotation: sheet.random(0, 2), scale: sheet.random(0.8, 1.25) }),
    );
  }
}

function paintLeaves(sheet: Sheet): void {
  const { random } = sheet;
  for (let count = 0; count < 13; count++) {
    const leaf = transformSheet(sheet, {
      x: random(-20, 20),
      y: random(-12, 12),
      rotation: random(-0.9, 4),
    });
    paintStroke(leaf, '6,0 26,-3 48,2', {
      width: 16,
      pigment: mixPigments(MALACHITE, BLUE_INK, random(0.2, 0.7)),
      density: random(0.8, 1.9),
      opacity: 0.85,
      pressure: LEAF_PRESSURE,
      side: 0.4,
      roughness: 1,
    });
  }
}

/** Paints a flowering osmanthus, 430 units tall, that leans right. The origin is on the ground. */
export function paintOsmanthusTree(sheet: Sheet): void {
  const sprays = parsePoints(SPRAY_CENTERS).map(([x, y]) => transformSheet(sheet, { x, y }));
  for (const spray of sprays) {
    paintDot(spray, 0, 6, 50, {
      aspect: 0.7,
      pigment: mixPigments(MALACHITE, BLUE_INK, 0.5),
      density: 0.3,
      bleed: 10,
      softness: 0.7,
      roughness: 10,
      mottle: 0.7,
    });
  }
  paintBranches(sheet, BRANCHES, { density: 2, opacity: 0.8, isFlat: true, dryness: 0.25 });
  sprays.forEach(paintLeaves);
  for (const spray of sprays) {
    const cluster = transformSheet(spray, { rotation: sheet.random(0, 6) });
    paintOsmanthusFlorets(cluster, '0,0 12,-6 -11,-7 3,12 16,8 -13,9 32,22 -30,-20');
  }
}
