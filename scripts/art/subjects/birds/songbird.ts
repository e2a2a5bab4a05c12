import { LEAF_PRESSURE, paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  BLUE_INK,
  GAMBOGE,
  INK,
  OCHRE,
  ORANGE,
  ROUGE,
  createPigment,
  mixPigments,
  type Pigment,
} from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { paintEye } from '../../techniques/facialFeatures';
import { CONTOUR, SHADE, WHITE_FILL } from '../../techniques/markStyles';

type SongbirdPose = 'singing' | 'listening';

interface Plumage {
  back: Pigment;
  /** Darkens the nape where the brush is fully loaded. */
  nape: Pigment;
  throat: Pigment;
  flightFeathers: Pigment;
}

const BACK = '80,-144 58,-174 18,-174 -12,-146 -46,-112 -76,-64 -90,-38';
const BELLY = '-90,-38 -52,-28 -6,-16 46,-30 80,-70 84,-116';
const TAIL_FEATHERS = [
  '-66,-56 -120,-40 -176,-30',
  '-66,-48 -116,-22 -168,0',
  '-66,-52 -122,-31 -182,-12',
];
const FLIGHT_FEATHERS = [
  '4,-70 -36,-46 -84,-42',
  '0,-84 -46,-60 -104,-50',
  '-6,-100 -50,-76 -98,-62',
];

const BREAST_TUFTS = ['62,-84 58,-66 48,-52', '44,-88 40,-68 30,-54', '46,-52 36,-38 22,-32'];

const AZURITE = createPigment(62, 126, 184);

export const BLUETAIL_PLUMAGE: Plumage = {
  back: AZURITE,
  nape: BLUE_INK,
  throat: ORANGE,
  flightFeathers: AZURITE,
};
export const ORIOLE_PLUMAGE: Plumage = {
  back: GAMBOGE,
  nape: OCHRE,
  throat: GAMBOGE,
  flightFeathers: INK,
};

const FEATHER: StrokeOptions = {
  width: 22,
  tipPigment: BLUE_INK,
  load: [0.7, 1, 1.6],
  pressure: [0.7, 1, 0.9, 0.25],
  dryness: [0, 0.1, 0.35],
  side: 0.4,
  streak: 0.5,
  opacity: 0.9,
  bleed: 2,
};

function paintLegs(sheet: Sheet): void {
  const leg: StrokeOptions = { width: 4.5, density: 1.7, pressure: [1, 0.8, 0.6], roughness: 0.4 };
  for (const x of [-10, 22]) {
    paintStroke(sheet, `${x - 6},-26 ${x},0`, leg);
    paintStroke(sheet, `${x - 11},9 ${x},-1 ${x + 13},8`, leg);
    paintStroke(sheet, `${x},-1 ${x + 3},12`, leg);
  }
}

function paintBody(sheet: Sheet, plumage: Plumage): void {
  const mantle = { ...FEATHER, pigment: plumage.back, tipPigment: plumage.nape };
  const mask = paintWash(sheet, `${BACK} ${BELLY}`, WHITE_FILL);
  const down = { bleed: 9, softness: 1, mottle: 0.5, mask };
  paintStroke(sheet, BELLY, { ...SHADE, width: 34, mask });
  paintDot(sheet, 44, -70, 46, { ...down, pigment: GAMBOGE, density: 0.6 });
  paintDot(sheet, 66, -88, 32, { ...down, pigment: plumage.throat, density: 0.85 });
  paintStroke(sheet, '78,-162 40,-172 6,-146 -30,-110 -84,-44', {
    ...mantle,
    width: 54,
    pressure: [0.3, 0.75, 1, 1, 0.6],
    load: [1.1, 0.75, 0.7, 0.9],
    side: 0.25,
    dryness: 0,
    bleed: 4,
    softness: 0.4,
    mask,
  });
  paintDot(sheet, 42, -118, 10, { pigment: ROUGE, density: 0.35, bleed: 4, softness: 1 });
  for (const tuft of BREAST_TUFTS) {
    paintStroke(sheet, tuft, {
      width: 9,
      pigment: ORANGE,
      density: 0.45,
      pressure: LEAF_PRESSURE,
      dryness: 0.35,
      mask,
    });
  }
  paintStroke(sheet, BACK, {
    ...mantle,
    width: 26,
    density: 0.5,
    load: [1.6, 1, 1.2],
    dryness: [0.2, 0.5, 0.4],
    opacity: 0,
    mask,
  });
  paintStroke(sheet, BELLY, { ...CONTOUR, width: 6.5, density: 0.6, dryness: [0.25, 0.5, 0.45] });
}

function paintWing(sheet: Sheet, plumage: Plumage): void {
  for (const feather of FLIGHT_FEATHERS) {
    paintStroke(sheet, feather, { ...FEATHER, pigment: plumage.flightFeathers });
  }
  paintStroke(sheet, '0,-96 -20,-84 -48,-70', {
    ...FEATHER,
    width: 48,
    pigment: plumage.back,
    tipPigment: null,
    load: 0.75,
    pressure: [0.8, 1, 0.5],
  });
  for (const wingBar of [
    '-26,-90 -38,-81 -50,-77',
    '-18,-78 -30,-69 -44,-65',
    '-8,-68 -20,-59 -34,-55',
  ]) {
    paintStroke(sheet, wingBar, {
      ...WHITE_FILL,
      width: 5,
      pressure: LEAF_PRESSURE,
      roughness: 0.5,
    });
  }
}

function paintBeak(sheet: Sheet, pose: SongbirdPose): void {
  const mandibles =
    pose === 'singing'
      ? ['80,-140 103,-151', '82,-131 103,-128']
      : ['81,-137 104,-134', '82,-132 100,-133'];
  for (const mandible of mandibles) {
    paintStroke(sheet, mandible, {
      width: 12,
      pigment: mixPigments(INK, OCHRE, 0.4),
      density: 1.7,
      pressure: [1, 0.08],
      opacity: 1,
      roughness: 0.3,
    });
  }
}

/** Paints a perched bird, 290 by 175 px, that faces right with its feet at the origin. */
export function paintSongbird(sheet: Sheet, plumage: Plumage, pose: SongbirdPose): void {
  paintLegs(sheet);
  for (const feather of TAIL_FEATHERS) {
    paintStroke(sheet, feather, { ...FEATHER, pigment: plumage.flightFeathers });
  }
  paintBody(sheet, plumage);
  paintWing(sheet, plumage);
  paintBeak(sheet, pose);
  paintEye(sheet, 57, -139, 7.5);
}
