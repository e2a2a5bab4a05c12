import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  GAMBOGE,
  INK,
  MALACHITE,
  OCHRE,
  ORANGE,
  VERMILION,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';

const TIMBER: StrokeOptions = {
  width: 12,
  pigment: mixPigments(OCHRE, INK, 0.6),
  density: 1.7,
  pressure: 1,
  dryness: [0.1, 0.35],
  isFlat: true,
  opacity: 0.8,
};

/** The strokes of 平安 (peace) and 大吉 (good fortune), each character in a 24-unit square. */
const PEACE_CHARACTERS = [
  ['-8,-10 8,-11', '-6,-6 -4,-2', '6,-7 4,-2', '-12,2 12,1', '0,-10 0,14'],
  [
    '0,-14 1,-11',
    '-10,-9 -11,-4',
    '-10,-8 10,-9 10,-9 8,-5',
    '-1,-5 -5,4 -5,4 9,13',
    '5,0 1,8 -9,13',
    '-12,1 12,0',
  ],
];
const FORTUNE_CHARACTERS = [
  ['-11,-3 11,-4', '0,-13 -2,2 -11,12', '0,-2 5,7 12,12'],
  ['-11,-8 11,-9', '0,-14 0,-2', '-7,-2 7,-2', '-7,4 -6,13', '-7,4 7,4 7,4 6,13', '-6,12 6,12'],
];

function paintPeachwoodCharm(sheet: Sheet, characters: readonly string[][]): void {
  paintWash(sheet, '-19,-46 0,-58 19,-46 19,52 -19,52', {
    isPolygon: true,
    pigment: mixPigments(ORANGE, VERMILION, 0.45),
    density: 0.72,
    opacity: 1,
    rim: 1.2,
    mottle: 0.5,
  });
  characters.forEach((strokes, index) => {
    const character = transformSheet(sheet, { y: -20 + index * 44, scale: 1.15 });
    for (const stroke of strokes) {
      paintStroke(character, stroke, {
        width: 3.2,
        density: 2,
        pressure: [1, 0.8, 0.7],
        roughness: 0.3,
        halo: 0,
      });
    }
  });
}

function paintWineSet(sheet: Sheet): void {
  const celadon = { pigment: MALACHITE, density: 1.1, opacity: 1, roughness: 0.3 };
  paintWash(sheet, '-4,-32 -4,-24 -12,-12 -7,0 7,0 12,-12 4,-24 4,-32', celadon);
  paintWash(sheet, '-35,-9 -21,-9 -25,0 -31,0', { ...celadon, isPolygon: true });
  for (const spoutOrHandle of ['-10,-10 -16,-17 -20,-26', '5,-25 17,-23 11,-9']) {
    paintStroke(sheet, spoutOrHandle, { ...celadon, width: 3.5, pressure: 1 });
  }
}

function paintInterior(sheet: Sheet): void {
  const mask = paintWash(sheet, '-78,0 -78,-216 78,-216 78,0', {
    isPolygon: true,
    pigment: GAMBOGE,
    density: 0.42,
    opacity: 1,
  });
  paintStroke(sheet, '-80,-210 80,-210', {
    width: 90,
    pigment: OCHRE,
    density: 0.6,
    pressure: 1,
    bleed: 18,
    softness: 1,
    mask,
  });
  paintStroke(sheet, '-80,-14 80,-14', {
    width: 44,
    pigment: OCHRE,
    density: 0.35,
    pressure: 1,
    mask,
  });
  for (const tablePart of ['-30,-84 30,-84', '-21,-84 -22,-30', '21,-84 22,-30']) {
    paintStroke(sheet, tablePart, { ...TIMBER, width: 6, density: 1.2 });
  }
  paintWineSet(transformSheet(sheet, { x: 8, y: -87 }));
}

function paintDoorLeaf(sheet: Sheet): void {
  const mask = paintWash(sheet, '76,-214 36,-200 36,-18 76,0', {
    isPolygon: true,
    pigment: VERMILION,
    density: 1,
    opacity: 1,
    mottle: 0.6,
  });
  paintStroke(sheet, '72,-214 72,0', { width: 26, density: 0.3, pressure: 1, dryness: 0.45, mask });
  paintStroke(sheet, '36,-200 36,-18', { width: 4, density: 1.2, dryness: 0.3 });
  paintDot(sheet, 48, -106, 5.5, {
    aspect: 1.4,
    pigment: GAMBOGE,
    opacity: 1,
    rim: 1,
    roughness: 0.3,
  });
  paintStroke(sheet, '80,-218 80,0', TIMBER);
}

/** Paints open red doors between two peachwood charms (桃符). The origin is the threshold. */
export function paintOpenDoor(sheet: Sheet): void {
  paintInterior(sheet);
  for (const isMirrored of [false, true]) paintDoorLeaf(transformSheet(sheet, { isMirrored }));
  paintStroke(sheet, '-98,-219 98,-220', { ...TIMBER, width: 15 });
  paintStroke(sheet, '-104,10 104,10', { ...TIMBER, width: 24, density: 0.4, side: 0.5 });
  paintStroke(sheet, '-86,-3 86,-3', { ...TIMBER, width: 8 });
  paintPeachwoodCharm(transformSheet(sheet, { x: 114, y: -148 }), PEACE_CHARACTERS);
  paintPeachwoodCharm(transformSheet(sheet, { x: -114, y: -148 }), FORTUNE_CHARACTERS);
}
