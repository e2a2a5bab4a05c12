import { screen, within } from '@testing-library/react-native';
import { stickerImages } from '../../src/assets/stickers';
import { tapButton } from '../support/app';
import { launchAppAfterRound } from '../support/flows';
import { getPoemTitle } from '../support/queries';

beforeEach(async () => {
  await launchAppAfterRound({ correctCount: 8 });
  await tapButton('Stickers');
});

it('counts the earned stickers', () => {
  expect(screen.getByText('1/12')).toBeOnTheScreen();
});

it('shows the answers that remain until the next sticker', () => {
  expect(screen.getByText('2 more right answers to go')).toBeOnTheScreen();
});

it('shows an unearned sticker as a silhouette', () => {
  const slot = screen.getByLabelText('Sticker 2, not earned yet');
  expect(within(slot).getByTestId('sticker-image')).toHaveProp(
    'source',
    stickerImages['moon-rabbit'].silhouette,
  );
});

it('enlarges an earned sticker with its line', async () => {
  await tapButton(/^White goose/);
  expect(screen.getByLabelText('白毛浮绿水')).toBeOnTheScreen();
});

it('opens the poem of an enlarged sticker', async () => {
  await tapButton(/^White goose/);
  await tapButton('Read the poem');
  expect(getPoemTitle()).toBe('咏鹅');
});
