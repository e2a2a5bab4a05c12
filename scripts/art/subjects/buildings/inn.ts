import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import {
  BLUE_INK,
  GAMBOGE,
  INDIGO,
  INK,
  OCHRE,
  ORANGE,
  VERMILION,
  WHITE,
  mixPigments,
} from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { StrokeOptions } from '../../engine/style';
import { paintOutlinedShape } from '../../techniques/outlinedShape';
import { paintLantern, paintLanternGlow } from '../objects/lantern';
import { paintInnRoof } from './innRoof';

const TIMBER: StrokeOptions = {
  width: 16,
  pigment: mixPigments(OCHRE, INK, 0.4),
  density: 1.1,
  pressure: 1,
  dryness: [0.1, 0.35],
  streak: 0.7,
  side: 0.3,
  isFlat: true,
  roughness: 1,
};

function paintWalls(sheet: Sheet): void {
  const mask = paintWash(sheet, '-220,-260 220,-260 220,-16 -220,-16', {
    isPolygon: true,
    pigment: WHITE,
    density: 0.6,
    opacity: 1,
    rim: 0,
  });
  paintStroke(sheet, '-230,-236 230,-236', {
    width: 80,
    pigment: BLUE_INK,
    density: 0.22,
    pressure: 1,
    bleed: 10,
    softness: 0.8,
    mask,
  });
  paintStroke(sheet, '-230,-26 230,-30', {
    width: 50,
    density: 0.1,
    pressure: 1,
    dryness: 0.4,
    bleed: 6,
    softness: 0.6,
    mask,
  });
  for (const x of [-218, 20, 218]) paintStroke(sheet, `${x},-256 ${x + 1},-16`, TIMBER);
  paintStroke(sheet, '-236,-226 236,-226', { ...TIMBER, width: 12 });
  for (let x = -250; x < 250; x += 72) {
    paintStroke(sheet, `${x},-5 ${x + 65},-5`, {
      ...TIMBER,
      width: 24,
      pigment: BLUE_INK,
      density: sheet.random(0.3, 0.55),
      opacity: 1,
    });
  }
}

/** Paints the shadow of a seated guest who faces right and raises a cup. */
function paintGuestShadow(sheet: Sheet): void {
  const shadow = {
    pigment: mixPigments(OCHRE, INK, 0.35),
    density: 1,
    opacity: 1,
    roughness: 0.3,
    rim: 0,
    mottle: 0.2,
    jitter: 0.03,
  };
  paintWash(
    sheet,
    '-46,-4 -60,12 -66,54 -66,54 -24,54 -24,54 -26,34 -14,26 -10,4 -16,4 -26,12 -34,-4',
    shadow,
  );
  paintDot(sheet, -39, -17, 14, shadow);
  paintDot(sheet, -44, -35, 6.5, shadow);
  paintWash(sheet, '-20,-7 -4,-7 -8,2 -16,2', { ...shadow, isPolygon: true });
}

function paintWindow(sheet: Sheet): void {
  paintWash(sheet, '-80,-76 80,-76 80,56 -80,56', {
    isPolygon: true,
    pigment: mixPigments(GAMBOGE, ORANGE, 0.15),
    density: 0.55,
    opacity: 1,
    bleed: 8,
  });
  paintGuestShadow(sheet);
  paintGuestShadow(transformSheet(sheet, { isMirrored: true }));
  for (let x = -60; x <= 60; x += 20) {
    paintStroke(sheet, `${x},-76 ${x},-54`, { ...TIMBER, width: 4, dryness: 0 });
  }
  paintStroke(sheet, '-80,-54 80,-54', { ...TIMBER, width: 4, dryness: 0 });
  for (const frame of ['-83,-76 83,-76', '-88,57 88,57', '-80,-76 -80,56', '80,-76 80,56']) {
    paintStroke(sheet, frame, { ...TIMBER, width: 8, density: 1.5, dryness: 0.1 });
  }
}

function paintDoorway(sheet: Sheet): void {
  paintWash(sheet, '30,-220 208,-220 208,-18 30,-18', {
    isPolygon: true,
    pigment: mixPigments(GAMBOGE, OCHRE, 0.5),
    density: 0.45,
    mottle: 0.6,
  });
  for (const tablePart of ['72,-72 168,-72', '88,-70 84,-20', '152,-70 156,-20']) {
    paintStroke(sheet, tablePart, { ...TIMBER, width: 8, density: 0.7 });
  }
  for (const x of [58, 118, 178]) {
    paintStroke(sheet, `${x},-218 ${x - 1},-170 ${x - 5},-120`, {
      ...TIMBER,
      width: 54,
      pigment: INDIGO,
      density: 0.6,
      opacity: 1,
      dryness: 0,
      streak: 0.3,
    });
  }
}

function paintWineJar(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: ['-14,-66 -33,-48 -31,-20 -18,0', '18,0 31,-20 33,-48 14,-66'],
    fill: { pigment: mixPigments(OCHRE, INK, 0.25), density: 0.8, mottle: 0.8 },
    contour: { width: 4 },
  });
  paintWash(sheet, '-21,-60 -13,-70 -12,-80 12,-80 13,-70 21,-60 0,-63', {
    pigment: VERMILION,
    density: 0.8,
    opacity: 1,
  });
}

/** Paints an inn, 680 by 420 px, from the front. The origin is the centre of its base. */
export function paintInn(sheet: Sheet): void {
  paintWalls(sheet);
  paintWindow(transformSheet(sheet, { x: -99, y: -122 }));
  paintDoorway(sheet);
  const lantern = transformSheet(sheet, { x: -282, y: -210 });
  paintLanternGlow(lantern, 0.3);
  paintLantern(lantern);
  paintInnRoof(sheet);
  paintWineJar(transformSheet(sheet, { x: 14, y: 12 }));
  paintWineJar(transformSheet(sheet, { x: -38, y: 20, scale: 0.75 }));
}
