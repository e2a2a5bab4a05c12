import { paintDot } from '../../engine/brush';
import { lerp, smoothstep } from '../../engine/math';
import type { Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import {
  parsePoints,
  sampleProfile,
  sampleSpline,
  type Path,
  type Point,
  type Profile,
} from '../../engine/spline';

/** Coordinates are sheet pixels. */
export interface CloudBank {
  centerline: Path;
  /** Half the height of the bank along `centerline`. */
  radius: Profile;
}

const BILLOW_SPACING = 34;
const BILLOW_ASPECT = 0.58;

/** Paints an opaque ellipse that is bare paper at its top and `pigment` at its base. */
function paintBillow(sheet: Sheet, [x, y]: Point, radiusY: number, pigment: Pigment): void {
  const radiusX = Math.max(radiusY / BILLOW_ASPECT, 1.6 * BILLOW_SPACING);
  paintDot(sheet, x, y, radiusX, {
    aspect: radiusY / radiusX,
    jitter: 0.05,
    pigment,
    density: 0.2,
    load: (_, pixelY) => lerp(0.3, 1, smoothstep(y - radiusY, y + radiusY, pixelY)),
    opacity: 1,
    roughness: 7,
    bleed: 8,
    softness: 0.55,
    rim: 0,
    halo: 0,
    mottle: 0.15,
    granulation: 0.05,
  });
}

/** Paints moonlit billows that hide the wash behind them and are pale enough to carry verse. */
export function paintCloudBank(sheet: Sheet, bank: CloudBank, pigment: Pigment): void {
  const { random } = sheet;
  const points = sampleSpline(parsePoints(bank.centerline), BILLOW_SPACING);
  const billows = points.map(([x, y], index) => {
    const radius = sampleProfile(bank.radius, index / (points.length - 1));
    const side = index % 2 === 0 ? -1 : 1;
    return { x, y: y + side * radius * random(0, 0.6), radiusY: radius * random(0.4, 0.7) };
  });
  for (const { x, y, radiusY } of billows.sort((first, second) => first.y - second.y)) {
    paintBillow(sheet, [x, y], radiusY, pigment);
  }
}
