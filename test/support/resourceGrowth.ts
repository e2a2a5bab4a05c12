// Repeated use, shared by the acceptance tests (a few cycles) and the benchmark (200).
import { within } from '@testing-library/react-native';
import { QUESTIONS_PER_ROUND } from '../../src/domain/round';
import { advanceTime, tapElement } from './app';
import { createTestDevice } from './createTestDevice';
import { openPoem, startRound } from './flows';
import { getMountedViews, launchProfiledApp, trackListeners } from './renderProbes';

/** Poems change this many times in one direction, then turn back. */
const POEM_SWEEP_LENGTH = 40;

type Workload = {
  name: string;
  start(): Promise<void>;
  runCycle(cycleIndex: number): Promise<void>;
};

function getStackScreens() {
  return getMountedViews().filter(({ type }) => type === 'RNSScreen');
}

/** Queries that skip the covered Shore keep hundreds of cycles fast. */
function getTopScreen() {
  return within(getStackScreens().at(-1));
}

async function tapButtons(...labels: string[]) {
  for (const label of labels) await tapElement(getTopScreen().getByLabelText(label));
}

/** Takes each route from Round Result to the next round in turn. */
async function playRound(cycleIndex: number) {
  const quizScreen = getTopScreen();
  for (let index = 0; index < QUESTIONS_PER_ROUND; index++) {
    await tapElement(quizScreen.getAllByTestId('answer-option')[0]);
    await tapElement(quizScreen.getByLabelText('Next'));
  }
  if (cycleIndex % 2 === 0) await tapButtons('Play again');
  else await tapButtons('Home', 'Play', 'Mixed');
}

function changePoemWhileListening(cycleIndex: number) {
  const isForward = Math.floor(cycleIndex / POEM_SWEEP_LENGTH) % 2 === 0;
  return tapButtons('Listen', isForward ? 'Next poem' : 'Previous poem');
}

export const WORKLOADS: Workload[] = [
  { name: 'rounds', start: startRound, runCycle: playRound },
  { name: 'poem changes', start: () => openPoem('咏鹅'), runCycle: changePoemWhileListening },
];

/** Counts the resources after one cycle and again after `cycleCount` more. */
export async function measureResources({ start, runCycle }: Workload, cycleCount: number) {
  const countListeners = trackListeners();

  async function countResources() {
    await advanceTime(100);
    return {
      screens: getStackScreens().length,
      listeners: countListeners(),
      timers: jest.getTimerCount(),
    };
  }

  await launchProfiledApp(await createTestDevice());
  await start();
  await runCycle(0);
  const initialCounts = await countResources();
  for (let index = 1; index <= cycleCount; index++) {
    await runCycle(index);
    // Mock functions retain their arguments, which would fill the heap.
    jest.clearAllMocks();
  }
  return { initialCounts, finalCounts: await countResources() };
}
