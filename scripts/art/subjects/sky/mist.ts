import { paintDot } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { sampleFractal } from '../../engine/noise';
import type { Sheet } from '../../engine/sheet';
import { WHITE_FILL } from '../../techniques/markStyles';

/** An ellipse in sheet pixels. */
interface MistBank {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

/** Paints billowing white mist that hides what lies behind it. */
export function paintMistBank(sheet: Sheet, bank: MistBank): void {
  const { radiusX, radiusY } = bank;
  paintDot(sheet, bank.x, bank.y, radiusX * 1.7, {
    ...WHITE_FILL,
    density: 0.5,
    aspect: radiusY / radiusX,
    jitter: 0,
    mask: (x, y) => {
      const distance = Math.hypot((x - bank.x) / radiusX, (y - bank.y) / radiusY);
      return smoothstep(1.2, 0.35, distance + 0.45 * sampleFractal(x / 90, y / 45));
    },
  });
}
