import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { INDIGO, INK, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';

const RAIN_BLUE = mixPigments(INDIGO, INK, 0.2);
/** Horizontal px per vertical px. */
const SLANT = -0.2;

/** A full-width band of rain, in sheet pixels. */
interface RainBand {
  top: number;
  bottom: number;
  /** Side of the grid cell that holds one streak. */
  spacing: number;
  density: number;
}

/** Paints slanted streaks, up to 110 px long, that start inside the band. */
export function paintRain(sheet: Sheet, { top, bottom, spacing, density }: RainBand): void {
  const { random } = sheet;
  for (let cellY = top; cellY + spacing <= bottom; cellY += spacing) {
    for (let cellX = 0; cellX < sheet.width; cellX += spacing) {
      const x = cellX + random(0, spacing);
      const y = cellY + random(0, spacing);
      const length = random(50, 110);
      // Opaque streaks are darker than the sky and lighter than a roof.
      paintStroke(sheet, `${x},${y} ${x + SLANT * length},${y + length}`, {
        width: random(3, 4.4),
        pigment: RAIN_BLUE,
        density: density * random(0.75, 1),
        pressure: [0.1, 0.6, 1],
        opacity: 0.85,
        roughness: 0.3,
        rim: 0,
        halo: 0,
      });
    }
  }
}

/** Paints a falling drop, 20 px tall, whose tip is at the origin. */
export function paintRaindrop(sheet: Sheet): void {
  paintWash(sheet, '0,0 0,0 6,14 0,20 -6,14', {
    pigment: INDIGO,
    density: 0.4,
    opacity: 1,
    rim: 1.2,
    roughness: 0,
  });
}

/** Paints the two rings, up to 100 px wide, that a drop leaves on a puddle at the origin. */
export function paintRaindropRings(sheet: Sheet): void {
  for (const radius of [22, 50]) {
    const startAngle = sheet.random(-1.6, -0.6);
    const ring = Array.from({ length: 12 }, (_, index): Point => {
      const angle = startAngle + index * 0.5;
      return [Math.cos(angle) * radius, Math.sin(angle) * radius * 0.27];
    });
    paintStroke(sheet, ring, {
      width: 4,
      pigment: RAIN_BLUE,
      density: 0.28,
      pressure: LEAF_PRESSURE,
      dryness: 0.3,
      roughness: 0.6,
    });
  }
}
