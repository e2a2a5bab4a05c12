import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, INK, ROUGE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintBranches, type Branch } from './bark';

const PETAL_COUNT = 5;
const PETAL_EDGE = '-5,-5 -7,-11 0,-16 7,-11 5,-5';

function paintBlossom(sheet: Sheet): void {
  for (let index = 0; index < PETAL_COUNT; index++) {
    const petal = transformSheet(sheet, { rotation: (2 * Math.PI * index) / PETAL_COUNT });
    paintDot(petal, 0, -8.5, 7.4, { ...WHITE_FILL, jitter: 0.05, roughness: 0.3 });
    paintStroke(petal, PETAL_EDGE, { width: 1.7, density: 0.7, roughness: 0.3, halo: 0 });
  }
  paintDot(sheet, 0, 0, 4.4, { pigment: GAMBOGE, density: 1.1, opacity: 1, roughness: 0.5 });
  paintDot(sheet, 0, 0, 1.6, { pigment: ROUGE, roughness: 0 });
}

function paintBud(sheet: Sheet): void {
  paintDot(sheet, 0, 2, 6, { pigment: mixPigments(ROUGE, INK, 0.4), density: 1.2, roughness: 0.3 });
  paintDot(sheet, 0, 0, 5, { ...WHITE_FILL, roughness: 0.3 });
}

/** Paints a leafless plum tree with white blossom along each of `branches`. */
export function paintPlumTree(sheet: Sheet, trunk: Branch, branches: readonly Branch[]): void {
  const { random } = sheet;
  paintBranches(sheet, [trunk, ...branches], {
    density: 2.2,
    opacity: 0.85,
    dryness: [0.2, 0.33, 0.1],
    isFlat: true,
  });
  for (const [path] of branches) {
    const nodes = sampleSpline(parsePoints(path), 40).slice(1);
    nodes.forEach(([x, y], index) => {
      const node = transformSheet(sheet, {
        x: x + random(-9, 9),
        y: y + random(-9, 9),
        rotation: random(0, 6),
        scale: random(0.8, 1.15),
      });
      const isBud = index === nodes.length - 1 || random() < 0.2;
      if (isBud) paintBud(node);
      else paintBlossom(node);
    });
  }
}
