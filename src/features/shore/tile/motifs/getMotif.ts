import { autumnWoodsMotif } from './autumnWoods';
import { frontierPassMotif } from './frontierPass';
import { greatRiverMotif } from './greatRiver';
import { lotusLakeMotif } from './lotusLake';
import { mistyPeaksMotif } from './mistyPeaks';
import { moonlitNightMotif } from './moonlitNight';
import type { Motif } from './motif';
import { nightMooringMotif } from './nightMooring';
import { openFieldsMotif } from './openFields';
import { riverGorgeMotif } from './riverGorge';
import { springRainMotif } from './springRain';
import { villageHomeMotif } from './villageHome';
import { willowBankMotif } from './willowBank';
import { winterSnowMotif } from './winterSnow';

const MOTIFS_BY_BACKDROP_ID: Partial<Record<string, Motif>> = {
  'autumn-woods': autumnWoodsMotif,
  'frontier-pass': frontierPassMotif,
  'great-river': greatRiverMotif,
  'lotus-lake': lotusLakeMotif,
  'misty-peaks': mistyPeaksMotif,
  'moonlit-night': moonlitNightMotif,
  'night-mooring': nightMooringMotif,
  'open-fields': openFieldsMotif,
  'river-gorge': riverGorgeMotif,
  'spring-rain': springRainMotif,
  'village-home': villageHomeMotif,
  'willow-bank': willowBankMotif,
  'winter-snow': winterSnowMotif,
};

export function getMotif(backdropId: string): Motif {
  const motif = MOTIFS_BY_BACKDROP_ID[backdropId];
  if (!motif) throw new Error(`No motif is defined for backdropId "${backdropId}"`);
  return motif;
}
