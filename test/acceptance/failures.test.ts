import { screen, within } from '@testing-library/react-native';
import { createSqliteRepository } from '../../src/storage/createSqliteRepository';
import { changeAppState, launchFreshApp, restartApp, tapButton, tapRadio } from '../support/app';
import {
  answerCorrectly,
  answerIncorrectly,
  launchAppAfterRound,
  leaveRoundForShore,
  openPoem,
  openSettings,
  playQuestions,
  resetProgress,
  startRound,
} from '../support/flows';
import { openTestDatabase } from '../support/openTestDatabase';
import { getPoemTitle } from '../support/queries';

const SAVE_ERROR = 'Could not save';

let device;

describe('while writes fail', () => {
  beforeEach(async () => {
    device = await launchAppAfterRound({ correctCount: 7, incorrectCount: 1 });
    device.faults.write = true;
  });

  it('an answer shows the save error', async () => {
    await startRound();
    await answerCorrectly();
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  });

  it('a round continues to its result', async () => {
    await startRound();
    await playQuestions({ correctCount: 3 });
    expect(screen.getByText('3/8')).toBeOnTheScreen();
  });

  it('"Got it" keeps the mistake and shows the save error in its row', async () => {
    await tapButton('Mistakes');
    await tapButton('Got it');
    expect(within(screen.getByTestId('mistake-row')).getByText(SAVE_ERROR)).toBeOnTheScreen();
  });

  it('a level change keeps the previous level', async () => {
    await openSettings();
    await tapRadio('Basic');
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  it('a reset keeps the progress', async () => {
    await openSettings();
    await resetProgress();
    await tapButton('Back');
    await tapButton('Stickers');
    expect(screen.getByText('1/12')).toBeOnTheScreen();
  });

  it.each([
    ['level change', () => tapRadio('Basic')],
    ['reset', resetProgress],
  ])('a %s shows the save error', async (_, runAction) => {
    await openSettings();
    await runAction();
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  });
});

describe('the first successful write after failed answers', () => {
  beforeEach(async () => {
    device = await launchFreshApp();
    device.faults.write = true;
    await startRound();
    await playQuestions({ questionCount: 5 });
    device.faults.write = false;
    await answerCorrectly();
  });

  it('stores the missing answers', () => {
    expect(device.database.selectRows('SELECT * FROM quiz_answer')).toHaveLength(6);
  });

  it('shows the sticker that they earned', () => {
    expect(screen.getByText('White goose')).toBeOnTheScreen();
  });

  it('removes the save error', () => {
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
  });
});

describe('when storage recovers after a round that was not saved', () => {
  beforeEach(async () => {
    device = await launchFreshApp();
    device.faults.write = true;
    await startRound();
    await answerIncorrectly();
    await leaveRoundForShore();
    device.faults.write = false;
  });

  it('Mistakes lists its mistake', async () => {
    await tapButton('Mistakes');
    expect(screen.getAllByTestId('mistake-row')).toHaveLength(1);
  });

  it.each([
    ['opening Settings', openSettings],
    ['backgrounding', () => changeAppState('background')],
  ])('%s stores its answer', async (_, runAction) => {
    await runAction();
    expect(device.database.selectRows('SELECT * FROM quiz_answer')).toHaveLength(1);
  });
});

describe('after a failed start-up read', () => {
  beforeEach(async () => {
    device = await launchAppAfterRound({ correctCount: 7, incorrectCount: 1 });
    device.faults.read = true;
    await restartApp(device);
  });

  it.each([
    ['Stickers', '0/12'],
    ['Mistakes', 'No mistakes yet — go play!'],
  ])('%s shows its empty state', async (screenName, expectedText) => {
    await tapButton(screenName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('Settings shows no accuracy', async () => {
    await openSettings();
    expect(screen.getByLabelText('Accuracy: —')).toBeOnTheScreen();
  });

  it('the progress appears on the next foreground once reads recover', async () => {
    device.faults.read = false;
    await changeAppState('active');
    await tapButton('Stickers');
    expect(screen.getByText('1/12')).toBeOnTheScreen();
  });

  it('a correct answer adds to the stored counter', async () => {
    await startRound();
    await answerCorrectly();
    expect(device.database.selectRows('SELECT value FROM counter')).toEqual([{ value: 8 }]);
  });
});

describe('with a corrupt database', () => {
  beforeEach(async () => {
    const database = await openTestDatabase(new Uint8Array(4096).fill(7));
    await launchFreshApp({ repository: createSqliteRepository(async () => database) });
  });

  it('a poem opens', async () => {
    await openPoem('咏鹅');
    expect(getPoemTitle()).toBe('咏鹅');
  });

  it('a round ends with the save error on its result', async () => {
    await startRound();
    await playQuestions();
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchFreshApp({
      random: () => {
        throw new Error('Simulated render error');
      },
    });
    await tapButton('Settings');
  });

  afterEach(() => consoleError.mockRestore());

  it('shows the recovery screen', () => {
    expect(screen.getByText('Oops, the ink spilled!')).toBeOnTheScreen();
  });

  it('returns to the Shore on "Start again"', async () => {
    await tapButton('Start again');
    expect(screen.getByTestId('verse-grid')).toBeOnTheScreen();
  });
});
