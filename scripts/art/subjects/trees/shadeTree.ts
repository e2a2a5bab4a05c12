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
const CANOPY_CENTERS = '60,1756 -30,1776 160,1776 240,1820 70,1800 -30,1840 170,1836';
const SPRAY_ROTATIONS = [2.1, -2.1, 0.9, -0.9];

/** Paints a scholar tree with a cicada at the left edge of a backdrop, in sheet pixels. */
export function paintShadeTree(sheet: Sheet): void {
  const { random } = sheet;
  const centers = parsePoints(CANOPY_CENTERS);
  paintBranches(sheet, [
    ['70,1950 130,1880 210,1830', 30],
    ['40,1940 0,1880 -40,1850', 26],
  ]);
  paintTreeTrunk(sheet, ['-20,2130 10,2050 12,1940 30,1810', '70,1810 90,1940 102,2050 144,2126']);
  paintTallGrass(sheet, '-20,2160 90,2156 200,2136', 70, 1);
  for (const [x, y] of centers) {
    paintDot(sheet, x, y, 70, {
      aspect: 0.62,
      pigment: CANOPY_GREEN,
      density: 0.3,
      opacity: 0.9,
      bleed: 6,
      softness: 0.55,
      roughness: 14,
      mottle: 0.6,
      granulation: 0.05,
    });
  }
  for (const [x, y] of centers) {
    for (const rotation of SPRAY_ROTATIONS) {
      const spray = transformSheet(sheet, {
        x: x + random(-20, 20),
        y: y + random(-10, 10),
        rotation: rotation + random(-0.3, 0.3),
        scale: 0.6,
      });
      paintLeafSpray(spray, random(0.6, 1.4));
    }
  }
  paintCicada(transformSheet(sheet, { x: 58, y: 1990, rotation: -0.05, scale: 1.05 }));
}
