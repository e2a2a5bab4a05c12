import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { sampleNoise } from '../../engine/noise';
import { BLUE_INK, WHITE, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';

/** One row of waves across the sheet, in sheet pixels. */
interface Swell {
  troughY: number;
  height: number;
  wavelength: number;
  pigment: Pigment;
  density: number;
}

type SurfaceFunction = (x: number) => number;

const FLOW_LINE_COUNT = 4;

/** Returns the y of a water surface with peaked crests and round troughs. */
function createSurface({ troughY, height, wavelength }: Swell, offsetX: number): SurfaceFunction {
  return (x) => {
    const cycle = (x - offsetX) / wavelength + 0.25 * sampleNoise(x / wavelength, troughY);
    const elevation = 1.03 - Math.hypot(Math.sin(Math.PI * cycle), 0.25);
    const variation = sampleNoise(x / wavelength + 40, troughY);
    return troughY - height * (elevation * (1.2 + 0.5 * variation) + 0.25 * variation);
  };
}

function traceSurface(
  getSurfaceY: SurfaceFunction,
  startX: number,
  endX: number,
  depth: number,
): Point[] {
  const points: Point[] = [];
  for (let x = startX; x <= endX; x += 6) points.push([x, getSurfaceY(x) + depth]);
  return points;
}

/** Paints a row of waves that hides what lies behind its crests. Paint rows from far to near. */
export function paintSwell(sheet: Sheet, swell: Swell): void {
  const { random } = sheet;
  const { troughY, height, wavelength, pigment, density } = swell;
  const offsetX = -random(0, wavelength);
  const getSurfaceY = createSurface(swell, offsetX);
  const depth = height * 3.4;
  const right = sheet.width + 30;
  const outline: Point[] = [
    ...traceSurface(getSurfaceY, -30, right, 0),
    [right, troughY + depth + height],
    [-30, troughY + depth + height],
  ];
  paintWash(sheet, outline, {
    isPolygon: true,
    pigment,
    density,
    opacity: 1,
    mottle: 0.6,
    bleed: 5,
    softness: 0.4,
    granulation: 0.06,
    load: (_, y) => 0.5 + smoothstep(troughY + height, troughY - height, y),
    mask: (x, y) => smoothstep(depth, depth * 0.4, y - getSurfaceY(x)),
  });

  const line = {
    pigment: mixPigments(pigment, BLUE_INK, 0.5),
    pressure: LEAF_PRESSURE,
    dryness: [0.15, 0.42],
    roughness: 0.8,
  };
  for (let crestX = offsetX; crestX < right + wavelength / 2; crestX += wavelength) {
    const traceCrest = (lineDepth: number): Point[] =>
      traceSurface(
        getSurfaceY,
        crestX - wavelength * random(0.3, 0.6),
        crestX + wavelength * random(0.15, 0.45),
        lineDepth,
      );
    paintStroke(sheet, traceCrest(height * 0.1), {
      ...line,
      pigment: WHITE,
      width: height * 0.28,
      opacity: 0.9,
      roughness: 3,
    });
    paintStroke(sheet, traceCrest(0), {
      ...line,
      width: 2 + height * 0.06,
      density: density * 1.6,
    });
    for (let index = 1; index < Math.min(FLOW_LINE_COUNT, height / 10); index++) {
      paintStroke(sheet, traceCrest((index + 0.5) * (5 + height * 0.16)), {
        ...line,
        width: 2.8,
        density: density * 0.7,
      });
    }
  }
}
