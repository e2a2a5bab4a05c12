import { paintDot } from '../../engine/brush';
import { INDIGO, INK, SAP_GREEN, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { DotOptions } from '../../engine/style';

const SPREAD_RADIUS = 57;

function paintFoliageDot(sheet: Sheet, radius: number, options: DotOptions): void {
  const angle = sheet.random(0, 2 * Math.PI);
  const distance = SPREAD_RADIUS * Math.sqrt(sheet.random());
  paintDot(sheet, Math.cos(angle) * distance, Math.sin(angle) * distance, radius, {
    jitter: 0.35,
    opacity: 0.5,
    softness: 0.5,
    ...options,
  });
}

/** Paints a round shrub of radius 80 around the origin: wet masses, then leaf dots. */
export function paintShrub(sheet: Sheet): void {
  const { random } = sheet;
  for (let count = 0; count < 14; count++) {
    paintFoliageDot(sheet, 30, {
      pigment: mixPigments(SAP_GREEN, INDIGO, random(0, 0.45)),
      density: 0.3,
      bleed: 8,
    });
  }
  for (let count = 0; count < 96; count++) {
    paintFoliageDot(sheet, random(2.5, 8), {
      pigment: mixPigments(SAP_GREEN, INK, random(0, 0.45)),
      density: random(0.3, 0.8),
      bleed: 2,
    });
  }
}
