import { fireEvent, screen } from '@testing-library/react-native';
import { createPlayedRound } from '../fakes/createPlayedRound';
import { launchApp, tapButton, tapElement, tapRadio } from './app';
import { createTestDevice } from './createTestDevice';
import { findOption, getGateFactors, getLabel, getPrompt } from './queries';

export function openPoem(title: string) {
  return tapButton(new RegExp(`^${title},`));
}

export async function startRound(modeName = 'Mixed') {
  await tapButton('Play');
  await tapButton(modeName);
}

export function answerCorrectly() {
  return tapElement(findOption(true));
}

export function answerIncorrectly() {
  return tapElement(findOption(false));
}

/** Answers `questionCount` questions, the first `correctCount` correctly. Returns their prompts. */
export async function playQuestions({
  questionCount = 8,
  correctCount = questionCount,
}: { questionCount?: number; correctCount?: number } = {}) {
  const prompts = [];
  for (let index = 0; index < questionCount; index++) {
    prompts.push(getPrompt());
    await tapElement(findOption(index < correctCount));
    await tapButton('Next');
  }
  return prompts;
}

export async function leaveRoundForShore() {
  await tapButton('Leave round');
  await tapButton('Back');
}

export async function submitGateAnswer(answer: number) {
  for (const digit of String(answer)) await tapButton(digit);
  await tapButton('OK');
}

export async function openSettings() {
  await tapButton('Settings');
  const [firstFactor, secondFactor] = getGateFactors();
  await submitGateAnswer(firstFactor * secondFactor);
}

export async function resetProgress() {
  await tapButton('Reset progress');
  await tapButton('Reset');
}

export async function writeReport(text: string) {
  await openSettings();
  await tapButton('Report & Complaint');
  fireEvent.changeText(screen.getByLabelText('What happened?'), text);
}

export async function openReciteStep(title: string, stepName: string) {
  await openPoem(title);
  await tapButton('Recite');
  if (stepName !== 'Repeat') await tapRadio(stepName);
}

export async function tapCharacters(text: string) {
  for (const character of text) {
    await tapElement(
      screen.getAllByTestId('character-choice').find((choice) => getLabel(choice) === character),
    );
  }
}

/** Launches the app on a device that has stored one round with `answerCounts`. */
export async function launchAppAfterRound(answerCounts: {
  correctCount?: number;
  incorrectCount?: number;
}) {
  const device = await createTestDevice();
  await device.repository.saveRound(createPlayedRound(answerCounts));
  await launchApp(device);
  return device;
}
