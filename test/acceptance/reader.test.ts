import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { CHARACTER_DURATION_MS } from '../fakes/createFakeSpeech';
import {
  advanceTime,
  launchFreshApp,
  repeatTap,
  setReducedMotion,
  tapButton,
  tapElement,
} from '../support/app';
import { openPoem } from '../support/flows';
import { getButton, getHighlightedLines, getLineOpacities, getPoemTitle } from '../support/queries';

describe('fade-in', () => {
  let device;

  beforeEach(async () => {
    setReducedMotion(false);
    device = await launchFreshApp();
    await openPoem('静夜思');
  });

  it('is skipped by a tap on the background', async () => {
    await tapElement(screen.getByTestId('poem-background'));
    expect(getLineOpacities()).toEqual([1, 1, 1, 1]);
  });

  it('is skipped by a tap on a line', async () => {
    await tapButton('床前明月光，');
    expect(getLineOpacities()).toEqual([1, 1, 1, 1]);
  });

  it('does not speak the line whose tap skipped it', async () => {
    await tapButton('床前明月光，');
    expect(device.speech.calls).toEqual([]);
  });

  it('does not block the controls', async () => {
    await tapButton('Listen');
    expect(device.speech.calls).toHaveLength(1);
  });

  it('restarts for the next poem', async () => {
    await advanceTime(3000);
    await tapButton('Next poem');
    expect(getLineOpacities()).toEqual([0, 0, 0, 0]);
  });

  it('lets a tap speak a line once it has ended', async () => {
    await advanceTime(3000);
    await tapButton('举头望明月，');
    expect(device.speech.activeCall.text).toBe('举头望明月，');
  });
});

it('shows all lines at once under reduced motion', async () => {
  setReducedMotion(true);
  await launchFreshApp();
  await openPoem('静夜思');
  expect(getLineOpacities()).toEqual([1, 1, 1, 1]);
});

describe('arrows', () => {
  it('disable Previous on the first poem', async () => {
    await launchFreshApp();
    await openPoem('咏鹅');
    expect(getButton('Previous poem')).toBeDisabled();
  });

  it.each([
    ['Previous poem', '咏鹅'],
    ['Next poem', '春晓'],
  ])('move from 静夜思 with "%s" to %s', async (arrowName, expectedTitle) => {
    await launchFreshApp();
    await openPoem('静夜思');
    await tapButton(arrowName);
    expect(getPoemTitle()).toBe(expectedTitle);
  });

  it('mark each poem as read once', async () => {
    const { database } = await launchFreshApp();
    await openPoem('咏鹅');
    await tapButton('Next poem');
    expect(database.selectRows('SELECT poem_id, read_count FROM read_mark')).toEqual([
      { poem_id: 'yong-e', read_count: 1 },
      { poem_id: 'jing-ye-si', read_count: 1 },
    ]);
  });

  it('move one poem for a double tap', async () => {
    await launchFreshApp();
    await openPoem('咏鹅');
    await tapButton('Next poem');
    await repeatTap(getButton('Next poem'));
    expect(getPoemTitle()).toBe('静夜思');
  });
});

describe('follow-along', () => {
  const SECOND_LINE_START_MS = '静夜思。唐，李白。床前明月光，'.length * CHARACTER_DURATION_MS;

  beforeEach(async () => {
    await launchFreshApp();
    await openPoem('静夜思');
    await tapButton('Listen');
  });

  it('highlights no line during the title', () => {
    expect(getHighlightedLines()).toEqual([]);
  });

  it('highlights the spoken line', async () => {
    await advanceTime(SECOND_LINE_START_MS);
    expect(getHighlightedLines()).toEqual(['疑是地上霜。']);
  });

  it('scrolls the spoken line to the middle of the viewport', async () => {
    fireEvent(screen.getByTestId('poem-background'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });
    fireEvent(getButton('疑是地上霜。'), 'layout', {
      nativeEvent: { layout: { y: 300, height: 80 } },
    });
    await advanceTime(SECOND_LINE_START_MS);
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 240, animated: false });
  });

  it('removes the highlight when speech ends', async () => {
    await advanceTime(20_000);
    expect(getHighlightedLines()).toEqual([]);
  });
});

it('shows the backdrop of the current poem', async () => {
  await launchFreshApp();
  await openPoem('咏鹅');
  await tapButton('Next poem');
  expect(screen.getByTestId('backdrop', { includeHiddenElements: true })).toHaveProp(
    'source',
    'moonlit-night.webp',
  );
});

it('adds a wash behind text that extends below the pale area of the backdrop', async () => {
  await launchFreshApp();
  await openPoem('静夜思');
  fireEvent(screen.getByTestId('poem-text'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  expect(screen.getByTestId('verse-wash')).toBeOnTheScreen();
});

it('shows a scroll hint for text that is taller than the page', async () => {
  await launchFreshApp();
  await openPoem('静夜思');
  fireEvent(screen.getByTestId('poem-text'), 'layout', {
    nativeEvent: { layout: { height: 900 } },
  });
  expect(screen.getByTestId('scroll-hint', { includeHiddenElements: true })).toBeOnTheScreen();
});
