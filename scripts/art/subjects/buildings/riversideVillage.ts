import { paintDot, paintStroke } from '../../engine/brush';
import { INDIGO, INK, MALACHITE, ROUGE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintShrub } from '../plants/shrub';
import { paintPeachTree } from '../trees/peachTree';
import { paintReflection } from '../water/reflection';
import { paintBridge } from './bridge';
import { paintCottage } from './cottage';

/** Paints a far bank with a bridge, a peach tree and cottages at the right of a backdrop. */
export function paintRiversideVillage(sheet: Sheet): void {
  const { random } = sheet;
  paintShrub(transformSheet(sheet, { x: 1150, y: 1800, scale: 0.7 }));
  paintCottage(transformSheet(sheet, { x: 1090, y: 1900, scale: 0.52 }), 170, 170);
  paintCottage(transformSheet(sheet, { x: 1110, y: 1962, scale: 0.56 }), 150, 108);
  paintReflection(sheet, 800, 1992, 220, 40, INDIGO, 0.14);
  paintReflection(sheet, 980, 1996, 190, 50, ROUGE, 0.16);
  paintBridge(transformSheet(sheet, { x: 800, y: 1982, scale: 0.5 }));
  for (const bank of ['1260,1964 1060,1968 880,1982', '200,1974 500,1972 720,1982']) {
    paintStroke(sheet, bank, {
      width: 36,
      pigment: SAP_GREEN,
      tipPigment: mixPigments(MALACHITE, INK, 0.2),
      density: 0.38,
      side: 0.3,
      dryness: [0, 0.3],
      bleed: 6,
      softness: 0.45,
      roughness: 3,
      mottle: 0.7,
    });
  }

  for (let count = 0; count < 12; count++) {
    paintDot(sheet, random(900, 1170), random(1976, 1986), random(4, 12), {
      aspect: 0.4,
      pigment: mixPigments(MALACHITE, INK, 0.6),
      density: random(0.3, 0.7),
      bleed: 3,
      softness: 0.5,
    });
  }
  paintPeachTree(transformSheet(sheet, { x: 965, y: 1972, scale: 0.58 }), [
    ['0,0 10,-60 42,-110 30,-180 62,-250', 34],
    ['36,-170 70,-260 60,-320', 13],
    ['40,-110 98,-156 138,-166 180,-220', 14],
    ['24,-84 -22,-150 -48,-190 -100,-220', 15],
    ['34,-190 0,-260 -24,-300', 10],
  ]);
}
