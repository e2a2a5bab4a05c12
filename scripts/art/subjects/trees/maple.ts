import { ORANGE } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { paintInHaze } from '../../techniques/haze';
import { paintBranches, type Branch } from './bark';
import { paintMapleFoliage } from './mapleFoliage';
import { paintTreeTrunk } from './treeTrunk';

const MAPLE_BRANCHES: readonly Branch[] = [
  ['966,1990 890,1916 800,1890 700,1846 590,1840', 30],
  ['952,1920 930,1830 850,1750', 34],
  ['980,2000 1060,1910 1110,1830 1130,1750', 30],
  ['944,1870 1000,1800 1020,1740', 16],
  ['800,1890 770,1810 730,1760', 12],
];
const MAPLE_CLUSTERS =
  '900,1742 1010,1738 1130,1744 790,1768 700,1812 610,1850 830,1836 950,1812 1060,1826 1170,1846 1110,1920';
const HAZY_CLUSTERS =
  '1130,1480 1040,1540 1160,1570 920,1600 1060,1630 1160,1670 950,1680 800,1690';
const HAZY_BRANCHES: readonly Branch[] = [
  ['1040,1760 1070,1620 1140,1470', 20],
  ['1050,1700 990,1620 950,1570', 12],
  ['900,1760 850,1650', 12],
];

/** Paints a red maple before a hazy one at the lower right of a backdrop, in sheet pixels. */
export function paintMaple(sheet: Sheet): void {
  paintInHaze(sheet, ORANGE, 0.23, (layer) => {
    paintMapleFoliage(layer, HAZY_CLUSTERS, () => paintBranches(layer, HAZY_BRANCHES));
  });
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
