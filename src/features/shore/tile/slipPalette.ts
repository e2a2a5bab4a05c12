export const slipColors = {
  paper: '#FCF6E4',
  pressedPaper: '#F1E7CC',
  fibre: '#A88F5C',
  shadow: '#081326',
} as const;
