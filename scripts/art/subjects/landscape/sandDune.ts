import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { lerp, smoothstep } from '../../engine/math';
import { OCHRE, mixPigments, type Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { type Point } from '../../engine/spline';
import type { MarkOptions, Mask } from '../../engine/style';
import { paintBrokenEdge, traceRoughEdge } from '../../techniques/terrainMarks';

/** Coordinates are sheet pixels. */
export interface SandDune {
  /** The skyline, from left to right. */
  crest: string;
  /** The edge that winds down from the summit; the slope on its right is in shadow. */
  spine: string;
  shadowDensity: number;
}

const SHADOW_WIDTH = 520;

/** Paints broad, dry side-brush strokes (侧锋) that run parallel to `crest` down the slope. */
function paintSlopeTexture(
  sheet: Sheet,
  crest: readonly Point[],
  shadowPigment: Pigment,
  mask: Mask,
): void {
  const { random } = sheet;
  for (let index = 0; index < crest.length - 16; index += 13) {
    const slope = transformSheet(sheet, { x: random(-40, 40), y: random(16, 130) });
    paintStroke(slope, crest.slice(index, index + Math.round(random(26, 50))), {
      width: random(34, 84),
      pigment: mixPigments(OCHRE, shadowPigment, random(0.05, 0.7)),
      density: random(0.1, 0.2),
      side: -0.8,
      pressure: LEAF_PRESSURE,
      dryness: [0.25, 0.45, 0.65],
      streak: 0.6,
      roughness: 2,
      bleed: 4,
      softness: 0.3,
      mask,
    });
  }
}

function paintLeeShadow(sheet: Sheet, spine: readonly Point[], style: MarkOptions): void {
  const { random } = sheet;
  const [summitX, summitY] = spine[0];
  const [, footY] = spine[spine.length - 1];
  const endX = summitX + SHADOW_WIDTH;
  paintWash(sheet, [[summitX, summitY - 20], ...spine, [endX, footY], [endX, summitY - 20]], {
    ...style,
    isPolygon: true,
    mottle: 0.8,
    bleed: 8,
    softness: 0.5,
    roughness: 8,
    load: (x, y) => 0.6 * smoothstep(footY, summitY, y) * smoothstep(endX, summitX, x),
  });
  for (const [x, y] of spine.filter((_, index) => index % 4 === 1)) {
    const length = random(150, 360);
    const startLoad = lerp(0.15, 0.6, smoothstep(footY, summitY, y));
    paintStroke(
      sheet,
      `${x},${y} ${x + length * 0.45},${y + length * 0.09} ${x + length},${y + length * 0.26}`,
      {
        ...style,
        width: random(30, 56),
        pressure: [0.7, 1, 0.7, 0.2],
        load: [startLoad, 0.2],
        side: -0.6,
        dryness: [0.15, 0.45, 0.7],
        streak: 0.6,
        isFlat: true,
        roughness: 2,
        bleed: 3,
      },
    );
  }
}

/** Paints a dune that hides everything between its crest and the bottom of the sheet. */
export function paintSandDune(sheet: Sheet, dune: SandDune, shadowPigment: Pigment): void {
  const crest = traceRoughEdge(dune.crest);
  const spine = traceRoughEdge(dune.spine);
  const outline: Point[] = [
    ...crest,
    [crest[crest.length - 1][0], sheet.height + 20],
    [crest[0][0], sheet.height + 20],
  ];
  const [, summitY] = spine[0];
  const mask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: mixPigments(OCHRE, shadowPigment, 0.22),
    density: 0.14,
    mottle: 0.7,
    opacity: 1,
    halo: 0,
    load: (_, y) => 0.15 + smoothstep(summitY, summitY + 300, y),
  });
  paintSlopeTexture(sheet, crest, shadowPigment, mask);
  paintLeeShadow(sheet, spine, { pigment: shadowPigment, density: dune.shadowDensity, mask });
  paintBrokenEdge(sheet, crest, 0.8);
}
