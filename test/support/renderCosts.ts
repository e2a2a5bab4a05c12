// Deterministic counts, shared by the acceptance tests and the benchmark.
import { CHARACTER_DURATION_MS } from '../fakes/createFakeSpeech';
import { createPlayedRound } from '../fakes/createPlayedRound';
import { advanceTime, tapButton } from './app';
import { createTestDevice } from './createTestDevice';
import {
  answerCorrectly,
  answerIncorrectly,
  openPoem,
  openReciteStep,
  startRound,
  tapCharacters,
} from './flows';
import {
  countCommits,
  countRenderedViews,
  getMountedViews,
  launchProfiledApp,
} from './renderProbes';

const FRAME_DURATION_MS = 16;

type RenderCost = {
  name: string;
  limit: number;
  /** Navigation steps that run before `getCount`. */
  steps: (() => Promise<void>)[];
  getCount(): number | Promise<number>;
};

const openReader = () => openPoem('咏鹅');

/** Advances each frame separately, because one `act` would merge their commits. */
function countFrameCommits() {
  return countCommits(async () => {
    for (let index = 0; index < 60; index++) await advanceTime(FRAME_DURATION_MS);
  });
}

async function readPoemAndReturn() {
  await openReader();
  await tapButton('Back');
}

async function speakUntilHighlightChange() {
  const [initialHighlight] = getMountedViews('line-highlight');
  while (getMountedViews('line-highlight')[0] === initialHighlight) {
    await advanceTime(CHARACTER_DURATION_MS);
  }
}

export const RENDER_COSTS: RenderCost[] = [
  { name: 'Commits in 60 frames of the Shore', limit: 0, steps: [], getCount: countFrameCommits },
  {
    name: 'Commits in 60 frames of a poem fading in',
    limit: 0,
    steps: [openReader],
    getCount: countFrameCommits,
  },
  {
    name: 'Commits in 60 frames of a sticker award',
    limit: 0,
    steps: [startRound, answerCorrectly],
    getCount: countFrameCommits,
  },
  {
    name: 'Commits for an incorrect answer',
    limit: 3,
    steps: [startRound],
    getCount: () => countCommits(answerIncorrectly),
  },
  {
    name: 'Commits for an answer that earns a sticker',
    limit: 3,
    steps: [startRound],
    getCount: () => countCommits(answerCorrectly),
  },
  {
    name: 'Tiles re-rendered by reading a poem',
    limit: 1,
    steps: [],
    getCount: () => countRenderedViews('verse-tile', readPoemAndReturn),
  },
  {
    name: 'Lines re-rendered by a Reader highlight change',
    limit: 2,
    steps: [openReader, () => tapButton('Listen'), speakUntilHighlightChange],
    getCount: () => countRenderedViews('verse-line', speakUntilHighlightChange),
  },
  {
    name: 'Lines re-rendered by a Repeat highlight change',
    limit: 2,
    steps: [() => openReciteStep('咏鹅', 'Repeat')],
    getCount: () => countRenderedViews('verse-line', () => tapButton('Next line')),
  },
  {
    name: 'Lines re-rendered by a Hide some highlight change',
    limit: 2,
    steps: [
      () => openReciteStep('静夜思', 'Hide some'),
      () => tapButton('Listen'),
      speakUntilHighlightChange,
    ],
    getCount: () => countRenderedViews('verse-line', speakUntilHighlightChange),
  },
  {
    name: 'Lines re-rendered by a Test me highlight change',
    limit: 2,
    steps: [() => openReciteStep('静夜思', 'Test me'), () => tapCharacters('床前明月')],
    getCount: () => countRenderedViews('verse-line', () => tapCharacters('光')),
  },
  {
    name: 'Tiles mounted at first paint, of 45',
    limit: 6,
    steps: [],
    getCount: () => getMountedViews('verse-tile').length,
  },
  {
    name: 'Mistake rows mounted at first paint, of 24',
    limit: 3,
    steps: [() => tapButton('Mistakes')],
    getCount: () => getMountedViews('mistake-row').length,
  },
  {
    name: 'Distinct backdrops mounted after a poem change',
    limit: 1,
    steps: [openReader, () => tapButton('Next poem'), () => tapButton('Meaning')],
    getCount: () => new Set(getMountedViews('backdrop').map(({ props }) => props.source)).size,
  },
];

/** Starts on a device with 24 mistakes whose next correct answer earns a sticker. */
export async function measureRenderCost({ steps, getCount }: RenderCost) {
  const device = await createTestDevice();
  for (const seed of [1, 2, 3]) {
    await device.repository.saveRound(createPlayedRound({ seed, incorrectCount: 8 }));
  }
  await device.repository.saveRound(createPlayedRound({ seed: 4, correctCount: 4 }));
  await launchProfiledApp(device);
  for (const step of steps) await step();
  return getCount();
}
