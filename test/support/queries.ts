import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { isSolution } from './isSolution';

/** Matching the label first is several times faster than `getByRole` on a whole screen. */
export function getButton(name: string | RegExp) {
  const buttons = screen
    .getAllByLabelText(name)
    .filter((element) => element.props.role === 'button');
  if (buttons.length !== 1)
    throw new Error(`name ${name} matches ${buttons.length} buttons; expected 1`);
  return buttons[0];
}

export function getLabel(element): string {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

export function getLabels(testId: string) {
  return screen.queryAllByTestId(testId).map(getLabel);
}

/** Returns the characters of the pinyin cells inside `element`. */
export function getHanText(element) {
  return within(element)
    .queryAllByText(/^\p{Script=Han}$/u)
    .map((text) => text.props.children)
    .join('');
}

export function countStars() {
  return screen.queryAllByTestId('read-star', { includeHiddenElements: true }).length;
}

export function getPoemTitle() {
  return getLabel(screen.getByTestId('poem-title'));
}

/** Returns the mean opacity of the characters of each line, to one decimal. */
export function getLineOpacities() {
  return screen.getAllByTestId('verse-line').map((line) => {
    const opacities = within(line)
      .getAllByTestId('fading-character')
      .map((character) => StyleSheet.flatten(character.props.style).opacity);
    const meanOpacity = opacities.reduce((sum, opacity) => sum + opacity) / opacities.length;
    return Number(meanOpacity.toFixed(1));
  });
}

export function getHighlightedLines() {
  return screen
    .getAllByTestId('verse-line')
    .filter((line) => within(line).queryByTestId('line-highlight'))
    .map(getLabel);
}

export function getPrompt() {
  return getLabel(screen.getByTestId('question-prompt'));
}

export function findOption(isCorrect: boolean) {
  const prompt = getPrompt();
  return screen
    .getAllByTestId('answer-option')
    .find((option) => isSolution(prompt, getLabel(option)) === isCorrect);
}

export function getGateFactors() {
  return screen.getByTestId('gate-question').props.children.match(/\d/g).map(Number);
}

export function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message);
}
