import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  GAMBOGE,
  INDIGO,
  INK,
  MALACHITE,
  OCHRE,
  VERMILION,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { paintTowerRoof, type TowerRoof } from './towerRoof';

interface Storey {
  floorY: number;
  halfWidth: number;
  roof: TowerRoof;
}

const WALL_HEIGHT = 74;
const STOREYS: Storey[] = [
  { floorY: 0, halfWidth: 104, roof: { eaveHalfWidth: 178, ridgeHalfWidth: 98, height: 38 } },
  { floorY: -112, halfWidth: 86, roof: { eaveHalfWidth: 158, ridgeHalfWidth: 80, height: 36 } },
  { floorY: -222, halfWidth: 68, roof: { eaveHalfWidth: 142, ridgeHalfWidth: 7, height: 88 } },
];
/** Fractions of the half-width of a storey. */
const COLUMN_POSITIONS = [-1, -0.36, 0.36, 1];
const TIMBER: StrokeOptions = {
  pressure: 1,
  isFlat: true,
  roughness: 1.3,
  bleed: 2,
  halo: 0.15,
  streak: 0.7,
  mottle: 0.6,
  dryness: [0.1, 0.3],
};
const RED_TIMBER: StrokeOptions = {
  ...TIMBER,
  pigment: mixPigments(VERMILION, INK, 0.08),
  density: 1.15,
  opacity: 1,
};
const DARK_WOOD = mixPigments(OCHRE, INK, 0.6);

function paintLatticeWindow(sheet: Sheet, centerX: number, halfWidth: number): void {
  const bar: StrokeOptions = { ...TIMBER, width: 2, pigment: DARK_WOOD, density: 1 };
  for (const position of [-1, -0.33, 0.33, 1]) {
    const x = centerX + position * halfWidth;
    paintStroke(sheet, `${x},-52 ${x},-25`, bar);
  }
  for (const y of [-52, -43, -34, -25])
    paintStroke(sheet, `${centerX - halfWidth},${y} ${centerX + halfWidth},${y}`, bar);
}

function paintDoorway(sheet: Sheet, halfWidth: number): void {
  const leftJamb = `${-halfWidth},0 ${-halfWidth},0 ${-halfWidth},-38`;
  const rightJamb = `${halfWidth},-38 ${halfWidth},0 ${halfWidth},0`;
  paintWash(sheet, `${leftJamb} 0,-52 ${rightJamb}`, {
    pigment: DARK_WOOD,
    density: 1.6,
    mottle: 0.9,
    roughness: 0.8,
  });
}

function paintBrackets(sheet: Sheet, halfWidth: number): void {
  paintStroke(sheet, `${-halfWidth},-66 ${halfWidth},-66`, {
    ...TIMBER,
    width: 17,
    pigment: mixPigments(MALACHITE, INDIGO, 0.45),
    density: 1.2,
    side: -0.4,
    opacity: 1,
  });
  for (let x = 8 - halfWidth; x < halfWidth; x += 15) {
    paintDot(sheet, x, -63, 2.6, { pigment: GAMBOGE, density: 0.3, opacity: 0.9, roughness: 0 });
  }
}

function paintWall(sheet: Sheet, halfWidth: number): void {
  const outline = `${-halfWidth},0 ${-halfWidth},${-WALL_HEIGHT} ${halfWidth},${-WALL_HEIGHT} ${halfWidth},0`;
  const mask = paintWash(sheet, outline, {
    isPolygon: true,
    pigment: GAMBOGE,
    density: 0.1,
    opacity: 1,
  });
  paintStroke(sheet, `${-halfWidth},-58 ${halfWidth},-60`, {
    width: 34,
    pigment: OCHRE,
    density: 0.45,
    pressure: 1,
    bleed: 6,
    softness: 1,
    mask,
  });
  paintDoorway(sheet, halfWidth * 0.2);
  for (const sign of [-1, 1]) paintLatticeWindow(sheet, sign * halfWidth * 0.68, halfWidth * 0.17);
  for (const position of COLUMN_POSITIONS) {
    const x = position * halfWidth;
    paintStroke(sheet, `${x},${-WALL_HEIGHT} ${x},0`, { ...RED_TIMBER, width: 11, side: 0.35 });
  }
  paintBrackets(sheet, halfWidth + 14);
}

function paintBalcony(sheet: Sheet, halfWidth: number): void {
  for (let index = -7; index <= 7; index++) {
    const x = (index / 7) * halfWidth;
    paintStroke(sheet, `${x},-20 ${x},0`, { ...RED_TIMBER, width: 3.2 });
  }
  paintStroke(sheet, `${-halfWidth - 4},-19 ${halfWidth + 4},-19`, {
    ...RED_TIMBER,
    width: 5,
    density: 1.4,
  });
  paintStroke(sheet, `${-halfWidth - 4},0 ${halfWidth + 4},0`, {
    ...TIMBER,
    width: 6,
    density: 1.3,
    dryness: 0.25,
  });
}

function paintFinial(sheet: Sheet): void {
  paintStroke(sheet, '0,-380 0,-420', {
    width: 6,
    density: 1.5,
    pressure: [1, 0.2],
    roughness: 0.4,
  });
  paintDot(sheet, 0, -390, 10, {
    pigment: VERMILION,
    density: 1.1,
    opacity: 1,
    jitter: 0.04,
    roughness: 0.5,
  });
  paintDot(sheet, 0, -404, 6, {
    pigment: VERMILION,
    density: 1.1,
    opacity: 1,
    jitter: 0.04,
    roughness: 0.5,
  });
}

/** Paints a three-storey tower (楼), 356 units wide and 420 tall, that stands on the origin. */
export function paintTower(sheet: Sheet): void {
  for (const { floorY, halfWidth, roof } of STOREYS) {
    const storeySheet = transformSheet(sheet, { y: floorY });
    paintWall(storeySheet, halfWidth);
    if (floorY < 0) paintBalcony(storeySheet, halfWidth + 18);
    paintTowerRoof(transformSheet(storeySheet, { y: -WALL_HEIGHT }), roof);
  }
  paintFinial(sheet);
}
