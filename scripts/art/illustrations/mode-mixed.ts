import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import {
  GAMBOGE,
  MALACHITE,
  OCHRE,
  ROUGE,
  SAP_GREEN,
  VERMILION,
  createPigment,
  mixPigments,
  type Pigment,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { WHITE_FILL } from '../techniques/markStyles';
import { defineModeCard } from '../techniques/modeCard';
import { paintOutlinedShape } from '../techniques/outlinedShape';

const BLADE_PIGMENTS = [
  createPigment(78, 136, 196),
  mixPigments(MALACHITE, SAP_GREEN, 0.3),
  mixPigments(OCHRE, GAMBOGE, 0.75),
  ROUGE,
];
const BLADE_CONTOUR = {
  width: 4.6,
  density: 1.1,
  roughness: 0.8,
  bleed: 1,
  dryness: [0.1, 0.4, 0.55],
};
const BREEZE_ARCS = [
  '-114,-42 -116,-4 -104,32',
  '-34,-122 0,-128 34,-122',
  '108,-50 117,-16 112,16',
];

function paintBlade(sheet: Sheet, pigment: Pigment): void {
  paintOutlinedShape(sheet, {
    edges: ['0,0 40,-50', '40,-50 52,-26 54,0', '54,0 0,0'],
    fill: { pigment, density: 0.25, mottle: 0.9, roughness: 0.5 },
    contour: BLADE_CONTOUR,
  });
}

function paintFold(sheet: Sheet, pigment: Pigment): void {
  paintOutlinedShape(sheet, {
    edges: ['0,0 -2,-56 -8,-116', '-8,-116 28,-90 42,-50 0,0'],
    fill: { pigment, density: 0.3, mottle: 0.8, roughness: 1, bleed: 3 },
    contour: BLADE_CONTOUR,
    paintInterior: (mask) =>
      paintStroke(sheet, '0,-116 20,-64 10,-4', {
        width: 50,
        pigment,
        density: 0.6,
        pressure: [0.7, 1, 0.7],
        load: [1.7, 1, 0.4],
        side: 0.7,
        dryness: [0, 0.25, 0.55],
        streak: 0.6,
        mask,
      }),
  });
}

function paintPinwheel(sheet: Sheet): void {
  for (const arc of BREEZE_ARCS) {
    paintStroke(sheet, arc, { ...WHITE_FILL, width: 7, pressure: LEAF_PRESSURE, roughness: 0.5 });
  }
  paintOutlinedShape(sheet, {
    edges: ['-6,-16 16,138', '16,138 29,136', '29,136 6,-16'],
    fill: { pigment: mixPigments(OCHRE, GAMBOGE, 0.4), density: 0.7, isPolygon: true },
    contour: { ...BLADE_CONTOUR, width: 4 },
  });
  const hub = transformSheet(sheet, { y: -14, scale: 1.16, rotation: 0.66 });
  for (const paintLayer of [paintBlade, paintFold]) {
    BLADE_PIGMENTS.forEach((pigment, index) => {
      paintLayer(transformSheet(hub, { rotation: (index * Math.PI) / 2 }), pigment);
    });
  }
  paintDot(hub, 0, 0, 13, {
    pigment: VERMILION,
    density: 1.3,
    opacity: 1,
    jitter: 0.02,
    rim: 1.2,
    roughness: 0.3,
  });
}

export const artwork = defineModeCard({
  discPigment: mixPigments(VERMILION, ROUGE, 0.4),
  paintSubject: paintPinwheel,
});
