import { splitIntoCells, type Phrase } from '../../../content/phrase';
import { fitTitle } from './titleLayout';

const MAX_SIZE = 26;

function getRowTexts(title: Phrase, availableWidth: number): string[] {
  const { rows } = fitTitle(splitIntoCells(title), availableWidth, MAX_SIZE);
  return rows.map((row) => row.map((cell) => cell.prefix + cell.character + cell.suffix).join(''));
}

describe('fitTitle', () => {
  it('reduces the size before it wraps', () => {
    const cells = splitIntoCells({ text: '寻隐者不遇', pinyin: 'xún yǐn zhě bú yù' });

    expect(fitTitle(cells, 150, MAX_SIZE)).toEqual({ rows: [cells], size: 22 });
  });

  it('wraps a long title into balanced rows', () => {
    const title = { text: '送元二使安西', pinyin: 'sòng yuán èr shǐ ān xī' };

    expect(getRowTexts(title, 150)).toEqual(['送元二', '使安西']);
  });

  it('does not break inside brackets', () => {
    const title = { text: '悯农（其二）', pinyin: 'mǐn nóng qí èr' };

    expect(getRowTexts(title, 100)).toEqual(['悯农', '（其二）']);
  });
});
