import wenKaiSubset from '../../assets/fonts/wenkai-subset.ttf';

export const FONT_FAMILY = 'WenKaiSubset';

export const fontFiles = { [FONT_FAMILY]: wenKaiSubset };
