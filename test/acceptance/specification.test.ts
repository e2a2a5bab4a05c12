import { screen, within } from '@testing-library/react-native';
import { stickerImages } from '../../src/assets/stickers';
import { collection } from '../../src/content/collection';
import { createFakeMail } from '../fakes/createFakeMail';
import {
  advanceTime,
  launchFreshApp,
  restartApp,
  setReducedMotion,
  showAllRows,
  tapButton,
  tapRadio,
} from '../support/app';
import {
  answerCorrectly,
  launchAppAfterRound,
  leaveRoundForShore,
  openPoem,
  openSettings,
  playQuestions,
  resetProgress,
  startRound,
  submitGateAnswer,
  writeReport,
} from '../support/flows';
import {
  countStars,
  findOption,
  getButton,
  getHanText,
  getLabel,
  getLineOpacities,
} from '../support/queries';

describe('1. fresh install', () => {
  it('shows 45 tiles', async () => {
    await launchFreshApp();
    await showAllRows('verse-grid');
    expect(screen.getAllByTestId('verse-tile')).toHaveLength(45);
  });

  it('shows no stars', async () => {
    await launchFreshApp();
    await showAllRows('verse-grid');
    expect(countStars()).toBe(0);
  });

  it('shows 0/12 stickers', async () => {
    await launchFreshApp();
    await tapButton('Stickers');
    expect(screen.getByText('0/12')).toBeOnTheScreen();
  });

  it('shows the empty message in Mistakes', async () => {
    await launchFreshApp();
    await tapButton('Mistakes');
    expect(screen.getByText('No mistakes yet — go play!')).toBeOnTheScreen();
  });
});

describe('2. opening a poem', () => {
  it('fades the lines in one by one, 600 ms apart', async () => {
    setReducedMotion(false);
    await launchFreshApp();
    await openPoem('静夜思');
    expect(getLineOpacities()).toEqual([0, 0, 0, 0]);
    await advanceTime(600);
    expect(getLineOpacities()).toEqual([1, 0, 0, 0]);
    await advanceTime(600);
    expect(getLineOpacities()).toEqual([1, 1, 0, 0]);
    await advanceTime(1200);
    expect(getLineOpacities()).toEqual([1, 1, 1, 1]);
  });

  it('shows pinyin above every character of all 45 poems', async () => {
    await launchFreshApp();
    await openPoem('咏鹅');
    for (const poem of collection.poems) {
      const syllables = poem.linePinyin.flat();
      const characters = poem.lines.join('');
      const cells = screen
        .getAllByTestId('verse-line')
        .flatMap((line) => within(line).getAllByTestId('character-cell'));
      expect(cells).toHaveLength(characters.length);
      cells.forEach((cell, index) =>
        expect(cell).toHaveTextContent(syllables[index] + characters[index]),
      );
      await tapButton('Next poem');
    }
  });
});

describe('3. speaker', () => {
  let device;

  beforeEach(async () => {
    device = await launchFreshApp();
    await openPoem('静夜思');
    await tapButton('Listen');
  });

  it('speaks the whole poem', () => {
    expect(device.speech.activeCall.text).toBe(
      '静夜思。唐，李白。床前明月光，疑是地上霜。举头望明月，低头思故乡。',
    );
  });

  it('stops on the stop button', async () => {
    await tapButton('Stop');
    expect(device.speech.activeCall).toBeNull();
  });

  it('stops on leaving the screen', async () => {
    await tapButton('Back');
    expect(device.speech.activeCall).toBeNull();
  });
});

it('4. takes all 8 author prompts from basic poems at level Basic', async () => {
  await launchFreshApp();
  await openSettings();
  await tapRadio('Basic');
  await tapButton('Back');
  await startRound('Who wrote it');
  const prompts = await playQuestions();
  const levels = prompts.map(
    (prompt) => collection.poems.find((poem) => poem.lines.includes(prompt)).level,
  );
  expect(levels).toEqual(Array(8).fill('basic'));
});

describe('5. answering all 8 questions', () => {
  let device;

  beforeEach(async () => {
    device = await launchFreshApp();
    await startRound();
    await playQuestions({ correctCount: 6 });
  });

  it('shows the score', () => {
    expect(screen.getByText('6/8')).toBeOnTheScreen();
  });

  it('stores the round as finished', () => {
    expect(device.database.selectRows('SELECT state, correct_count FROM quiz_round')).toEqual([
      { state: 'finished', correct_count: 6 },
    ]);
  });
});

it('6. lists a wrong answer with the chosen and the correct answer', async () => {
  await launchFreshApp();
  await startRound();
  const chosen = getLabel(findOption(false));
  const correct = getLabel(findOption(true));
  await playQuestions({ questionCount: 1, correctCount: 0 });
  await playQuestions({ questionCount: 7 });
  await tapButton('Review mistakes');
  expect(getHanText(screen.getByTestId('incorrect-answer'))).toBe(chosen);
  expect(getHanText(screen.getByTestId('correct-answer'))).toBe(correct);
});

describe('7. "Got it"', () => {
  let device;

  beforeEach(async () => {
    device = await launchAppAfterRound({ incorrectCount: 1 });
    await tapButton('Mistakes');
    await tapButton('Got it');
  });

  it('removes the mistake', () => {
    expect(screen.queryByTestId('mistake-row')).toBeNull();
  });

  it('keeps the mistake removed after a restart', async () => {
    await restartApp(device);
    await tapButton('Mistakes');
    expect(screen.getByText('No mistakes yet — go play!')).toBeOnTheScreen();
  });
});

describe('8. the fifth correct answer', () => {
  beforeEach(async () => {
    await launchAppAfterRound({ correctCount: 4 });
    await startRound();
    await answerCorrectly();
  });

  it('awards sticker 1', () => {
    expect(screen.getByText('White goose')).toBeOnTheScreen();
  });

  it('shows the sticker in colour with the local date', async () => {
    await leaveRoundForShore();
    await tapButton('Stickers');
    const slot = getButton('White goose, Jan 4, 2027');
    expect(within(slot).getByTestId('sticker-image')).toHaveProp(
      'source',
      stickerImages['white-goose'].color,
    );
  });
});

it('9. cycles couplet, blank, author in mixed mode', async () => {
  const instructions = [
    'Which line comes next?',
    'Which character is missing?',
    'Who wrote this line?',
  ];
  await launchFreshApp();
  await startRound('Mixed');
  for (const typeIndex of [0, 1, 2, 0, 1, 2, 0, 1]) {
    expect(screen.getByText(instructions[typeIndex])).toBeOnTheScreen();
    await playQuestions({ questionCount: 1 });
  }
});

it('10. returns to the Shore after a wrong answer at the parent gate', async () => {
  await launchFreshApp();
  await tapButton('Settings');
  await submitGateAnswer(10);
  expect(screen.getByTestId('verse-grid')).toBeOnTheScreen();
  expect(screen.queryByText('Reset progress', { includeHiddenElements: true })).toBeNull();
});

describe('11. reset', () => {
  let device;

  beforeEach(async () => {
    device = await launchAppAfterRound({ correctCount: 5, incorrectCount: 3 });
    await openPoem('咏鹅');
    await tapButton('Back');
    await openSettings();
    await tapRadio('Basic');
    await resetProgress();
    await tapButton('Back');
  });

  it('removes the stars', () => {
    expect(countStars()).toBe(0);
  });

  it('removes the stickers', async () => {
    await tapButton('Stickers');
    expect(screen.getByText('0/12')).toBeOnTheScreen();
  });

  it('removes the mistakes', async () => {
    await tapButton('Mistakes');
    expect(screen.getByText('No mistakes yet — go play!')).toBeOnTheScreen();
  });

  it('keeps the level', async () => {
    await restartApp(device);
    await openSettings();
    expect(screen.getByRole('radio', { name: 'Basic' })).toBeChecked();
  });
});

describe('12. a report without a mail app', () => {
  let device;

  beforeEach(async () => {
    device = await launchFreshApp({ mail: createFakeMail(false) });
    await writeReport('A tone mark is wrong');
    await tapButton('Submit');
  });

  it('shows the copyable text', () => {
    expect(screen.getByText('Mail unavailable; copy this text.')).toBeOnTheScreen();
    expect(screen.getByText(/A tone mark is wrong/)).toHaveProp('selectable', true);
  });

  it('is saved locally', () => {
    expect(device.database.selectRows('SELECT text FROM report')).toEqual([
      { text: 'A tone mark is wrong' },
    ]);
  });
});
