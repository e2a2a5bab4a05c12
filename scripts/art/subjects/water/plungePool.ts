import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import { WHITE } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintMistBank } from '../sky/mist';
import { WATERFALL_BLUE } from './waterfall';

const DROPLET_COUNT = 40;
const RIPPLES = [
  '-190,18 -130,42 -20,52',
  '30,54 130,44 196,16',
  '-270,34 -190,68 -70,84',
  '-20,90 130,82 250,44',
  '-180,122 -30,138 130,126',
  '-90,200 30,206 120,194',
  '-150,286 -40,296 60,288',
];
const SPLASHES = [
  '-50,-10 -88,-56 -124,-66 -144,-52',
  '-70,0 -124,-26 -170,-24 -188,-8',
  '50,-10 90,-74 132,-88 154,-68',
  '70,0 116,-30 156,-32 172,-14',
];
const FOAM: StrokeOptions = {
  pigment: WHITE,
  opacity: 0.95,
  pressure: LEAF_PRESSURE,
  dryness: [0.15, 0.45],
};

/** Paints the pool, splashes and spray where a waterfall lands at sheet pixel (`x`, `y`). */
export function paintPlungePool(sheet: Sheet, x: number, y: number): void {
  const { random } = sheet;
  const poolSheet = transformSheet(sheet, { x, y });
  const water = { pigment: WATERFALL_BLUE, granulation: 0.05 };
  paintDot(poolSheet, 0, 230, 620, {
    ...water,
    aspect: 0.42,
    density: 0.36,
    mottle: 0.5,
    load: (_, sheetY) => smoothstep(y + 560, y - 20, sheetY),
    opacity: 1,
    bleed: 22,
    softness: 1,
    jitter: 0,
  });
  for (const ripple of RIPPLES) {
    paintStroke(transformSheet(poolSheet, { x: random(-50, 50), y: 20 }), ripple, {
      ...water,
      width: 26,
      density: 0.16,
      pressure: LEAF_PRESSURE,
      dryness: [0.3, 0.55],
      bleed: 8,
      softness: 0.7,
    });
    paintStroke(poolSheet, ripple, { ...FOAM, width: 6, opacity: 0.7 });
  }
  for (const splash of SPLASHES)
    paintStroke(poolSheet, splash, { ...FOAM, width: 24, roughness: 2.5 });
  paintMistBank(sheet, { x, y: y - 12, radiusX: 170, radiusY: 48 });
  for (let index = 0; index < DROPLET_COUNT; index++) {
    const sign = index % 2 === 0 ? 1 : -1;
    const height = 50 + 110 * random() * random();
    paintDot(poolSheet, sign * random(80, 180), -height, random(1.5, 4), WHITE_FILL);
  }
}
