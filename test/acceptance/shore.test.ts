import { screen } from '@testing-library/react-native';
import { launchFreshApp, restartApp, showAllRows, tapButton, tapRadio } from '../support/app';
import { openPoem, openSettings } from '../support/flows';
import { countStars, getButton } from '../support/queries';

it('adds a star to a poem that was opened', async () => {
  await launchFreshApp();
  await openPoem('咏鹅');
  await tapButton('Back');
  expect(countStars()).toBe(1);
});

it('keeps a read mark after a restart', async () => {
  const device = await launchFreshApp();
  await openPoem('咏鹅');
  await restartApp(device);
  expect(getButton('咏鹅, 唐·骆宾王, Read')).toBeOnTheScreen();
});

it.each([
  ['Basic', 21],
  ['Advanced', 24],
])('filters the tiles at once for level %s', async (levelName, expectedCount) => {
  await launchFreshApp();
  await openSettings();
  await tapRadio(levelName);
  await tapButton('Back');
  await showAllRows('verse-grid');
  expect(screen.getAllByTestId('verse-tile')).toHaveLength(expectedCount);
});

it.each(['迟日江山丽', '两个黄鹂鸣翠柳'])(
  'adds the first line %s to a tile titled 绝句',
  async (firstLine) => {
    await launchFreshApp();
    await showAllRows('verse-grid');
    expect(screen.getByText(firstLine)).toBeOnTheScreen();
  },
);

it('uses Chinese text on a Chinese device', async () => {
  await launchFreshApp({ locale: 'zh-CN' });
  await tapButton('错题本');
  expect(screen.getByText('还没有错题，去闯关吧！')).toBeOnTheScreen();
});
