import { paintDot } from '../../engine/brush';
import { INK, mixPigments, type Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintBranches, type Branch } from './bark';

const BRANCHES: readonly Branch[] = [
  ['0,0 8,-60 -4,-120 10,-210', 20],
  ['4,-80 40,-120 74,-140', 9],
  ['0,-104 -36,-140 -56,-176', 9],
];
const FOLIAGE_CENTERS = '8,-228 -34,-204 44,-196 -66,-166 0,-176 78,-152 36,-146 -48,-130';

/** Paints a backlit broadleaf tree, 250 units tall, that stands on the origin. */
export function paintNightTree(sheet: Sheet, pigment: Pigment): void {
  const { random } = sheet;
  paintBranches(sheet, BRANCHES, { density: 1.9, isFlat: true });
  for (const [x, y] of parsePoints(FOLIAGE_CENTERS)) {
    paintDot(sheet, x, y, 38, {
      aspect: 0.58,
      pigment,
      density: 1.05,
      opacity: 0.4,
      bleed: 6,
      softness: 0.5,
      roughness: 10,
      mottle: 0.7,
    });
    for (let count = 0; count < 20; count++) {
      paintDot(sheet, x + random(-36, 36), y + random(-18, 22), random(4, 9), {
        aspect: 0.55,
        jitter: 0.3,
        pigment: mixPigments(pigment, INK, random(0, 0.6)),
        density: random(0.7, 1.4),
        opacity: 0.4,
        bleed: 2,
        softness: 0.35,
      });
    }
  }
}
