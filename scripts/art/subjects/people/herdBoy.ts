import { LEAF_PRESSURE, paintStroke } from '../../engine/brush';
import { INDIGO, INK, OCHRE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintShadedShape } from '../../techniques/outlinedShape';
import { BLUE_CLOTH, RED_CLOTH, SKIN, STRAW, paintBoyHead, paintHand } from './villagerParts';

const TWIG_LEAVES = [
  '-84,-128 -100,-126 -112,-114',
  '-90,-142 -84,-158 -88,-174',
  '-102,-153 -116,-146 -124,-132',
  '-116,-160 -128,-172 -146,-174',
  '-130,-159 -148,-154 -160,-140',
];

function paintHatOnBack(sheet: Sheet): void {
  paintShadedShape(
    sheet,
    ['26,-112 56,-90 82,-70', '82,-70 66,-44 50,-12', '50,-12 26,-56 26,-112'],
    STRAW,
  );
  for (const rib of ['80,-70 32,-88', '80,-70 34,-62', '80,-70 42,-36']) {
    paintStroke(sheet, rib, { width: 2.5, pigment: OCHRE, density: 1.3, roughness: 0.5 });
  }
}

function paintLeg(sheet: Sheet): void {
  paintShadedShape(sheet, ['-42,40 -39,66 -56,78 -53,87', '-42,87 -20,80 -19,44'], {
    ...SKIN,
    contourWidth: 3.6,
  });
  paintShadedShape(
    sheet,
    ['-24,-16 -46,10 -50,46', '-50,46 -32,50 -12,47', '-12,47 -4,22 26,13 35,-14'],
    BLUE_CLOTH,
  );
}

function paintWillowTwig(sheet: Sheet): void {
  paintStroke(sheet, '-72,-88 -82,-128 -104,-155 -134,-159', {
    width: 4,
    pigment: mixPigments(OCHRE, INK, 0.6),
    density: 1.4,
    pressure: [1, 0.4],
    roughness: 0.5,
  });
  for (const leaf of TWIG_LEAVES) {
    paintStroke(sheet, leaf, {
      width: 10,
      pigment: mixPigments(SAP_GREEN, INDIGO, 0.25),
      density: 1.1,
      pressure: LEAF_PRESSURE,
      side: 0.4,
      roughness: 0.6,
    });
  }
}

function paintJacket(sheet: Sheet): void {
  paintHand(sheet, -74, -99);
  paintShadedShape(
    sheet,
    ['-12,-80 -40,-80 -60,-98', '-60,-98 -76,-83', '-76,-83 -52,-56 -20,-50'],
    RED_CLOTH,
  );
  paintShadedShape(
    sheet,
    ['-18,-84 -31,-48 -37,-10', '-37,-10 0,-4 38,-10', '38,-10 33,-50 20,-84'],
    RED_CLOTH,
  );
  paintHand(sheet, -20, -14);
  paintShadedShape(
    sheet,
    ['24,-72 24,-36 -6,-10', '-6,-10 -18,-29', '-18,-29 -2,-44 0,-66'],
    RED_CLOTH,
  );
}

/** Paints a singing boy who rides to the left, 175 units tall above his seat at the origin. */
export function paintHerdBoy(sheet: Sheet): void {
  paintHatOnBack(sheet);
  paintLeg(sheet);
  paintWillowTwig(sheet);
  paintJacket(sheet);
  paintBoyHead(transformSheet(sheet, { x: 0, y: -118, rotation: 0.16, scale: 1.06 }));
}
