import { paintStroke } from '../../engine/brush';
import { INK, OCHRE, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline, type Point } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';

const STAKE: StrokeOptions = {
  pigment: mixPigments(OCHRE, INK, 0.55),
  pressure: [1, 0.8, 0.9],
  dryness: [0.1, 0.45],
  side: 0.4,
  isFlat: true,
  opacity: 0.6,
};

/** Paints leaning stakes of about `height` along `groundPath`, tied to two rails. */
export function paintWattleFence(sheet: Sheet, groundPath: string, height: number): void {
  const { random } = sheet;
  const ground = parsePoints(groundPath);
  for (const [x, y] of sampleSpline(ground, height * 0.3)) {
    const top: Point = [x + random(-0.13, 0.13) * height, y - height * random(0.8, 1.1)];
    paintStroke(sheet, [top, [x, y]], {
      ...STAKE,
      width: height * random(0.055, 0.085),
      density: random(0.7, 1.6),
    });
  }
  for (const fraction of [0.35, 0.68]) {
    const rail = ground.map(([x, y]): Point => [x, y - height * fraction + random(-4, 4)]);
    paintStroke(sheet, rail, { ...STAKE, width: height * 0.05, density: 1.5 });
  }
}
