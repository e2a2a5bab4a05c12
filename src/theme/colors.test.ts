import { getContrastRatio, getRelativeLuminance, parseHexColor } from '../../scripts/colorContrast';
import { themeColors } from './colors';

function measureContrast(foregroundRole, backgroundColor) {
  return getContrastRatio(
    getRelativeLuminance(parseHexColor(themeColors[foregroundRole])),
    getRelativeLuminance(backgroundColor),
  );
}

const BACKGROUNDS_BY_TEXT_ROLE = {
  text: ['page', 'card', 'tag', 'highlight', 'highlightFill', 'incorrectFill', 'pressed'],
  mutedText: ['page', 'card', 'highlightFill', 'pressed'],
  pinyin: ['page', 'card', 'highlightFill', 'incorrectFill'],
  inverseText: ['primary', 'secondary', 'shore', 'text', 'correctOutline'],
  primary: ['card', 'highlightFill'],
  secondary: ['page', 'card'],
  correctOutline: ['card'],
  correctText: ['correctFill'],
  incorrectText: ['page', 'incorrectFill'],
};

describe.each(Object.entries(BACKGROUNDS_BY_TEXT_ROLE))('%s', (textRole, backgroundRoles) => {
  it.each(backgroundRoles)('has a contrast of at least 4.5:1 on %s', (backgroundRole) => {
    expect(
      measureContrast(textRole, parseHexColor(themeColors[backgroundRole])),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

it('verse has a contrast of at least 7:1 on the wash over black paint', () => {
  const opacity = Number.parseInt(themeColors.verseWash.slice(7), 16) / 255;
  const washOverBlack = parseHexColor(themeColors.verseWash.slice(0, 7)).map(
    (channel) => channel * opacity,
  );
  expect(measureContrast('text', washOverBlack)).toBeGreaterThanOrEqual(7);
});
