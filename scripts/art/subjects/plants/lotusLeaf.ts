import { createResist, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { sampleNoise } from '../../engine/noise';
import {
  INDIGO,
  INK,
  MALACHITE,
  SAP_GREEN,
  mixPigments,
  type Pigment,
} from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';

interface LotusLeaf {
  /** Height divided by width. */
  aspect: number;
  /** Distance by which the edge hangs below the centre, in px. */
  droop: number;
  density: number;
  pigment?: Pigment;
  tipPigment?: Pigment;
}

/** Maps polar coordinates to the sheet; `fraction` is 0 at the centre and 1 at the edge. */
type LeafProjection = (angle: number, fraction: number) => Point;

/** Pigments of a fresh green leaf. A leaf without them is painted in ink. */
export const GREEN_LEAF = {
  pigment: mixPigments(SAP_GREEN, INDIGO, 0.22),
  tipPigment: mixPigments(MALACHITE, INK, 0.55),
};

const GREEN_INK = mixPigments(MALACHITE, INK, 0.62);
const RADIUS = 200;
const SECTOR_COUNT = 11;

function paintBlade(
  sheet: Sheet,
  leaf: LotusLeaf,
  angles: readonly number[],
  projectPoint: LeafProjection,
): void {
  const { random } = sheet;
  const { aspect, density, pigment = GREEN_INK, tipPigment = INK } = leaf;
  const resist = createResist(sheet);
  const outline = [...angles]
    .sort((first, second) => first - second)
    .map((angle) => projectPoint(angle, 1));
  paintWash(sheet, outline, {
    pigment,
    density: 0.2 * density,
    opacity: 1,
    bleed: 7,
    softness: 0.6,
    roughness: 7,
    mottle: 0.8,
  });
  for (const angle of angles) {
    const load = random(0.45, 1.25) + 0.25 * Math.sin(angle);
    const wetness: StrokeOptions =
      random() < 0.3
        ? { dryness: [0.1, 0.25, 0.48], bleed: 2, roughness: 2 }
        : { bleed: 9, softness: 0.45, roughness: 6 };
    // Far-side strokes are straight: a path that curves tighter than its radius overlaps itself.
    const fractions = Math.sin(angle) < -0.5 ? [0.08, 1] : [0.08, 0.4, 0.7, random(0.88, 1.03)];
    const path = fractions.map((fraction) => projectPoint(angle, fraction));
    paintStroke(sheet, path, {
      ...wetness,
      width: random(115, 145) * Math.hypot(Math.sin(angle), aspect * Math.cos(angle)),
      pressure: [0.15, 0.55, 0.9, 0.92],
      load: [0.35 * load, 0.9 * load, 1.2 * load],
      pigment,
      tipPigment,
      density,
      resist,
      isFlat: true,
      side: random(0.1, 0.55),
      halo: 0.4,
      mottle: 0.75,
      granulation: 0.18,
    });
  }
}

function paintVein(
  sheet: Sheet,
  density: number,
  angle: number,
  projectPoint: LeafProjection,
): void {
  const { random } = sheet;
  const style: StrokeOptions = {
    width: random(3, 6),
    density: random(0.6, 1.3) * density,
    dryness: [0.1, 0.45],
    bleed: 4,
    softness: 0.45,
    roughness: 3,
  };
  const vein = [random(0.1, 0.2), 0.4, 0.6, random(0.7, 0.92)].map((fraction) =>
    projectPoint(angle + random(0.15, 0.25), fraction),
  );
  paintStroke(sheet, vein, style);
  if (random() < 0.7) {
    const fork = [
      projectPoint(angle + 0.2, 0.5),
      projectPoint(angle + 0.34, 0.68),
      projectPoint(angle + 0.42, 0.86),
    ];
    paintStroke(sheet, fork, { ...style, width: 3 });
  }
}

/** Paints a leaf of radius 200 around the origin from wet side-loaded strokes. */
export function paintLotusLeaf(sheet: Sheet, leaf: LotusLeaf): void {
  const { random } = sheet;
  const { aspect, droop, density } = leaf;
  const phase = random(0, 99);
  const projectPoint: LeafProjection = (angle, fraction) => {
    const undulation = sampleNoise(Math.cos(angle) * 1.6 + phase, Math.sin(angle) * 1.6);
    const radius = RADIUS * fraction * (1 + 0.24 * undulation);
    return [
      Math.cos(angle) * radius,
      Math.sin(angle) * radius * aspect + droop * fraction * (1.6 * fraction - 0.6),
    ];
  };
  // Interleaved order makes the resist leave water lines on both sides of the early sectors.
  const angles = Array.from({ length: SECTOR_COUNT }, (_, index) => {
    const sectorIndex = (index * 4) % SECTOR_COUNT;
    return (sectorIndex / SECTOR_COUNT) * 2 * Math.PI + random(-0.14, 0.14);
  });
  paintBlade(sheet, leaf, angles, projectPoint);
  for (const angle of angles.slice(0, 9)) paintVein(sheet, density, angle, projectPoint);
  paintDot(sheet, 0, 0, 6, { aspect: 0.7, jitter: 0.4, density: 1.8 * density, bleed: 4 });
}
