import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import {
  GAMBOGE,
  INK,
  MALACHITE,
  OCHRE,
  SAP_GREEN,
  VERMILION,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintLaughingChildHead } from './laughingChildHead';
import { FIGURE_LINE, paintFigureHand, paintGarment, type Fabric } from './robedFigure';

const ROBE = [
  '-9,-70 -18,-52 -20,-32 -25,-14',
  '-25,-14 0,-11 22,-14',
  '22,-14 18,-34 17,-54 9,-70',
];
const POINTING_SLEEVE = ['6,-69 24,-68 42,-76', '42,-76 44,-58 30,-48 14,-50'];
const LOWERED_SLEEVE = ['-8,-68 -20,-56 -22,-38 -6,-30', '-6,-30 0,-44 -4,-54'];
const BASKET = ['-44,-72 -14,-74', '-14,-74 -14,-32', '-14,-32 -36,-32 -42,-50 -44,-72'];
const BASKET_WEAVE = ['-43,-62 -16,-62', '-41,-52 -16,-52', '-39,-42 -16,-42', '-33,-72 -29,-32'];
const HERBS = [
  '-36,-70 -46,-86 -60,-90',
  '-34,-70 -38,-90 -46,-102',
  '-30,-70 -29,-86 -31,-98',
  '-38,-70 -50,-76 -60,-72',
];
const RED_CLOTH: Fabric = { pigment: VERMILION, density: 0.68, shadePigment: VERMILION };
const WICKER: Fabric = {
  pigment: mixPigments(GAMBOGE, OCHRE, 0.6),
  density: 0.6,
  shadePigment: OCHRE,
};

function paintHerbBasket(sheet: Sheet): void {
  for (const herb of HERBS) {
    paintStroke(sheet, herb, {
      width: 9,
      pigment: SAP_GREEN,
      tipPigment: MALACHITE,
      density: 1.2,
      pressure: LEAF_PRESSURE,
      opacity: 0.8,
      roughness: 0.4,
    });
  }
  paintGarment(sheet, BASKET, WICKER);
  for (const strip of BASKET_WEAVE)
    paintStroke(sheet, strip, {
      ...FIGURE_LINE,
      width: 1.8,
      pigment: mixPigments(OCHRE, INK, 0.4),
    });
}

/** Paints a boy with a herb basket, 135 units tall, who stands on the origin and points right. */
export function paintHermitPupil(sheet: Sheet): void {
  for (const x of [-10, 8]) {
    paintStroke(sheet, `${x},-16 ${x},-4 ${x + 7},-2`, {
      width: 10,
      density: 1.5,
      pressure: [1, 0.8],
      roughness: 0.3,
    });
  }
  paintHerbBasket(sheet);
  paintFigureHand(transformSheet(sheet, { x: 42, y: -70, rotation: 0.45 }));
  for (const part of [POINTING_SLEEVE, ROBE]) paintGarment(sheet, part, RED_CLOTH);
  paintStroke(sheet, '-17,-40 0,-38 17,-40', {
    ...FIGURE_LINE,
    width: 6,
    pigment: GAMBOGE,
    density: 0.8,
    opacity: 1,
    pressure: 1,
  });
  paintGarment(sheet, LOWERED_SLEEVE, RED_CLOTH);
  paintLaughingChildHead(transformSheet(sheet, { y: -90, scale: 0.46 }), 'topknot');
}
