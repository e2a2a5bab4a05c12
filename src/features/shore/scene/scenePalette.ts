import { applyOpacity, themeColors } from '../../../theme/colors';

export const sceneColors = {
  ink: '#0A162B',
  mist: '#A3BED2',
  moonlight: '#E4EEF2',
  moon: '#FFF3C8',
  moonShade: '#EBC673',
  cloud: '#B4C8DE',
  cloudShade: '#587BA8',
  lanternGlow: '#FFB65C',
  farRange: '#678EB8',
  middleRange: '#376592',
  nearRange: '#204C6A',
  bank: '#16324A',
  moss: '#4F8F8A',
  reedPlume: '#F1E5C4',
  paperFibre: '#F6F0E1',
  deepWater: '#1A3558',
} as const;

export const skyGradient = {
  colors: [themeColors.shore, '#1F3E68', '#41699A', sceneColors.mist],
  locations: [0, 0.45, 0.74, 1],
} as const;

export const waterGradient = {
  colors: [sceneColors.mist, '#97B5CC', '#6C94B6', '#3A6592', '#244873', sceneColors.deepWater],
  locations: [0, 0.05, 0.17, 0.4, 0.62, 1],
} as const;

export const horizonMistGradient = {
  colors: [
    applyOpacity(sceneColors.mist, 0),
    applyOpacity(sceneColors.mist, 0.3),
    sceneColors.mist,
  ],
  locations: [0, 0.5, 0.97],
} as const;
