import { getPoem } from './collection';
import { getLinePhraseWithBlank, getTitlePhrase, splitIntoCells } from './phrase';

it('attaches brackets to the adjacent characters and gives them no syllable', () => {
  expect(splitIntoCells(getTitlePhrase(getPoem('min-nong-qi-er')))).toEqual([
    { prefix: '', character: '悯', syllable: 'mǐn', suffix: '' },
    { prefix: '', character: '农', syllable: 'nóng', suffix: '' },
    { prefix: '（', character: '其', syllable: 'qí', suffix: '' },
    { prefix: '', character: '二', syllable: 'èr', suffix: '）' },
  ]);
});

describe('a line with a blank', () => {
  const phrase = getLinePhraseWithBlank(getPoem('jing-ye-si'), 0, 2);

  it('has no syllable for the blank', () => {
    expect(splitIntoCells(phrase).map((cell) => cell.syllable)).toEqual([
      'chuáng',
      'qián',
      '',
      'yuè',
      'guāng',
    ]);
  });

  it('is spoken without the missing character', () => {
    expect(phrase.spokenText).toBe('床前什么月光');
  });
});
