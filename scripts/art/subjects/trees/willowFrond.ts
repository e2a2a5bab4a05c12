import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import { GAMBOGE, INDIGO, INK, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { sampleSpline, type Point } from '../../engine/spline';

interface WillowFrond {
  x: number;
  y: number;
  length: number;
  /** Horizontal offset of the tip, in px. */
  sway: number;
  density: number;
}

const LEAF_SPACING = 17;

function paintLeaves(sheet: Sheet, stem: readonly Point[], frond: WillowFrond): void {
  const { random } = sheet;
  const { length, sway, density } = frond;
  const nodes = sampleSpline(stem, LEAF_SPACING).slice(2);
  for (const [index, [x, y]] of nodes.entries()) {
    if (random() < 0.2) continue;
    const angle = (index % 2 === 0 ? -1 : 1) * random(0.1, 0.7) + sway / length;
    const size = random(32, 78) * (1 - (0.4 * index) / nodes.length);
    const leaf: Point[] = [
      [x, y],
      [x + Math.sin(angle) * size * 0.6, y + size * 0.42],
      [x + Math.sin(angle) * size * 0.9, y + size * Math.cos(angle * 0.6)],
    ];
    paintStroke(sheet, leaf, {
      width: size * random(0.15, 0.22),
      pressure: LEAF_PRESSURE,
      pigment: mixPigments(SAP_GREEN, random() < 0.5 ? GAMBOGE : INDIGO, random(0, 0.35)),
      density: density * random(0.55, 1.15),
      load: [1.25, 0.9, 0.7],
      side: 0.4,
      bleed: 3,
      rim: 0.6,
      softness: density < 0.5 ? 0.45 : 0.1,
    });
  }
}

/** Paints a close-up frond that arches to the right from (`x`, `y`) and hangs `length` px. */
export function paintWillowFrond(sheet: Sheet, frond: WillowFrond): void {
  const { x, y, length, sway, density } = frond;
  const arch = sheet.random(10, 50);
  const stem: Point[] = [
    [x, y],
    [x + arch * 0.7, y + length * 0.12],
    [x + arch + sway * 0.15, y + length * 0.45],
    [x + arch + sway * 0.5, y + length * 0.75],
    [x + arch + sway, y + length],
  ];
  paintStroke(sheet, stem, {
    width: 60,
    pigment: SAP_GREEN,
    density: 0.07,
    bleed: 18,
    softness: 1,
    mottle: 0.8,
  });
  paintStroke(sheet, stem, {
    width: 3,
    pigment: mixPigments(SAP_GREEN, INK, 0.6),
    density,
    pressure: [1, 0.6, 0.3],
    dryness: 0.3,
    roughness: 0.7,
  });
  paintLeaves(sheet, stem, frond);
}
