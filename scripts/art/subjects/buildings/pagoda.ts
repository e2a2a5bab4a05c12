import { paintStroke } from '../../engine/brush';
import { OCHRE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';

const STOREY_COUNT = 4;
const STOREY_HEIGHT = 19;
const FINIAL = '0,-74 0,-92';

function paintStorey(sheet: Sheet, wallWidth: number): void {
  paintStroke(sheet, '0,3 0,-14', {
    width: wallWidth,
    pigment: mixPigments(OCHRE, VERMILION, 0.4),
    density: 0.7,
    opacity: 0.8,
    pressure: 1,
    isFlat: true,
  });
  const eaves = `${-wallWidth},-18 ${-wallWidth / 2},-14 0,-16 ${wallWidth / 2},-14 ${wallWidth},-18`;
  paintStroke(sheet, eaves, {
    width: 8,
    density: 1.3,
    pressure: [0.1, 0.7, 1, 0.7, 0.1],
    roughness: 0.7,
  });
}

/** Paints a distant pagoda, 92 units tall, that stands on the origin. */
export function paintPagoda(sheet: Sheet): void {
  for (let index = 0; index < STOREY_COUNT; index++) {
    paintStorey(transformSheet(sheet, { y: -index * STOREY_HEIGHT }), 23 - index * 3);
  }
  paintStroke(sheet, FINIAL, { width: 5, density: 1.3, pressure: [1, 0.1] });
}
