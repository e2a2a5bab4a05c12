import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, Animated, BackHandler, Dimensions, Keyboard } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../src/services/Services';
import { advanceTime, appStateListeners, PhoneInsetsProvider, setReducedMotion } from './app';

let commitCount = 0;

/** Launches the app with full motion and with the animation drivers that it requests. */
export async function launchProfiledApp(services: Services) {
  setReducedMotion(false);
  jest.mocked(Animated.timing).mockRestore();
  jest.mocked(Animated.spring).mockRestore();
  render(
    <Profiler id="app" onRender={() => commitCount++}>
      <App services={services} InsetsProvider={PhoneInsetsProvider} />
    </Profiler>,
  );
  await advanceTime(0);
}

export async function countCommits(action: () => Promise<void>) {
  const initialCount = commitCount;
  await action();
  return commitCount - initialCount;
}

/** Includes the views of covered screens. */
export function getMountedViews(testId?: string) {
  return screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && (!testId || props.testID === testId),
  );
}

/** Counts the views with `testId` that `action` renders: each render gives a view new props. */
export async function countRenderedViews(testId: string, action: () => Promise<void>) {
  const initialProps = new Set(getMountedViews(testId).map((view) => view.props));
  await action();
  return getMountedViews(testId).filter((view) => !initialProps.has(view.props)).length;
}

/** Call before launch. Returns a function that counts the active platform event listeners. */
export function trackListeners() {
  const subscriptions = new Set();

  function addListener() {
    const subscription = { remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  }

  for (const emitter of [AccessibilityInfo, BackHandler, Dimensions]) {
    jest.spyOn(emitter, 'addEventListener').mockImplementation(addListener);
  }
  jest.spyOn(Keyboard, 'addListener').mockImplementation(addListener);
  return () => subscriptions.size + appStateListeners.size;
}
