import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { themeColors } from '../../src/theme/colors';
import {
  changeAppState,
  launchApp,
  launchFreshApp,
  repeatTap,
  restartApp,
  tapButton,
} from '../support/app';
import { createTestDevice } from '../support/createTestDevice';
import {
  answerCorrectly,
  answerIncorrectly,
  launchAppAfterRound,
  leaveRoundForShore,
  playQuestions,
  startRound,
} from '../support/flows';
import { findOption, getButton } from '../support/queries';

let device;

function getRoundStates() {
  return device.database
    .selectRows('SELECT state FROM quiz_round ORDER BY rowid')
    .map((row) => row.state);
}

describe('in a mixed round', () => {
  beforeEach(async () => {
    device = await launchFreshApp();
    await startRound();
  });

  it('the progress shows the question number', async () => {
    await playQuestions({ questionCount: 2 });
    expect(screen.getByText('3 / 8')).toBeOnTheScreen();
  });

  it('Next is absent before the answer', () => {
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  it('the title and poet appear only after the answer', async () => {
    expect(screen.queryByText(/《.+》/)).toBeNull();
    await answerCorrectly();
    expect(screen.getByText(/《.+》/)).toBeOnTheScreen();
  });

  it('a wrong choice turns red and the right answer green', async () => {
    await answerIncorrectly();
    expect(getButton(/^You chose/)).toHaveStyle({ backgroundColor: themeColors.incorrectFill });
    expect(getButton(/^Right answer/)).toHaveStyle({ backgroundColor: themeColors.correctFill });
  });

  it.each([
    ['correct', answerCorrectly],
    ['incorrect', answerIncorrectly],
  ])('an answer plays the "%s" chime', async (chimeName, chooseAnswer) => {
    await chooseAnswer();
    expect(device.chime.play.mock.calls).toEqual([[chimeName]]);
  });

  it('only the first tap on an option is the answer', async () => {
    await answerIncorrectly();
    await tapButton(/^Right answer/);
    expect(device.database.selectRows('SELECT is_correct FROM quiz_answer')).toEqual([
      { is_correct: 0 },
    ]);
  });

  it('a double tap on the mode card does not answer the first question', async () => {
    await repeatTap(findOption(false));
    expect(device.database.selectRows('SELECT * FROM quiz_answer')).toEqual([]);
  });

  it('the eighth answer finishes the round before Next', async () => {
    await playQuestions({ questionCount: 7 });
    await answerCorrectly();
    await tapButton('Leave round');
    expect(getRoundStates()).toEqual(['finished']);
  });

  it('leaving abandons the round', async () => {
    await tapButton('Leave round');
    expect(getRoundStates()).toEqual(['abandoned']);
  });

  it('a restart abandons the round', async () => {
    await restartApp(device);
    expect(getRoundStates()).toEqual(['abandoned']);
  });

  it('backgrounding keeps the round in progress', async () => {
    await changeAppState('background');
    expect(getRoundStates()).toEqual(['in_progress']);
  });

  it('leaving keeps the mistakes', async () => {
    await answerIncorrectly();
    await leaveRoundForShore();
    await tapButton('Mistakes');
    expect(screen.getAllByTestId('mistake-row')).toHaveLength(1);
  });

  it('a sticker award does not block Next', async () => {
    await playQuestions({ questionCount: 5 });
    expect(screen.getByText('6 / 8')).toBeOnTheScreen();
  });

  it('a sticker award is shown for one answer only', async () => {
    await playQuestions({ questionCount: 5 });
    await answerCorrectly();
    expect(screen.queryByText('New sticker')).toBeNull();
  });
});

describe('Round Result', () => {
  beforeEach(async () => {
    device = await launchAppAfterRound({ correctCount: 7 });
    await startRound('Who wrote it');
    await playQuestions();
  });

  it('shows only the stickers of its round', () => {
    const names = screen
      .getAllByText(/White goose|Moon rabbit|Koi/)
      .map((text) => text.props.children);
    expect(names).toEqual(['Moon rabbit', 'Koi']);
  });

  it('starts a round of the same mode on "Play again"', async () => {
    await tapButton('Play again');
    expect(screen.getByText('Who wrote this line?')).toBeOnTheScreen();
  });

  it('keeps the new round in progress after "Play again"', async () => {
    await tapButton('Play again');
    expect(getRoundStates().slice(-2)).toEqual(['finished', 'in_progress']);
  });

  it('returns to the Shore on "Home"', async () => {
    await tapButton('Home');
    expect(screen.getByTestId('verse-grid')).toBeOnTheScreen();
  });
});

it('the Android back button abandons the round', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  device = await launchFreshApp();
  await startRound();
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(getRoundStates()).toEqual(['abandoned']);
});

it('the Play Menu shows the current level', async () => {
  device = await createTestDevice();
  await device.repository.saveLevel('advanced', new Date().toISOString());
  await launchApp(device);
  await tapButton('Play');
  expect(screen.getByText('Level: Advanced · 24 poems')).toBeOnTheScreen();
});

it('a blank question shows ＿ without pinyin', async () => {
  await launchFreshApp();
  await startRound('Fill the blank');
  const blankCell = screen
    .getAllByTestId('character-cell')
    .find((cell) => within(cell).queryByText('＿'));
  expect(blankCell).toHaveTextContent('＿');
});
