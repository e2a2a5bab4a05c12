import { paintStroke, paintWash } from '../engine/brush';
import { defineIllustration } from '../engine/illustration';
import { INDIGO, INK, mixPigments } from '../engine/pigments';
import type { Sheet } from '../engine/sheet';
import { createRidge } from '../subjects/ridge';

const WIDTH = 1170;
const HEIGHT = 330;
const HILL_BLUE = mixPigments(INDIGO, INK, 0.1);
const RANGES = [
  {
    skyline:
      '-40,150 50,70 110,96 190,30 250,70 320,170 420,190 500,150 580,196 700,210 800,130 860,140 950,40 1010,24 1070,100 1130,90 1210,150',
    density: 0.05,
  },
  {
    skyline:
      '-40,190 40,160 120,200 230,140 300,180 400,250 560,256 680,226 780,250 890,196 970,206 1080,140 1140,170 1210,200',
    density: 0.07,
  },
  {
    skyline:
      '-40,240 70,226 190,272 320,262 460,296 640,300 800,284 900,290 1020,250 1110,262 1210,236',
    density: 0.09,
  },
];

function paintRange(sheet: Sheet, skyline: string, density: number): void {
  const { random } = sheet;
  const { crest, outline } = createRidge(skyline, HEIGHT);
  const wash = { pigment: HILL_BLUE, roughness: 3, granulation: 0.1 };
  const mask = paintWash(sheet, outline, {
    ...wash,
    isPolygon: true,
    density: density * 0.7,
    opacity: 1,
    mottle: 0.25,
    rim: 0.5,
  });
  for (const [x, y] of crest.filter((_, index) => index % 9 === 4)) {
    const drift = random(-50, 10);
    paintStroke(
      sheet,
      [
        [x, y - 14],
        [x + drift * 0.3, y + 36],
        [x + drift, y + random(70, 120)],
      ],
      {
        ...wash,
        width: random(26, 48),
        density: density * 0.32,
        side: -0.7,
        load: [1, 0.8, 0.1],
        dryness: [0.2, 0.6],
        streak: 0.5,
        mask,
      },
    );
  }
}

function paintHills(sheet: Sheet): void {
  for (const { skyline, density } of RANGES) paintRange(sheet, skyline, density);
}

export const artwork = defineIllustration({
  width: WIDTH,
  height: HEIGHT,
  maxKilobytes: 30,
  paint: paintHills,
});
