import { INK, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintInHaze } from '../../techniques/haze';
import { paintBambooCulm, paintBambooSprig } from './bamboo';

const HAZE_GREEN = mixPigments(SAP_GREEN, INK, 0.12);
const HAZY_CULMS = [
  '-30,1300 30,930 116,760',
  '-24,1800 90,1400 254,1130',
  '110,1860 160,1650 234,1500',
];
/** x, y and rotation. */
const HAZY_SPRIGS = [
  [250, 1130, -0.3],
  [176, 1240, 0.1],
  [100, 1380, 0],
  [230, 1500, -0.1],
  [110, 760, -0.3],
  [40, 900, 0.1],
];
/** x, y, rotation, scale and density. */
const BAMBOO_SPRIGS = [
  [150, 1740, 0, 0.8, 1.2],
  [46, 1716, 0.12, 0.9, 1.2],
  [80, 1850, 0.3, 0.8, 1.3],
  [-20, 1920, 0.3, 0.9, 1],
  [60, 1990, 0.1, 0.7, 1.2],
];

/** Paints bamboo that bends in from the left edge of a backdrop, in sheet pixels. */
export function paintBambooStand(sheet: Sheet): void {
  paintInHaze(sheet, HAZE_GREEN, 0.19, (layer) => {
    for (const culm of HAZY_CULMS) paintBambooCulm(layer, culm, 15, 0.7);
    for (const [x, y, rotation] of HAZY_SPRIGS) {
      paintBambooSprig(transformSheet(layer, { x, y, rotation }), 0.8);
    }
  });
  paintBambooCulm(sheet, '0,2260 4,1940 54,1700', 22, 1.2);
  paintBambooCulm(sheet, '50,2260 74,1900 154,1742', 17, 1);
  for (const [x, y, rotation, scale, density] of BAMBOO_SPRIGS) {
    paintBambooSprig(transformSheet(sheet, { x, y, rotation, scale }), density);
  }
}
