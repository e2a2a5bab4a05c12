import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleProfile, sampleSpline } from '../../engine/spline';

const STALK = '0,0 -4,-180 -20,-330 -52,-392 -88,-394';
const EAR = '-82,-396 -120,-374 -144,-326 -150,-268';
const EAR_PRESSURE = [0.45, 1, 0.95, 0.75, 0.3];
const EAR_WIDTH = 32;
const LEAVES = [
  '-2,-60 -56,-150 -140,-150',
  '-2,-130 44,-226 116,-230',
  '-8,-210 -48,-256 -100,-226',
  '-12,-270 14,-348 64,-384',
];
const OLIVE = mixPigments(SAP_GREEN, INK, 0.25);

function paintEar(sheet: Sheet): void {
  const { random } = sheet;
  paintStroke(sheet, EAR, {
    width: EAR_WIDTH,
    pigment: mixPigments(GAMBOGE, OCHRE, 0.2),
    density: 0.85,
    pressure: EAR_PRESSURE,
    side: -0.4,
    opacity: 0.95,
    roughness: 6,
    bleed: 3,
  });
  const centers = sampleSpline(parsePoints(EAR), 2.2);
  centers.forEach(([x, y], index) => {
    const radius = 0.45 * EAR_WIDTH * sampleProfile(EAR_PRESSURE, index / centers.length);
    paintDot(sheet, x + random(-radius, radius), y + random(-radius, radius), random(4.5, 7), {
      pigment: mixPigments(GAMBOGE, OCHRE, random(0.05, 0.5)),
      density: random(0.5, 0.9),
      opacity: 0.8,
      rim: 1.2,
    });
  });
}

/** Paints a stalk, 410 units tall, whose ripe ear hangs to the left. The origin is its root. */
export function paintMillet(sheet: Sheet): void {
  paintStroke(sheet, STALK, {
    width: 8,
    pigment: OLIVE,
    pressure: [1, 0.8, 0.5],
    load: [0.3, 1, 1.2],
    dryness: [0.4, 0.1],
    roughness: 0.8,
  });
  for (const leaf of LEAVES) {
    paintStroke(sheet, leaf, {
      width: sheet.random(16, 24),
      pigment: mixPigments(OLIVE, GAMBOGE, sheet.random(0, 0.4)),
      density: sheet.random(0.5, 0.95),
      pressure: LEAF_PRESSURE,
      side: 0.5,
      dryness: [0, 0.1, 0.5],
      opacity: 0.5,
      bleed: 3,
    });
  }
  paintEar(sheet);
}
