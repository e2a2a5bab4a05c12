import { themeColors } from '../../../theme/colors';

export const sceneColors = {
  ink: '#0A162B',
  mist: '#A3BED2',
  moonlight: '#E4EEF2',
  moon: '#FFF3C8',
  moonShade: '#EBC673',
  cloud: '#B4C8DE',
  cloudShade: '#587BA8',
  lanternGlow: '#FFB65C',
  farRange: '#6189B3',
  middleRange: '#2F5A86',
  nearRange: '#173A58',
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
  colors: [sceneColors.mist, '#6C94B6', '#3A6592', '#244873', sceneColors.deepWater],
  locations: [0, 0.13, 0.38, 0.62, 1],
} as const;
