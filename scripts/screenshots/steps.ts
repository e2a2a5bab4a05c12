import type { Strings } from '../../src/locales/strings';
import type { PreviewDriver } from '../../test/e2e/PreviewDriver';

export type Step = (driver: PreviewDriver) => Promise<unknown>;

/** How to reach a state from the Shore: URL `parameters`, then `steps`, then a delay. */
export type ScreenState = { parameters?: Record<string, string>; steps?: Step[]; delayMs?: number };

export function tapButton(selectLabel: (strings: Strings) => string): Step {
  return (driver) => driver.tapButton(selectLabel(driver.strings));
}

export function tapRadio(selectLabel: (strings: Strings) => string): Step {
  return (driver) => driver.tapRadio(selectLabel(driver.strings));
}

export function tapText(selectText: (strings: Strings) => string): Step {
  return (driver) => driver.tapElement(driver.page.getByText(selectText(driver.strings)));
}

export const scrollToEnd: Step = (driver) => driver.scrollBy(5000);
