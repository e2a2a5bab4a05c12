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
/** x, y, rotation and density. The sprays below y 340 lie behind text and stay pale. */
const LEAF_SPRAYS = [
  [70, 350, -0.6, 0.13],
  [10, 420, -0.1, 0.13],
  [140, 310, -0.8, 0.13],
  [20, 680, -0.8, 0.12],
  [20, 1190, -2.3, 0.15],
  [20, 1190, -1.2, 0.15],
  [20, 1196, 2.9, 0.15],
  [30, 1310, -1, 0.15],
  [60, 222, -1.6, 0.45],
  [280, 222, -1.5, 0.8],
  [190, 246, -1.25, 0.9],
  [30, 276, -1.5, 0.8],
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
    ['0,1470 32,1340 20,1190', 18],
    ['-30,300 70,250 170,236 300,222', 26],
  ]);
  paintTreeTrunk(sheet, [
    '-30,2130 8,2020 4,1860 -30,1700 -70,1400 -70,1100',
    '-20,1100 18,1380 34,1620 84,1800 88,1930 104,2050 150,2126',
  ]);
  paintTallGrass(sheet, '-20,2150 90,2146 200,2126', 100, 1);
  for (const [x, y, rotation, density] of LEAF_SPRAYS) {
    paintLeafSpray(transformSheet(sheet, { x, y, rotation }), density);
  }
  paintCicada(transformSheet(sheet, { x: 46, y: 1830, rotation: -0.05, scale: 0.85 }));
}
