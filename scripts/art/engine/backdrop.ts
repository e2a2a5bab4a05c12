import { checkContrast, checkTotalSize, type Artwork } from './artwork';
import { measureMinimumContrast, type Region } from './contrast';
import { decodeImage, encodeWebp } from './image';
import { createSheet, renderSheet, type Sheet } from './sheet';

const BACKDROP_WIDTH = 1170;
const BACKDROP_HEIGHT = 2532;
const MAX_KILOBYTES = 160;
const TEXT_COLOR = '#1D2F4A';
const VERSE_REGION: Region = { left: 0.08, top: 0.16, right: 0.92, bottom: 0.66 };
const MIN_VERSE_CONTRAST = 7;
const STATUS_BAR_REGION: Region = { left: 0, top: 0, right: 1, bottom: 0.06 };
const MIN_STATUS_BAR_CONTRAST = 4.5;

interface BackdropDefinition {
  paint: (sheet: Sheet) => void;
}

/** Defines a 1170×2532 painting behind a poem. The verse covers x 94–1076, y 405–1671. */
export function defineBackdrop({ paint }: BackdropDefinition): Artwork {
  return {
    render: async (id) => {
      const sheet = createSheet(BACKDROP_WIDTH, BACKDROP_HEIGHT);
      paint(sheet);
      const bytes = encodeWebp(renderSheet(sheet));
      const files = [{ path: `assets/backdrops/${id}.webp`, bytes }];

      // Compression lowers the contrast ratio by up to 0.4, so the decoded file is measured.
      const decoded = await decodeImage(bytes);
      const verseContrast = measureMinimumContrast(decoded, VERSE_REGION, TEXT_COLOR);
      const statusBarContrast = measureMinimumContrast(decoded, STATUS_BAR_REGION, TEXT_COLOR);
      const checks = [
        checkTotalSize(files, MAX_KILOBYTES),
        checkContrast('verse', verseContrast, MIN_VERSE_CONTRAST),
        checkContrast('status bar', statusBarContrast, MIN_STATUS_BAR_CONTRAST),
      ];
      return { files, checks };
    },
  };
}
