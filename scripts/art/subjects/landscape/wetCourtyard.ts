import { paintDot, paintWash } from '../../engine/brush';
import { INDIGO, INK, OCHRE, SAP_GREEN, mixPigments, type Pigment } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintGradedWash } from '../../techniques/gradedWash';
import { paintTallGrass } from '../plants/grass';
import { paintRaindropRings } from '../sky/rain';
import { paintFlagstone } from './flagstone';

const WET_EARTH = mixPigments(OCHRE, INK, 0.2);
const LAWN_GREEN = mixPigments(SAP_GREEN, INDIGO, 0.12);
const LAWNS = [
  '-80,2010 300,2020 620,1990 860,2030 820,2120 620,2170 400,2250 200,2380 -80,2520',
  '1260,2120 1100,2160 1010,2280 900,2400 800,2590 1260,2590',
];
/** x, y and scale. */
const FLAGSTONES = [
  [950, 2138, 0.5],
  [856, 2176, 0.58],
  [760, 2226, 0.68],
  [690, 2296, 0.8],
  [570, 2378, 0.94],
  [470, 2480, 1.1],
];
/** x, y and scale. */
const PUDDLES = [
  [520, 2262, 0.8],
  [770, 2410, 0.9],
];

function paintPuddle(sheet: Sheet, skyPigment: Pigment): void {
  paintDot(sheet, 0, 0, 104, {
    aspect: 0.26,
    pigment: skyPigment,
    density: 0.22,
    opacity: 0.95,
    rim: 1.2,
    roughness: 7,
  });
  paintRaindropRings(sheet);
}

/** Paints lawns and a stone path with puddles across the bottom of a backdrop, in sheet pixels. */
export function paintWetCourtyard(sheet: Sheet, skyPigment: Pigment): void {
  paintGradedWash(sheet, 2560, 1760, WET_EARTH, 0.26);
  for (const lawn of LAWNS) {
    paintWash(sheet, lawn, {
      pigment: LAWN_GREEN,
      density: 0.36,
      opacity: 0.7,
      bleed: 14,
      softness: 0.6,
      mottle: 0.7,
      roughness: 12,
      granulation: 0.03,
    });
  }
  for (const [x, y, scale] of PUDDLES)
    paintPuddle(transformSheet(sheet, { x, y, scale }), skyPigment);
  for (const [x, y, scale] of FLAGSTONES) paintFlagstone(transformSheet(sheet, { x, y, scale }));
  paintTallGrass(sheet, '640,2150 760,2116', 50, 0.6);
  paintTallGrass(sheet, '-20,2490 190,2390', 110, 0.8);
  paintTallGrass(sheet, '960,2520 1190,2440', 130, 0.9);
}
