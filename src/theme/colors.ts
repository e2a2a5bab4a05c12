const palette = {
  ink: '#1D2F4A',
  inkMuted: '#59637A',
  inkSoft: '#48546C',
  night: '#12233F',
  indigo: '#2F5A8A',
  indigoPale: '#C9D6E2',
  indigoTint: '#E1E7EC',
  paper: '#F6F0E1',
  paperLight: '#FFFCF3',
  paperShade: '#E7DFCB',
  paperEdge: '#B9B2A0',
  cinnabar: '#B5402A',
  cinnabarDark: '#8A2A18',
  cinnabarPale: '#E3AC9F',
  cinnabarTint: '#FBE4DD',
  gold: '#E9B44C',
  goldTint: '#FAEFCF',
  green: '#3F6B3A',
  greenDark: '#27481F',
  greenTint: '#E3EFD6',
  lotus: '#E0607E',
  lotusTint: '#FBE0DE',
} as const;

/** Appends `opacity`, from 0 to 1, to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const themeColors = {
  text: palette.ink,
  mutedText: palette.inkMuted,
  pinyin: palette.inkSoft,
  inverseText: palette.paperLight,

  page: palette.paper,
  card: palette.paperLight,
  shore: palette.night,
  tag: palette.indigoTint,
  pressed: palette.paperShade,
  scrollMount: palette.indigoPale,
  scrim: applyOpacity(palette.night, 0.75),
  /** Opaque enough for 7:1 verse contrast over black paint. */
  verseWash: applyOpacity(palette.paper, 0.88),

  outline: palette.ink,
  mutedOutline: palette.paperEdge,
  divider: palette.paperShade,
  shadow: applyOpacity(palette.ink, 0.2),
  writingGrid: palette.cinnabarPale,

  primary: palette.cinnabar,
  secondary: palette.indigo,
  highlight: palette.gold,
  highlightFill: palette.goldTint,
  petal: palette.lotus,
  petalBase: palette.lotusTint,

  correctFill: palette.greenTint,
  correctOutline: palette.green,
  correctText: palette.greenDark,
  incorrectFill: palette.cinnabarTint,
  incorrectOutline: palette.cinnabar,
  incorrectText: palette.cinnabarDark,
};
