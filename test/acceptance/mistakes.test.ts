import { act, fireEvent, screen } from '@testing-library/react-native';
import { getPoem } from '../../src/content/collection';
import { MISTAKE_PAGE_SIZE } from '../../src/features/mistakes/useMistakeList';
import { createPlayedRound } from '../fakes/createPlayedRound';
import {
  launchApp,
  launchFreshApp,
  repeatTap,
  showAllRows,
  tapButton,
  tapElement,
} from '../support/app';
import { createTestDevice } from '../support/createTestDevice';
import { launchAppAfterRound } from '../support/flows';
import { getButton, getHanText, getPoemTitle } from '../support/queries';

const [olderAnswer, newerAnswer] = createPlayedRound({ incorrectCount: 2 }).answers;

async function openMistakesAfterRounds(roundCount) {
  const device = await createTestDevice();
  for (let seed = 0; seed < roundCount; seed++) {
    await device.repository.saveRound(createPlayedRound({ seed, incorrectCount: 8 }));
  }
  await launchApp(device);
  await tapButton('Mistakes');
}

function getClearButtons() {
  return screen.getAllByRole('button', { name: 'Got it' });
}

describe('with two mistakes', () => {
  beforeEach(async () => {
    await launchAppAfterRound({ incorrectCount: 2 });
    await tapButton('Mistakes');
  });

  it('lists the newest first', () => {
    expect(screen.getAllByTestId('incorrect-answer').map(getHanText)).toEqual([
      newerAnswer.chosen.text,
      olderAnswer.chosen.text,
    ]);
  });

  it('opens the poem of a tapped entry', async () => {
    await tapButton(new RegExp(olderAnswer.question.prompt.text));
    expect(getPoemTitle()).toBe(getPoem(olderAnswer.question.poemId).title);
  });

  it('clears one row for a double tap, although the next row moves under the finger', async () => {
    await tapElement(getClearButtons()[0]);
    await repeatTap(getClearButtons()[0]);
    expect(screen.getAllByTestId('mistake-row')).toHaveLength(1);
  });
});

it('loads the next page at the end of the list', async () => {
  await openMistakesAfterRounds(3);
  await act(async () => fireEvent(screen.getByTestId('mistake-list'), 'endReached'));
  await showAllRows('mistake-list');
  expect(screen.getAllByTestId('mistake-row')).toHaveLength(24);
});

it('loads the next page when every loaded row is cleared', async () => {
  await openMistakesAfterRounds(3);
  for (let index = 0; index < MISTAKE_PAGE_SIZE; index++) await tapElement(getClearButtons()[0]);
  await showAllRows('mistake-list');
  expect(screen.getAllByTestId('mistake-row')).toHaveLength(24 - MISTAKE_PAGE_SIZE);
});

it('shows no empty state while the first page loads', async () => {
  const { repository } = await launchFreshApp();
  repository.loadMistakes = () => new Promise(() => {});
  await tapButton('Mistakes');
  expect(screen.queryByText('No mistakes yet — go play!')).toBeNull();
});

it('opens the Play Menu from the empty state', async () => {
  await launchFreshApp();
  await tapButton('Mistakes');
  await tapButton('Play');
  expect(getButton('Mixed')).toBeOnTheScreen();
});
