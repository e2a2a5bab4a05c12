import { screen } from '@testing-library/react-native';
import { meanings } from '../../src/content/meanings';
import { createFakeSpeech } from '../fakes/createFakeSpeech';
import { launchFreshApp, tapButton } from '../support/app';
import { openPoem } from '../support/flows';

const meaning = meanings.poems['jing-ye-si'];

describe('an English-speaking family', () => {
  beforeEach(async () => {
    await launchFreshApp({ speech: createFakeSpeech([]) });
    await openPoem('静夜思');
  });

  it('sees the English title in the reader', () => {
    expect(screen.getByText(meaning.englishTitle)).toBeOnTheScreen();
  });

  it.each([
    ['the scene', [meaning.scene]],
    ['every line', meaning.lines],
    ['every word note', meaning.notes.map((note) => note.meaning)],
    ['the poet', [meanings.poets['李白'].introduction]],
  ])('reads %s in English', async (_, texts) => {
    await tapButton('Meaning');
    for (const text of texts) expect(screen.getByText(text.en)).toBeOnTheScreen();
  });

  it('continues from the meaning to the first recitation step', async () => {
    await tapButton('Meaning');
    await tapButton('Recite');
    expect(screen.getByRole('radio', { name: 'Repeat' })).toBeChecked();
  });
});

describe('a Chinese-speaking child', () => {
  let device;

  beforeEach(async () => {
    device = await launchFreshApp({ locale: 'zh-CN' });
    await openPoem('静夜思');
    await tapButton('诗意');
  });

  it('reads the meaning in modern Chinese', () => {
    expect(screen.getByText(meaning.lines[0]['zh-CN'])).toBeOnTheScreen();
  });

  it('hears each line followed by its meaning', async () => {
    await tapButton('听一听');
    expect(device.speech.activeCall.text).toContain(
      `床前明月光，意思是：${meaning.lines[0]['zh-CN']}`,
    );
  });
});
