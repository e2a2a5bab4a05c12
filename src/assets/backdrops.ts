import autumnWoods from '../../assets/backdrops/autumn-woods.webp';
import frontierPass from '../../assets/backdrops/frontier-pass.webp';
import greatRiver from '../../assets/backdrops/great-river.webp';
import lotusLake from '../../assets/backdrops/lotus-lake.webp';
import mistyPeaks from '../../assets/backdrops/misty-peaks.webp';
import moonlitNight from '../../assets/backdrops/moonlit-night.webp';
import nightMooring from '../../assets/backdrops/night-mooring.webp';
import openFields from '../../assets/backdrops/open-fields.webp';
import riverGorge from '../../assets/backdrops/river-gorge.webp';
import springRain from '../../assets/backdrops/spring-rain.webp';
import villageHome from '../../assets/backdrops/village-home.webp';
import willowBank from '../../assets/backdrops/willow-bank.webp';
import winterSnow from '../../assets/backdrops/winter-snow.webp';

/** Keyed by `Backdrop.id`. */
export const backdropImages: Record<string, number> = {
  'lotus-lake': lotusLake,
  'moonlit-night': moonlitNight,
  'spring-rain': springRain,
  'willow-bank': willowBank,
  'open-fields': openFields,
  'great-river': greatRiver,
  'river-gorge': riverGorge,
  'misty-peaks': mistyPeaks,
  'autumn-woods': autumnWoods,
  'winter-snow': winterSnow,
  'night-mooring': nightMooring,
  'frontier-pass': frontierPass,
  'village-home': villageHome,
};
