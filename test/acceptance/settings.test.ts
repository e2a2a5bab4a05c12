import { screen } from '@testing-library/react-native';
import { launchFreshApp, tapButton } from '../support/app';
import {
  launchAppAfterRound,
  openPoem,
  openSettings,
  resetProgress,
  submitGateAnswer,
} from '../support/flows';
import { getButton, getGateFactors } from '../support/queries';

describe('parent gate', () => {
  it.each([
    [0, [6, 6]],
    [0.999, [9, 9]],
  ])('maps the random value %d to the factors %j', async (randomValue, expectedFactors) => {
    await launchFreshApp({ random: () => randomValue });
    await tapButton('Settings');
    expect(getGateFactors()).toEqual(expectedFactors);
  });

  it('accepts an answer after a corrected digit', async () => {
    await launchFreshApp({ random: () => 0 });
    await tapButton('Settings');
    await tapButton('9');
    await tapButton('Delete');
    await submitGateAnswer(36);
    expect(getButton('Reset progress')).toBeOnTheScreen();
  });

  it('asks again on every entry', async () => {
    await launchFreshApp();
    await openSettings();
    await tapButton('Back');
    await tapButton('Settings');
    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  });
});

describe('progress summary', () => {
  it('counts a poem that was opened twice once', async () => {
    await launchFreshApp();
    await openPoem('咏鹅');
    await tapButton('Next poem');
    await tapButton('Previous poem');
    await tapButton('Back');
    await openSettings();
    expect(screen.getByLabelText('Poems read: 2')).toBeOnTheScreen();
  });

  it.each(['Rounds played: 1', 'Accuracy: 63%'])(
    'shows "%s" after a finished round',
    async (label) => {
      await launchAppAfterRound({ correctCount: 5, incorrectCount: 3 });
      await openSettings();
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  it.each(['Rounds played: 0', 'Accuracy: —'])(
    'shows "%s" after an abandoned round',
    async (label) => {
      await launchAppAfterRound({ correctCount: 5 });
      await openSettings();
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  it('is emptied by a reset', async () => {
    await launchAppAfterRound({ correctCount: 8 });
    await openSettings();
    await resetProgress();
    expect(screen.getByLabelText('Accuracy: —')).toBeOnTheScreen();
  });
});

it('a cancelled reset deletes nothing', async () => {
  const { database } = await launchAppAfterRound({ correctCount: 8 });
  const tablesBefore = database.dumpTables();
  await openSettings();
  await tapButton('Reset progress');
  await tapButton('Cancel');
  expect(database.dumpTables()).toEqual(tablesBefore);
});

it.each([
  ['Privacy Policy', /collects nothing about your child/],
  ['Sources and licences', /model-labelled/],
  ['Sources and licences', /SIL OPEN FONT LICENSE Version 1.1/],
])('"%s" contains %s', async (documentTitle, expectedText) => {
  await launchFreshApp();
  await openSettings();
  await tapButton(documentTitle);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
