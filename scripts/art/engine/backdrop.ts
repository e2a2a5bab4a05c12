import type { Canvas } from '@napi-rs/canvas';

import { themeColors } from '../../../src/theme/colors';
import { checkContrast, checkTotalSize, type Artwork, type LimitCheck } from './artwork';
import { measureMinimumContrast, type Region } from './contrast';
import { decodeImage, encodeWebp } from './image';
import { createSheet, renderSheet, type Sheet } from './sheet';

const BACKDROP_WIDTH = 1170;
const BACKDROP_HEIGHT = 2532;
const MAX_KILOBYTES = 140;
const TEXT_COLOR = themeColors.text;

interface TextZone {
  name: string;
  region: Region;
  minContrast: number;
}

const TEXT_ZONES: readonly TextZone[] = [
  { name: 'verse', region: { left: 0.05, top: 0.135, right: 0.95, bottom: 0.66 }, minContrast: 7 },
  { name: 'status bar', region: { left: 0, top: 0, right: 1, bottom: 0.06 }, minContrast: 4.5 },
  // Short phones and tablets crop the top of a backdrop, which moves the status bar into this zone.
  {
    name: 'cropped status bar',
    region: { left: 0, top: 0.135, right: 1, bottom: 0.3 },
    minContrast: 4.5,
  },
];

interface BackdropDefinition {
  paint: (sheet: Sheet) => void;
}

/** Checks the contrast of the app's text in each of `TEXT_ZONES`. */
export function checkTextZones(backdrop: Canvas): LimitCheck[] {
  return TEXT_ZONES.map(({ name, region, minContrast }) =>
    checkContrast(name, measureMinimumContrast(backdrop, region, TEXT_COLOR), minContrast),
  );
}

/** Defines a 1170×2532 painting behind a poem. The verse covers x 59–1112, y 342–1671. */
export function defineBackdrop({ paint }: BackdropDefinition): Artwork {
  return {
    render: async (id) => {
      const sheet = createSheet(BACKDROP_WIDTH, BACKDROP_HEIGHT);
      paint(sheet);
      const bytes = encodeWebp(renderSheet(sheet));
      const files = [{ path: `assets/backdrops/${id}.webp`, bytes }];

      // Compression lowers the contrast ratio by up to 0.4, so the decoded file is measured.
      const decoded = await decodeImage(bytes);
      return { files, checks: [checkTotalSize(files, MAX_KILOBYTES), ...checkTextZones(decoded)] };
    },
  };
}
