import { paintStroke, paintWash } from '../../engine/brush';
import { INDIGO, VERMILION, WHITE } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import {
  FIGURE_LINE,
  paintFigureFace,
  paintFigureHand,
  paintGarment,
  type Fabric,
} from './robedFigure';

const ROBE = ['-9,-88 -19,-66 -23,-32 -38,-3', '-38,-3 -8,0 22,-2', '22,-2 18,-36 17,-68 9,-88'];
const RAISED_SLEEVE = ['6,-86 26,-86 44,-99', '44,-99 47,-74 36,-56 14,-64'];
const LOWERED_SLEEVE = ['-8,-87 -23,-72 -43,-42', '-43,-42 -22,-35 -6,-46 -1,-68'];
const CAP =
  '-18,-100 -20,-116 -13,-126 -14,-139 -2,-142 4,-129 14,-123 17,-116 17,-116 0,-117 -9,-111';
const CAP_RIBBONS = ['-17,-119 -32,-121 -48,-113', '-17,-116 -29,-110 -41,-99'];
const BEARD = '9,-90 12,-86 13,-80';
const SASH = ['-16,-56 0,-53 17,-55', '9,-53 9,-38 3,-20'];
const WHITE_SILK: Fabric = { pigment: WHITE, density: 1, shadePigment: INDIGO };

function paintHead(sheet: Sheet): void {
  paintFigureFace(transformSheet(sheet, { x: 1, y: -105 }));
  paintWash(sheet, CAP, { density: 2, roughness: 0.4 });
  for (const ribbon of CAP_RIBBONS)
    paintStroke(sheet, ribbon, { ...FIGURE_LINE, width: 5, pressure: [0.4, 0.7, 1, 0.1] });
  paintStroke(sheet, BEARD, {
    ...FIGURE_LINE,
    width: 7,
    density: 2,
    dryness: 0,
    pressure: [1, 0.7, 0.1],
  });
}

/** Paints a white-robed poet, 142 units tall, who stands on the origin and waves to the right. */
export function paintPoet(sheet: Sheet): void {
  paintFigureHand(transformSheet(sheet, { x: 44, y: -93 }));
  for (const part of [RAISED_SLEEVE, ROBE]) paintGarment(sheet, part, WHITE_SILK);
  for (const path of SASH)
    paintStroke(sheet, path, { ...FIGURE_LINE, width: 7, pigment: VERMILION });
  paintGarment(sheet, LOWERED_SLEEVE, WHITE_SILK);
  paintHead(sheet);
}
