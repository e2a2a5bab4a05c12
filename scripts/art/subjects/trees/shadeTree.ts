import { paintDot } from '../../engine/brush';
import { INDIGO, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintCicada } from '../animals/cicada';
import { paintTallGrass } from '../plants/grass';
import { paintBranches } from './bark';
import { paintLeafSpray } from './leafSpray';
import { paintTreeTrunk } from './treeTrunk';

const CANOPY_GREEN = mixPigments(SAP_GREEN, INDIGO, 0.16);
const CANOPY_CENTERS = '0,600 50,730 -30,800 20,900 -40,1010';
/** x, y, rotation and density. */
const LEAF_SPRAYS = [
  [110, 200, -0.9, 0.45],
  [230, 215, -1.4, 0.8],
  [190, 230, -0.4, 0.9],
  [90, 246, -0.2, 1],
  [24, 290, 0.1, 0.9],
  [70, 380, -0.6, 0.13],
  [10, 440, -0.1, 0.6],
  [140, 330, -0.8, 0.13],
  [40, 1190, -2.3, 0.15],
  [40, 1190, -1.2, 0.15],
  [40, 1196, 2.9, 0.9],
  [50, 1310, -1, 0.15],
  [20, 680, -0.8, 0.12],
];

/** Paints a scholar tree with a cicada along the left edge of a backdrop, in sheet pixels. */
export function paintShadeTree(sheet: Sheet): void {
  for (const [x, y] of parsePoints(CANOPY_CENTERS)) {
    paintDot(sheet, x, y, sheet.random(100, 140), {
      aspect: 0.75,
      pigment: CANOPY_GREEN,
      density: 0.085,
      bleed: 12,
      softness: 0.55,
      roughness: 22,
      mottle: 0.6,
      granulation: 0.05,
    });
  }
  paintBranches(sheet, [
    ['10,1470 50,1340 40,1190', 22],
    ['-30,330 70,256 170,232 250,212', 26],
  ]);
  paintTreeTrunk(sheet, [
    '-30,2130 8,2020 4,1860 -30,1700 -70,1400 -70,1100',
    '-20,1100 26,1380 52,1600 92,1790 88,1930 104,2050 150,2126',
  ]);
  paintTallGrass(sheet, '-20,2150 90,2146 200,2126', 100, 1);
  for (const [x, y, rotation, density] of LEAF_SPRAYS) {
    paintLeafSpray(transformSheet(sheet, { x, y, rotation }), density);
  }
  paintCicada(transformSheet(sheet, { x: 46, y: 1830, rotation: -0.05, scale: 0.85 }));
}
