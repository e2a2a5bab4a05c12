import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { clamp, smoothstep } from '../../engine/math';
import { sampleFractal } from '../../engine/noise';
import type { Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Path } from '../../engine/spline';
import { MOONLIGHT } from './moon';

/** A circle in sheet pixels. */
interface Halo {
  x: number;
  y: number;
  radius: number;
  /** The fraction of the wash that is omitted at the centre. */
  intensity: number;
}

interface NightSky {
  pigment: Pigment;
  /** The density behind the verse; the zenith and the horizon are deeper. */
  density: number;
  halo: Halo;
}

const FULL_SHEET = '-20,-20 1190,-20 1190,2552 -20,2552';
const CLOUD_STYLES = {
  dense: { width: 42, density: 0.32, opacity: 0.25, bleed: 6 },
  diffuse: { width: 84, density: 0.075, bleed: 12 },
};
const STAR_COUNT = 190;
const STARLIGHT = { pigment: MOONLIGHT, opacity: 1, roughness: 0.5, rim: 0, halo: 0 };

function getHaloDistance(halo: Halo, x: number, y: number): number {
  return Math.hypot(x - halo.x, y - halo.y) / halo.radius;
}

function getSkyLoad(halo: Halo, x: number, y: number): number {
  const cloudiness = sampleFractal(x / 460 + halo.x, (y + x * 0.1) / 110, 5);
  const zenithLoad = clamp((370 - y) / 370) ** 1.5 * (1 + 0.3 * cloudiness);
  const horizonLoad = smoothstep(1645, 2060, y) * (1.5 + 0.7 * cloudiness);
  const veil = 0.1 * smoothstep(-0.1, 0.45, -cloudiness);
  const glow =
    halo.intensity * Math.exp(-((getHaloDistance(halo, x, y) * (1 + 0.14 * cloudiness)) ** 2));
  return (1 + zenithLoad + horizonLoad - veil) * (1 - glow);
}

function paintBrightStar(sheet: Sheet): void {
  paintDot(sheet, 0, 0, 13, { density: 0, opacity: 0.45, bleed: 7, softness: 1 });
  for (const ray of ['-13,0 13,0', '0,-16 0,16']) {
    paintStroke(sheet, ray, { ...STARLIGHT, width: 8, pressure: [0.05, 0.35, 1, 0.35, 0.05] });
  }
}

function paintStars(sheet: Sheet, halo: Halo): void {
  const { random } = sheet;
  for (let index = 0; index < STAR_COUNT; index++) {
    const x = random(0, sheet.width);
    const y = random(20, 1690);
    if (getHaloDistance(halo, x, y) < 1.3) continue;
    const isBehindVerse = x > 170 && x < 1000 && y > 360 && y < 1480;
    if (!isBehindVerse && index % 4 === 0) {
      paintBrightStar(transformSheet(sheet, { x, y, scale: random(0.7, 1.3) }));
    } else if (!isBehindVerse || index % 2 === 0) {
      paintDot(sheet, x, y, random(2, 4.2), STARLIGHT);
    }
  }
}

/** Covers a backdrop with one starry wash that thins towards the centre of `halo` (烘云托月). */
export function paintNightSky(sheet: Sheet, { halo, ...color }: NightSky): void {
  paintWash(sheet, FULL_SHEET, {
    ...color,
    isPolygon: true,
    rim: 0,
    halo: 0,
    load: (x, y) => getSkyLoad(halo, x, y),
    mottle: 0.03,
    granulation: 0.02,
  });
  paintStars(sheet, halo);
}

/** Paints a wet streak of backlit cloud along `path`. It is too dark for the verse zone. */
export function paintNightCloud(
  sheet: Sheet,
  path: Path,
  kind: keyof typeof CLOUD_STYLES,
  pigment: Pigment,
): void {
  paintStroke(sheet, path, {
    ...CLOUD_STYLES[kind],
    pigment,
    side: -0.6,
    pressure: LEAF_PRESSURE,
    dryness: [0, 0.1, 0.4],
    softness: 0.9,
    roughness: 7,
    mottle: 0.6,
    halo: 0,
  });
}
