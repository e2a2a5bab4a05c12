import { screen } from '@testing-library/react-native';
import { launchFreshApp, skipDays, tapButton } from '../support/app';
import { openReciteStep, openSettings, tapCharacters } from '../support/flows';
import { getButton, getLabels } from '../support/queries';

// A six-year-old starts on Monday, 4 January and must recite 咏鹅 at school on Friday.
const PASSING_TAPS = '鹅鹅鹅曲项向天歌白毛浮绿水红掌拨清波';
const FAILING_TAPS = '鹅鹅鹅项天歌曲项向天歌白毛浮绿水红掌拨清波';

beforeEach(() => launchFreshApp());

async function passFirstCheck() {
  await openReciteStep('咏鹅', 'Test me');
  await tapCharacters(PASSING_TAPS);
  await tapButton('Done');
  await tapButton('Back');
}

async function completeReview(taps) {
  await tapButton('Review: 咏鹅');
  await tapCharacters(taps);
  await tapButton('Back');
}

async function openFirstProgressRow() {
  await openSettings();
  await tapButton(/^Poem by poem/);
  return screen.getAllByTestId('poem-progress-row')[0];
}

it('shows no Today row before any practice', () => {
  expect(screen.queryByText('Today')).toBeNull();
});

it('shows no Today row after Recite was only opened', async () => {
  await openReciteStep('咏鹅', 'Repeat');
  await tapButton('Back');
  await tapButton('Back');
  expect(screen.queryByText('Today')).toBeNull();
});

it('offers the poem that is being learned', async () => {
  await openReciteStep('咏鹅', 'Repeat');
  await tapButton('Next line');
  await tapButton('Back');
  await tapButton('Back');
  expect(getLabels('today-task')).toEqual(['Keep learning: 咏鹅']);
});

it('asks for reviews on Tuesday and Thursday after a pass on Monday', async () => {
  await passFirstCheck();
  const reviewDays = [];
  for (const day of [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
  ]) {
    if (screen.queryByText('Today')) {
      reviewDays.push(day);
      await completeReview(PASSING_TAPS);
    }
    await skipDays(1);
  }
  expect(reviewDays).toEqual(['Tuesday', 'Thursday']);
});

it.each(['咏鹅', 'Grade 1', 'Known by heart', 'Passed the last test', 'Next review: Jan 11, 2027'])(
  'shows a parent "%s" after the review on Thursday',
  async (expectedText) => {
    await passFirstCheck();
    await skipDays(1);
    await completeReview(PASSING_TAPS);
    await skipDays(2);
    await completeReview(PASSING_TAPS);
    expect(await openFirstProgressRow()).toHaveTextContent(expectedText, { exact: false });
  },
);

describe('after a failed review on Tuesday', () => {
  beforeEach(async () => {
    await passFirstCheck();
    await skipDays(1);
    await completeReview(FAILING_TAPS);
  });

  it('keeps the seal', () => {
    expect(getButton(/^咏鹅,.*Known by heart/)).toBeOnTheScreen();
  });

  it('asks again on Wednesday', async () => {
    await skipDays(1);
    expect(getLabels('today-task')).toEqual(['Review: 咏鹅']);
  });

  it('shows a parent that the last check failed', async () => {
    expect(await openFirstProgressRow()).toHaveTextContent(/Did not pass the last test/);
  });
});
