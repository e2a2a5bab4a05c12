import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, OCHRE, ORANGE, ROUGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintEye } from '../../techniques/facialFeatures';
import { CONTOUR, SHADE, WHITE_FILL } from '../../techniques/markStyles';

const TAIL = '118,78 150,62 176,88 162,122 126,122';
const BODY = '10,-14 80,0 132,58 126,128 70,158 -50,156 -84,100 -78,20';
const EARS = [
  '-64,-100 -74,-180 -42,-262 -12,-200 -24,-104',
  '-14,-102 20,-176 100,-226 88,-152 20,-80',
];
const INNER_EARS = ['-44,-110 -46,-170 -41,-232', '6,-98 42,-152 84,-204'];
const HEAD = '-20,-114 -84,-108 -128,-62 -142,-10 -104,32 -30,40 32,14 46,-44 16,-96';
const FOREPAW = '8,72 -30,76 -48,96 -26,112 16,106';
const HIND_FOOT = '50,128 4,130 -14,150 14,164 76,158';

function paintFur(sheet: Sheet, outline: string): void {
  const mask = paintWash(sheet, outline, WHITE_FILL);
  paintStroke(sheet, outline, { ...SHADE, width: 36, mask });
  paintStroke(sheet, outline, { ...CONTOUR, width: 10, dryness: [0.05, 0.35, 0.42] });
}

function paintScarf(sheet: Sheet): void {
  const silk = { pigment: VERMILION, opacity: 1 };
  paintStroke(sheet, '-88,42 -30,52 30,24', { ...silk, width: 19, pressure: [0.6, 1, 0.7] });
  for (const end of ['28,24 62,14 96,28', '28,26 52,42 62,70']) {
    paintStroke(sheet, end, { ...silk, width: 22, pressure: [0.3, 0.9, 1, 0.2], side: 0.5 });
  }
  paintDot(sheet, 28, 26, 11, { ...silk, density: 1.3, rim: 1 });
}

function paintMooncake(sheet: Sheet): void {
  const pastry = { pigment: mixPigments(OCHRE, ORANGE, 0.4), opacity: 1, jitter: 0.03, rim: 1 };
  const sectors = Array.from({ length: 10 }, (_, index) =>
    transformSheet(sheet, { rotation: (index * Math.PI) / 5 }),
  );
  for (const sector of sectors) paintDot(sector, 33, 0, 13, { ...pastry, density: 1.4 });
  paintDot(sheet, 0, 0, 33, { ...pastry, pigment: mixPigments(OCHRE, GAMBOGE, 0.5), density: 0.9 });
  for (const sector of sectors.filter((_, index) => index % 2 === 0)) {
    paintStroke(sector, '5,0 21,0', { width: 13, pigment: OCHRE, pressure: [0.2, 0.8, 1] });
  }
}

function paintFace(sheet: Sheet): void {
  const blush = { pigment: ROUGE, density: 0.4, bleed: 7, softness: 1 };
  paintDot(sheet, -120, -8, 15, blush);
  paintDot(sheet, -8, -4, 15, blush);
  paintEye(sheet, -102, -38, 11.5);
  paintEye(sheet, -26, -36, 11.5);
  paintDot(sheet, -68, -19, 7, { aspect: 0.7, pigment: ROUGE, roughness: 0.3 });
  for (const lip of ['-68,-14 -73,-2 -85,-4', '-68,-14 -62,-1 -50,-4']) {
    paintStroke(sheet, lip, { width: 3.8, density: 1.8, roughness: 0.3 });
  }
}

/** Paints a seated rabbit with a mooncake, within x -145..180 and y -265..165. */
export function paintRabbit(sheet: Sheet): void {
  for (const outline of [TAIL, BODY, ...EARS]) paintFur(sheet, outline);
  for (const path of INNER_EARS) {
    paintStroke(sheet, path, {
      width: 25,
      pigment: ROUGE,
      density: 0.45,
      pressure: LEAF_PRESSURE,
      bleed: 4,
      softness: 0.5,
      side: 0.5,
    });
  }
  paintFur(sheet, HEAD);
  paintScarf(sheet);
  paintMooncake(transformSheet(sheet, { x: -80, y: 96 }));
  paintFur(sheet, FOREPAW);
  paintFur(sheet, HIND_FOOT);
  paintFace(sheet);
}
