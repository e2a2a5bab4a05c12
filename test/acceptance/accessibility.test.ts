import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { tapButton } from '../support/app';
import {
  answerIncorrectly,
  launchAppAfterRound,
  openPoem,
  openReciteStep,
  openSettings,
  playQuestions,
  startRound,
  writeReport,
} from '../support/flows';
import { findOption, getAnnouncements, getButton, getLabel } from '../support/queries';

const SCREEN_OPENERS = {
  Shore: async () => {},
  Reader: () => openPoem('咏鹅'),
  Recite: () => openReciteStep('咏鹅', 'Test me'),
  'Play Menu': () => tapButton('Play'),
  Quiz: () => startRound(),
  Mistakes: () => tapButton('Mistakes'),
  Stickers: () => tapButton('Stickers'),
  'Parent Gate': () => tapButton('Settings'),
  Settings: openSettings,
  Report: () => writeReport('Too quiet'),
};

function getControls() {
  return screen.root.findAll(
    (node) => node.type === 'View' && node.props.onClick && node.props.accessible,
  );
}

beforeEach(() => launchAppAfterRound({ correctCount: 7, incorrectCount: 1 }));

it.each(Object.entries(SCREEN_OPENERS))(
  'gives every control of %s a role and a name',
  async (_, openScreen) => {
    await openScreen();
    const controls = getControls();
    expect(controls).not.toHaveLength(0);
    for (const control of controls) {
      expect([control.props.role, getLabel(control)]).toEqual([
        expect.stringMatching(/button|radio/),
        expect.stringMatching(/./),
      ]);
    }
  },
);

it('exposes each line as one Chinese phrase', async () => {
  await openPoem('静夜思');
  expect(getButton('床前明月光，')).toHaveProp('accessibilityLanguage', 'zh-CN');
});

it('announces the correct answer after a wrong one', async () => {
  await startRound();
  const correct = getLabel(findOption(true));
  await answerIncorrectly();
  expect(getAnnouncements()).toContain(`Good try! The answer is ${correct}`);
});

it('announces the score', async () => {
  await startRound();
  await playQuestions({ correctCount: 2 });
  expect(getAnnouncements()).toContain('2 out of 8 right. Good try!');
});

it('keeps the header below the notch', async () => {
  await openPoem('咏鹅');
  expect(screen.getByTestId('screen-header')).toHaveStyle({ paddingTop: 47 + 8 });
});

it('keeps the footer above the home bar', async () => {
  await openPoem('咏鹅');
  expect(screen.getByTestId('screen-footer')).toHaveStyle({ paddingBottom: 34 + 4 });
});

it('keeps a line within the window at a font scale of 2', async () => {
  act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));
  await openPoem('静夜思');
  const cells = within(getButton('床前明月光，')).getAllByTestId('character-cell');
  const { minWidth } = StyleSheet.flatten(cells[0].props.style);
  expect(cells.length * minWidth).toBeLessThanOrEqual(320 - 2 * 16);
});
