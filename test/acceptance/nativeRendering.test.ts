import { screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { launchFreshApp, tapButton } from '../support/app';
import { openPoem, openSettings, startRound, writeReport } from '../support/flows';

// Styles and props that work in a browser either way, but only one way on iOS or Android.

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** Returns the largest number of siblings that have both `flexGrow` and `maxHeight`. */
function countCappedFlexSiblings(node) {
  const children = (node.children ?? []).filter((child) => typeof child !== 'string');
  const cappedChildren = children
    .map(getStyle)
    .filter((style) => style.flexGrow && style.maxHeight);
  return Math.max(cappedChildren.length, ...children.map(countCappedFlexSiblings));
}

it('the quiz has no siblings with both flexGrow and maxHeight, which Yoga fails to grow', async () => {
  await launchFreshApp();
  await startRound();
  expect(countCappedFlexSiblings(screen.toJSON())).toBe(1);
});

it.each(['lineHeight', 'fontWeight'])(
  'pinyin has no %s, which breaks its glyphs on Android',
  async (property) => {
    await launchFreshApp();
    await openPoem('静夜思');
    expect(getStyle(screen.getByText('chuáng'))).not.toHaveProperty(property);
  },
);

it('pinyin has no font padding, which makes lines taller on Android', async () => {
  await launchFreshApp();
  await openPoem('静夜思');
  expect(screen.getByText('chuáng')).toHaveStyle({ includeFontPadding: false });
});

it('a phrase has no maxWidth, whose rounding in Yoga wraps a last character that fits', async () => {
  await launchFreshApp();
  await openPoem('静夜思');
  expect(getStyle(screen.getByTestId('poem-title'))).not.toHaveProperty('maxWidth');
});

it('a round disables the swipe-back gesture', async () => {
  await launchFreshApp();
  await startRound();
  const nativeScreens = screen.root.findAll((node) => node.type === 'RNSScreen');
  expect(nativeScreens.at(-1)).toHaveProp('gestureEnabled', false);
});

it('a dialog stays a native view that handles the VoiceOver escape gesture', async () => {
  await launchFreshApp();
  await openSettings();
  await tapButton('Reset progress');
  const card = screen.root.find((node) => node.type === 'View' && node.props.onAccessibilityEscape);
  expect(card).toHaveProp('collapsable', false);
});

it('the report form lets iOS scroll its field above the keyboard', async () => {
  await launchFreshApp();
  await writeReport('');
  expect(
    screen.UNSAFE_getAllByType(ScrollView).at(-1).props.automaticallyAdjustKeyboardInsets,
  ).toBe(true);
});
