import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import { GAMBOGE, MALACHITE, OCHRE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Point, type Profile } from '../../engine/spline';
import { paintBranches, type Branch } from './bark';

const TRUNK: Branch = ['0,6 -8,-70 14,-150 28,-240', 66];
const LIMBS: readonly Branch[] = [
  ['24,-210 40,-320 74,-400 124,-416', 28],
  ['20,-190 -20,-290 -70,-336 -120,-326', 24],
  ['26,-220 96,-316 170,-350 230,-330', 22],
  ['38,-310 10,-376 -34,-392', 13],
];
const ROOTS: readonly Branch[] = [
  ['10,-50 28,-10 62,12', 26],
  ['-16,-40 -30,-4 -56,14', 24],
  ['0,-30 6,4 18,24', 24],
];
const STRAND_SPACING = 12;

function paintWood(sheet: Sheet, [path, width]: Branch, pressure: Profile): void {
  const style = { pressure, isFlat: true };
  paintStroke(sheet, path, {
    ...style,
    width: width - 4,
    pigment: OCHRE,
    density: 0.4,
    opacity: 1,
    rim: 0,
  });
  paintBranches(sheet, [[path, width]], { ...style, density: 0.85, roughness: 3 });
}

function paintTrunk(sheet: Sheet, lowBoughs: readonly Branch[]): void {
  for (const bough of lowBoughs) paintWood(sheet, bough, [1, 0.8, 0.6, 0.45, 0.15]);
  paintWood(sheet, TRUNK, [0.95, 0.74, 0.72, 0.62, 0.36]);
  paintBranches(sheet, ROOTS, { density: 0.8, load: [0.4, 1, 1, 1] });
}

function traceStrand(sheet: Sheet, [x, y]: Point, sway: number): Point[] {
  const spread = Math.sign(x - 40) * sheet.random(-10, 60);
  const length = Math.min(sheet.random(170, 340), -y - 60);
  return [
    [x, y],
    [x + spread * 0.45, y - Math.abs(spread) * 0.3],
    [x + spread * 0.9, y + length * 0.2],
    [x + spread + sway * 0.3, y + length * 0.6],
    [x + spread + sway, y + length],
  ];
}

function paintStrand(sheet: Sheet, strand: readonly Point[]): void {
  const { random } = sheet;
  const pigment = mixPigments(SAP_GREEN, random() < 0.35 ? GAMBOGE : MALACHITE, random(0, 0.5));
  const density = random(0.55, 1.2);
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
  for (const [index, [x, y]] of sampleSpline(strand, 21).slice(1).entries()) {
    if (random() < 0.2) continue;
    const offsetX = (index % 2 === 0 ? -1 : 1) * random(3, 13);
    const length = random(22, 36);
    paintStroke(
      sheet,
      `${x},${y} ${x + offsetX * 0.7},${y + length * 0.45} ${x + offsetX},${y + length}`,
      {
        width: 8,
        pigment,
        density,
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
 * Paints a willow, 440 units tall, rooted at the origin. `sway` offsets the strand tips in x.
 * `lowBoughs` fork from the trunk in front of the foliage.
 */
export function paintWeepingWillow(
  sheet: Sheet,
  sway: number,
  lowBoughs: readonly Branch[] = [],
): void {
  const strands = LIMBS.flatMap(([path]) => {
    const nodes = sampleSpline(parsePoints(path), STRAND_SPACING);
    return nodes.slice(Math.floor(nodes.length / 2)).map((node) => traceStrand(sheet, node, sway));
  });
  for (const strand of strands.filter((_, index) => index % 2 === 0)) {
    paintStroke(sheet, strand.slice(1), {
      width: 80,
      pigment: SAP_GREEN,
      density: 0.12,
      opacity: 0.5,
      bleed: 16,
      softness: 1,
      mottle: 0.6,
    });
  }
  paintBranches(sheet, LIMBS, { density: 1.1 });
  for (const strand of strands) paintStrand(sheet, strand);
  paintTrunk(sheet, lowBoughs);
}
