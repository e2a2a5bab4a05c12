import { ORANGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { parsePoints } from '../../engine/spline';
import { paintBranches, type Branch } from './bark';
import { paintMapleFoliage } from './mapleFoliage';
import { paintMapleLeaf } from './mapleLeaf';
import { paintTreeTrunk } from './treeTrunk';

const MAPLE_BRANCHES: readonly Branch[] = [
  ['966,2000 890,1936 800,1910 720,1880 630,1884', 30],
  ['952,1920 936,1840 950,1750', 32],
  ['990,2020 1060,1950 1110,1910 1150,1900', 30],
  ['944,1890 1000,1840 1040,1810', 16],
  ['850,1920 826,1860 830,1810', 12],
];
const MAPLE_CLUSTERS =
  '950,1746 860,1796 1020,1806 770,1846 930,1846 650,1872 1090,1880 1010,1910 1160,1950 1110,2010';
const BOUGH_LEAVES = '1150,214 1140,276 1090,262 1060,212 1022,282 930,214 896,270 806,250';

/** Paints a red maple at the lower right of a backdrop, in sheet pixels. */
export function paintMaple(sheet: Sheet): void {
  paintMapleFoliage(sheet, MAPLE_CLUSTERS, () => {
    paintBranches(sheet, MAPLE_BRANCHES, {
      opacity: 0.9,
      dryness: 0.2,
      pressure: [1, 0.7, 0.45, 0.05],
    });
    paintTreeTrunk(sheet, [
      '950,2190 984,2120 976,2050 942,1980 934,1890',
      '962,1890 984,1966 1030,2040 1050,2120 1090,2190',
    ]);
  });
}

/** Paints a bough that enters at the upper right of a backdrop, in sheet pixels. */
export function paintMapleBough(sheet: Sheet): void {
  const { random } = sheet;
  paintBranches(sheet, [
    ['1200,196 1080,232 950,238 810,250', 18],
    ['1170,206 1140,270', 6],
    ['1080,232 1032,276', 5],
    ['960,238 902,272', 5],
  ]);
  for (const [x, y] of parsePoints(BOUGH_LEAVES)) {
    const leaf = transformSheet(sheet, {
      x,
      y,
      scale: random(0.75, 0.95),
      rotation: random(3, 4.4),
    });
    paintMapleLeaf(leaf, mixPigments(VERMILION, ORANGE, random(0, 0.9)), random(0.6, 0.95));
  }
}
