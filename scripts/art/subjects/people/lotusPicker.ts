import { paintStroke } from '../../engine/brush';
import { INDIGO, INK, MALACHITE, OCHRE, ORANGE, WHITE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { paintShadedShape } from '../../techniques/outlinedShape';
import { paintLotusBloom } from '../plants/lotusBloom';
import { paintChildFist, paintLaughingChildHead } from './laughingChildHead';

const TUNIC = { pigment: ORANGE, density: 0.6, contourWidth: 3.6 };
const TRIM: StrokeOptions = { width: 7, pigment: WHITE, opacity: 1, pressure: 1, roughness: 0.3 };

function paintPickedBloom(sheet: Sheet): void {
  paintStroke(sheet, '-92,-62 -70,-38 -30,-22', {
    width: 7,
    pigment: MALACHITE,
    density: 1.4,
    pressure: 1,
    opacity: 1,
  });
  paintLotusBloom(transformSheet(sheet, { x: -90, y: -58, scale: 0.42, rotation: -0.4 }), 'white');
}

function paintTunic(sheet: Sheet): void {
  paintShadedShape(
    sheet,
    ['50,-136 80,-134 104,-144', '104,-144 110,-122', '110,-122 84,-108 54,-108'],
    TUNIC,
  );
  paintShadedShape(sheet, ['22,-138 8,-108 8,-64 0,-18', '88,-18 76,-66 72,-108 58,-138'], TUNIC);
  paintStroke(sheet, '26,-134 42,-118 42,-118 56,-134', TRIM);
  paintStroke(sheet, '11,-62 42,-57 73,-62', { ...TRIM, width: 11, pigment: INDIGO });
}

function paintPoleAndGrip(sheet: Sheet): void {
  paintStroke(sheet, '84,-250 120,-120 157,14', {
    ...TRIM,
    pigment: mixPigments(OCHRE, INK, 0.45),
    density: 1.2,
  });
  paintShadedShape(
    sheet,
    ['34,-118 66,-102 112,-102', '112,-102 114,-80', '114,-80 58,-74 16,-100'],
    TUNIC,
  );
  paintChildFist(transformSheet(sheet, { x: 115, y: -135, rotation: 1.4 }));
  paintChildFist(transformSheet(sheet, { x: 125, y: -92, rotation: 1.4 }));
}

/** Paints a boy with a pole and a picked white bloom. The origin is the waterline of his boat. */
export function paintLotusPicker(sheet: Sheet): void {
  paintPickedBloom(sheet);
  const boy = transformSheet(sheet, { x: 6, y: 14, rotation: -0.16 });
  paintTunic(boy);
  paintPoleAndGrip(boy);
  const head = transformSheet(boy, {
    x: 34,
    y: -178,
    scale: 0.92,
    rotation: 0.04,
    isMirrored: true,
  });
  paintLaughingChildHead(head, 'topknot');
}
