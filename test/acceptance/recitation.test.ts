import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchFreshApp,
  restartApp,
  tapButton,
  tapElement,
  tapRadio,
} from '../support/app';
import { openPoem, openReciteStep, openSettings, tapCharacters } from '../support/flows';
import { getButton, getHanText, getHighlightedLines, getLabels } from '../support/queries';

const POEM_TEXT = '鹅鹅鹅曲项向天歌白毛浮绿水红掌拨清波';

let device;

beforeEach(async () => {
  device = await launchFreshApp();
});

function countHiddenCharacters() {
  return screen.queryAllByTestId('writing-grid').length;
}

describe('repeat step', () => {
  beforeEach(() => openReciteStep('静夜思', 'Repeat'));

  it('speaks the first line and then waits', async () => {
    await advanceTime(30_000);
    expect(device.speech.calls.map((call) => call.text)).toEqual(['床前明月光，']);
  });

  it('speaks the next line on request', async () => {
    await tapButton('Next line');
    expect(device.speech.activeCall.text).toBe('疑是地上霜。');
  });
});

describe('hiding steps', () => {
  it('"Hide some" hides half of the characters', async () => {
    await openReciteStep('静夜思', 'Hide some');
    expect(countHiddenCharacters()).toBe(10);
  });

  it('"Hide more" shows only the heading and the first character of each line', async () => {
    await openReciteStep('静夜思', 'Hide more');
    expect(getHanText(screen.getByTestId('poem-text'))).toBe('静夜思唐李白床疑举低');
  });

  it('a tap reveals one character', async () => {
    await openReciteStep('静夜思', 'Hide more');
    await tapElement(screen.getAllByRole('button', { name: 'Show hidden character' })[0]);
    expect(getHanText(screen.getByTestId('poem-text'))).toBe('静夜思唐李白床前疑举低');
  });
});

describe('check', () => {
  beforeEach(() => openReciteStep('咏鹅', 'Test me'));

  it('hides every character', () => {
    expect(countHiddenCharacters()).toBe(POEM_TEXT.length);
  });

  it('reads the remaining choices aloud', async () => {
    await tapCharacters('鹅');
    device.speech.calls = [];
    await tapButton('Listen');
    await advanceTime(10_000);
    expect(device.speech.calls.map((call) => call.text)).toEqual(
      getLabels('character-choice').map((choice) => `${choice}。`),
    );
  });

  it('stamps the poem after a pass', async () => {
    await tapCharacters(POEM_TEXT);
    await tapButton('Done');
    expect(screen.getByRole('img', { name: 'Known by heart' })).toBeOnTheScreen();
  });

  it('keeps the seal on the tile after a restart', async () => {
    await tapCharacters(POEM_TEXT);
    await restartApp(device);
    expect(getButton('咏鹅, 唐·骆宾王, Read, Known by heart')).toBeOnTheScreen();
  });

  describe('with three wrong taps', () => {
    beforeEach(() => tapCharacters('鹅鹅鹅' + '天歌曲项向天歌' + '白毛浮绿水' + '清红掌拨清波'));

    it('highlights the lines to practise', () => {
      expect(getHighlightedLines()).toEqual(['曲项向天歌。', '红掌拨清波。']);
    });

    it('awards no seal', () => {
      expect(screen.queryByRole('img', { name: 'Known by heart' })).toBeNull();
    });

    it('starts over on "Try again"', async () => {
      await tapButton('Try again');
      expect(countHiddenCharacters()).toBe(POEM_TEXT.length);
    });

    it('changes no quiz data', () => {
      expect(device.database.dumpTables()).toMatchObject({
        counter: [],
        mistake: [],
        quiz_answer: [],
        quiz_round: [],
      });
    });

    it('shows a parent the missed lines', async () => {
      await restartApp(device);
      await openSettings();
      await tapButton(/^Poem by poem/);
      expect(getHanText(screen.getAllByTestId('poem-progress-row')[0])).toBe(
        '曲项向天歌红掌拨清波',
      );
    });
  });
});

it('all four steps work without a voice', async () => {
  device.speech.voices = [];
  await openReciteStep('咏鹅', 'Repeat');
  for (const name of ['Next line', 'Next line', 'Next line', 'Hide some', 'Hide more', 'Test me'])
    await tapButton(name);
  await tapCharacters(POEM_TEXT);
  expect(screen.getByText('You know it by heart!')).toBeOnTheScreen();
});

it('speaks the instruction of a step in the Chinese interface', async () => {
  await restartApp({ ...device, locale: 'zh-CN' });
  await openPoem('咏鹅');
  await tapButton('背诵');
  await tapRadio('考考我');
  expect(device.speech.activeCall.text).toBe('按顺序点字，拼出诗句。');
});
