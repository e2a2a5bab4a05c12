import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { Services } from '../../src/services/Services';
import { createTestDevice } from './createTestDevice';
import { getButton } from './queries';

/** Monday, 4 January 2027 at 18:00 local time, which is already 5 January in UTC. */
const START_TIME = new Date(2027, 0, 4, 18);
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export const appStateListeners = new Set<(state: AppStateStatus) => void>();
let lastTapTimestamp = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  setReducedMotion(true);
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Tests run with reduced motion unless they call this with false before `launchApp`. */
export function setReducedMotion(isEnabled: boolean) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isEnabled);
}

export function PhoneInsetsProvider({ children }) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function launchApp(services: Services) {
  render(<App services={services} InsetsProvider={PhoneInsetsProvider} />);
  await advanceTime(0);
}

/** Launches the app on a new device and returns that device. */
export async function launchFreshApp<Overrides extends Partial<Services>>(overrides?: Overrides) {
  const device = await createTestDevice(overrides);
  await launchApp(device);
  return device;
}

export async function restartApp(services: Services) {
  screen.unmount();
  await launchApp(services);
}

export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime(0);
}

/** Backgrounds the app and brings it back `dayCount` days later. */
export async function skipDays(dayCount: number) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + dayCount * 24 * 60 * 60 * 1000);
  await changeAppState('active');
}

/** All taps land on one point, `delayMs` after the previous tap. */
export async function tapElement(element, delayMs = 1000) {
  lastTapTimestamp += delayMs;
  fireEvent.press(element, { timeStamp: lastTapTimestamp, nativeEvent: { pageX: 0, pageY: 0 } });
  await advanceTime(0);
}

/** Taps `element` as the second tap of a double tap. */
export function repeatTap(element) {
  return tapElement(element, 150);
}

export function tapButton(name: string | RegExp) {
  return tapElement(getButton(name));
}

export function tapRadio(name: string) {
  return tapElement(screen.getByRole('radio', { name }));
}

/** Jest has no layout, so this reports a viewport that is tall enough for every loaded row. */
export async function showAllRows(listTestId: string) {
  const list = screen.getByTestId(listTestId);
  const size = { width: 390, height: 100_000 };
  fireEvent(list, 'layout', { nativeEvent: { layout: size } });
  fireEvent(list, 'contentSizeChange', size.width, size.height);
  for (let batchIndex = 0; batchIndex < 8; batchIndex++) await advanceTime(100);
}
