import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { INDIGO, ROUGE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintShrub } from '../plants/shrub';
import { paintCottage } from './cottage';

const SMOKE_VIOLET = mixPigments(INDIGO, ROUGE, 0.3);
const SPRING_GREEN = mixPigments(SAP_GREEN, INDIGO, 0.15);
/** x, y, scale and wall length. */
const COTTAGES = [
  [96, 1826, 0.32, 170],
  [10, 1868, 0.42, 150],
];

/** Paints distant cottages, trees and kitchen smoke at the left of a backdrop, in sheet pixels. */
export function paintHamlet(sheet: Sheet): void {
  for (const [x, y] of parsePoints('20,1800 170,1812 420,1836 540,1812')) {
    paintDot(sheet, x, y, 56, {
      softness: 0.6,
      roughness: 14,
      mottle: 0.7,
      granulation: 0.05,
      aspect: 0.7,
      pigment: SPRING_GREEN,
      density: 0.36,
      opacity: 0.5,
      bleed: 8,
    });
  }
  paintStroke(sheet, '120,1776 96,1660 130,1540 70,1390 100,1240 40,1060', {
    width: 130,
    pigment: SMOKE_VIOLET,
    density: 0.06,
    pressure: [0.05, 0.15, 0.55, 0.7, 1],
    load: [2, 1, 0.6, 0],
    dryness: [0.2, 0.5],
    mottle: 0.9,
    roughness: 10,
    bleed: 6,
    softness: 0.55,
  });
  for (const [x, y, scale, length] of COTTAGES) {
    const cottage = transformSheet(sheet, { x, y, scale });
    paintCottage(cottage, length, 104);
    paintStroke(cottage, `-190,6 0,4 ${length + 70},8`, {
      width: 34,
      pigment: SPRING_GREEN,
      density: 0.55,
      pressure: LEAF_PRESSURE,
      roughness: 5,
      bleed: 4,
      softness: 0.5,
    });
  }
  for (const [x, y] of parsePoints('176,1832 690,1850')) {
    paintShrub(transformSheet(sheet, { x, y, scale: 0.36 }));
  }
}
