import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { sampleFractal } from '../../engine/noise';
import { GAMBOGE, type Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import {
  parsePoints,
  sampleProfile,
  type Path,
  type Point,
  type Profile,
} from '../../engine/spline';

interface DeepWash {
  pigment: Pigment;
  /** Reached about `transitionHeight` px below `startY`. */
  density: number;
  /** The upper edge, as a profile from the left of the sheet to the right. */
  startY: Profile;
  transitionHeight: number;
}

const FULL_SHEET = '-20,-20 1190,-20 1190,2552 -20,2552';
const BELOW_VERSE = '-20,1500 1190,1500 1190,2552 -20,2552';
const EDGELESS_WASH = { isPolygon: true, rim: 0, halo: 0 };
const STARLIGHT = { pigment: GAMBOGE, density: 0.16, opacity: 1, roughness: 0.5, rim: 0, halo: 0 };

function getPaleLoad(x: number, y: number): number {
  const cloudiness = sampleFractal(x / 480, (y + x * 0.08) / 120, 5);
  const edgeLoad = Math.max(smoothstep(700, 60, y), smoothstep(1000, 1640, y));
  return 0.7 + 0.24 * edgeLoad + 0.08 * cloudiness - 0.1 * smoothstep(0.1, 0.2, cloudiness);
}

/** Covers a backdrop with a cloudy wash. A `density` of up to about 0.28 keeps verse legible. */
export function paintPaleSky(sheet: Sheet, pigment: Pigment, density: number): void {
  paintWash(sheet, FULL_SHEET, {
    ...EDGELESS_WASH,
    pigment,
    density,
    load: getPaleLoad,
    mottle: 0.08,
    granulation: 0.04,
  });
}

/** Darkens the sky and water below the verse of a backdrop. */
export function paintDeepWash(
  sheet: Sheet,
  { startY, transitionHeight, ...color }: DeepWash,
): void {
  paintWash(sheet, BELOW_VERSE, {
    ...EDGELESS_WASH,
    ...color,
    load: (x, y) => {
      const depth = y - sampleProfile(startY, x / sheet.width);
      const variation = 1 + 0.6 * sampleFractal(x / 380 + 7, y / 52, 5);
      return smoothstep(0, transitionHeight, depth * variation);
    },
    mottle: 0.2,
    granulation: 0.05,
  });
}

function paintStar(sheet: Sheet, hasRays: boolean): void {
  paintDot(sheet, 0, 0, 3.6, STARLIGHT);
  if (!hasRays) return;
  for (const ray of ['-11,0 11,0', '0,-14 0,14']) {
    paintStroke(sheet, ray, { ...STARLIGHT, width: 5.5, pressure: [0.05, 0.4, 1, 0.4, 0.05] });
  }
}

/** Paints a star at each of `positions`; every second one has four rays. */
export function paintStars(sheet: Sheet, positions: Path): void {
  parsePoints(positions).forEach(([x, y], index) => {
    paintStar(transformSheet(sheet, { x, y, scale: sheet.random(0.65, 1.2) }), index % 2 === 0);
  });
}

/** Paints `count` stars at random positions in the pale part of the sky. */
export function paintScatteredStars(sheet: Sheet, count: number): void {
  const { random } = sheet;
  const positions = Array.from({ length: count }, (): Point => [
    random(0, sheet.width),
    random(160, 1660),
  ]);
  paintStars(sheet, positions);
}
