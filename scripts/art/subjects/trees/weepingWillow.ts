import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import { GAMBOGE, MALACHITE, OCHRE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Point } from '../../engine/spline';
import { createVerseMask } from '../../techniques/verseMask';
import { paintBranches, type Branch } from './bark';

const TRUNK: Branch = ['0,6 -6,-70 22,-170 16,-270 -8,-370', 66];
const LIMBS: readonly Branch[] = [
  ['-4,-350 -20,-470 14,-600 60,-720', 30],
  ['16,-260 80,-370 130,-480 200,-540', 28],
  ['10,-290 -60,-400 -100,-540', 22],
  ['-4,-540 70,-590 130,-650', 13],
  ['14,-600 10,-650 -4,-690', 9],
];
const ROOTS: readonly Branch[] = [
  ['10,-50 28,-10 62,12', 26],
  ['-16,-40 -30,-4 -56,14', 24],
  ['0,-30 6,4 18,24', 24],
];
/** The points from which a tress of several strands hangs. */
const TRESS_ORIGINS =
  '56,-715 -4,-690 126,-648 -100,-545 -10,-590 190,-535 -30,-400 100,-430 170,-510';
const STRANDS_PER_TRESS = 5;

const BARK_MASK = createVerseMask(0.055);
const FOLIAGE_MASK = createVerseMask(0.34);

function paintTrunk(sheet: Sheet): void {
  const [trunkPath] = TRUNK;
  const pressure = [0.95, 0.7, 0.66, 0.58, 0.36];
  paintStroke(sheet, trunkPath, {
    width: 62,
    pigment: OCHRE,
    density: 0.35,
    opacity: 0.9,
    pressure,
    isFlat: true,
    mask: BARK_MASK,
  });
  paintBranches(sheet, [TRUNK], {
    density: 0.85,
    roughness: 3,
    pressure,
    isFlat: true,
    mask: BARK_MASK,
  });
  paintBranches(sheet, [...LIMBS, ...ROOTS], {
    density: 0.8,
    load: [0.4, 1, 1, 1],
    mask: BARK_MASK,
  });
}

function traceStrand(sheet: Sheet, [x, y]: Point, sway: number): Point[] {
  const spread = Math.sign(x) * sheet.random(-60, 110);
  const length = Math.min(sheet.random(260, 470), -y - 90);
  return [
    [x, y],
    [x + spread * 0.45, y - Math.abs(spread) * 0.15],
    [x + spread * 0.9, y + length * 0.2],
    [x + spread + sway * 0.3, y + length * 0.6],
    [x + spread + sway, y + length],
  ];
}

function paintStrand(sheet: Sheet, strand: readonly Point[]): void {
  const { random } = sheet;
  const pigment = mixPigments(SAP_GREEN, random() < 0.35 ? GAMBOGE : MALACHITE, random(0, 0.5));
  const density = random(0.5, 1);
  paintStroke(sheet, strand, {
    width: 2.6,
    pigment,
    density: 0.34,
    opacity: 0.9,
    rim: 0,
    halo: 0,
    pressure: [1, 0.8, 0.4],
    roughness: 0.6,
  });
  for (const [index, [x, y]] of sampleSpline(strand, 21).slice(3).entries()) {
    if (random() < 0.2) continue;
    const offsetX = (index % 2 === 0 ? -1 : 1) * random(3, 13);
    const length = random(22, 36);
    // Opaque leaves replace each other, so overlaps never exceed the density of one leaf.
    paintStroke(
      sheet,
      `${x},${y} ${x + offsetX * 0.7},${y + length * 0.45} ${x + offsetX},${y + length}`,
      {
        width: 8,
        pigment,
        density: density * FOLIAGE_MASK(...sheet.transformPoint([x, y])),
        pressure: LEAF_PRESSURE,
        opacity: 0.9,
        rim: 0.15,
        halo: 0,
        roughness: 0.8,
      },
    );
  }
}

/**
 * Paints a willow, 760 px tall, rooted at the origin of a backdrop; its crown is pale behind the
 * verse. `sway` is the horizontal offset of the strand tips, in px.
 */
export function paintWeepingWillow(sheet: Sheet, sway: number): void {
  const strands = parsePoints(TRESS_ORIGINS).flatMap((origin) =>
    Array.from({ length: STRANDS_PER_TRESS }, () => traceStrand(sheet, origin, sway)),
  );
  for (const strand of strands.filter((_, index) => index % 2 === 0)) {
    paintStroke(sheet, strand.slice(1), {
      width: 80,
      pigment: SAP_GREEN,
      density: 0.055,
      opacity: 0.5,
      bleed: 16,
      softness: 1,
      mottle: 0.6,
    });
  }
  paintTrunk(sheet);
  for (const strand of strands) paintStrand(sheet, strand);
}
