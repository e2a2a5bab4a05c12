import { LEAF_PRESSURE, paintStroke } from '../engine/brush';
import { INK, MALACHITE, SAP_GREEN, createPigment, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { parsePoints, sampleSpline } from '../engine/spline';
import { defineSticker } from '../engine/sticker';
import { paintOriole } from '../subjects/birds/oriole';
import { paintPerch } from '../subjects/trees/perch';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

const LILAC = createPigment(156, 124, 190);
const WILLOW_SHOOTS = [
  '96,-246 160,-244 200,-200 212,-136',
  '96,-246 186,-262 256,-200 278,-76',
  '-30,130 -16,170 -22,214',
  '10,146 34,184 34,220',
];

function paintWillowShoot(sheet: Sheet, stem: string): void {
  paintStroke(sheet, stem, {
    width: 7,
    pigment: mixPigments(SAP_GREEN, INK, 0.5),
    opacity: 1,
    pressure: [1, 0.5],
  });
  sampleSpline(parsePoints(stem), 30)
    .slice(2)
    .forEach(([x, y], index) => {
      const rotation = (index % 2 === 0 ? 1 : -1) * sheet.random(0.25, 0.5);
      paintStroke(transformSheet(sheet, { x, y, rotation }), '0,0 4,38 0,80', {
        width: 17,
        pigment: SAP_GREEN,
        tipPigment: MALACHITE,
        density: sheet.random(0.9, 1.3),
        load: [1.4, 0.9, 0.8],
        pressure: LEAF_PRESSURE,
        side: 0.4,
        opacity: 1,
        rim: 0.9,
        roughness: 0.8,
      });
    });
}

function paintWillow(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { x: 6, y: 4, scale: 1.02 }), {
    pigment: LILAC,
    density: 0.4,
    accentPigment: LILAC,
  });
  for (const stem of WILLOW_SHOOTS) paintWillowShoot(sheet, stem);
}

function paintOriolePair(sheet: Sheet): void {
  paintPerch(sheet, '-298,104 -180,126 -60,122 50,164 170,178 302,158');
  paintOriole(transformSheet(sheet, { x: -76, y: 108, scale: 1.12, rotation: -0.12, seed: 2 }));
  paintOriole(
    transformSheet(sheet, {
      x: 158,
      y: 168,
      scale: 0.66,
      rotation: 0.16,
      isMirrored: true,
      seed: 3,
    }),
  );
}

export const artwork = defineSticker({
  transform: { x: 386, y: 378, scale: 1.02 },
  paintBackground: paintWillow,
  paintSubject: paintOriolePair,
});
