import { paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { sampleFractal } from '../../engine/noise';
import type { Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';

const HALF_WIDTH = 200;
const POINT_SPACING = 3;

/** Returns a row of lobes of random sizes, which is tallest in the middle. */
function traceLobes(sheet: Sheet): Point[] {
  const edge: Point[] = [];
  let x = -HALF_WIDTH;
  while (x < HALF_WIDTH) {
    const lobeWidth = sheet.random(36, 92);
    for (let offset = 0; offset < lobeWidth && x < HALF_WIDTH; offset += POINT_SPACING) {
      const swell = smoothstep(HALF_WIDTH, 0, Math.abs(x));
      const lobeHeight = 0.18 * lobeWidth * Math.sin((Math.PI * offset) / lobeWidth) ** 0.6;
      edge.push([x, -38 * swell - lobeHeight * Math.sqrt(swell)]);
      x += POINT_SPACING;
    }
  }
  return edge;
}

/** Paints a cloud, 400 units wide and 60 tall, whose base dissolves below the origin. */
export function paintMoonlitCloud(sheet: Sheet, pigment: Pigment, density: number): void {
  const [, baseY] = sheet.transformPoint([0, 0]);
  paintWash(sheet, [...traceLobes(sheet), [120, 40], [-120, 40]], {
    isPolygon: true,
    pigment,
    density,
    opacity: 1,
    rim: 0,
    halo: 0,
    roughness: 6,
    bleed: 8,
    softness: 0.55,
    mottle: 0.4,
    granulation: 0.06,
    mask: (x, y) =>
      smoothstep(12, -34, (y - baseY) / sheet.scale + 16 * sampleFractal(x / 150, y / 24)),
  });
}
