import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/controls/doubleTapDetector';
import { getPoem, getUniqueTitle } from '../../src/content/collection';
import type { Locale } from '../../src/content/types';
import { QUESTIONS_PER_ROUND, type QuizMode } from '../../src/domain/round';
import { stringsByLocale, type Strings } from '../../src/locales/strings';
import { isSolution } from '../support/isSolution';

/** Runs in the page. Also true when no element is mounted. */
function areBelowViewport(elements: Element[]): boolean {
  return elements.every(
    (element) => !element.isConnected || element.getBoundingClientRect().top > window.innerHeight,
  );
}

/** Operates the browser preview as a user would. */
export class PreviewDriver {
  readonly strings: Strings;

  constructor(
    readonly page: Page,
    private readonly locale: Locale = 'en',
  ) {
    this.strings = stringsByLocale[locale];
  }

  async openApp(parameters: Record<string, string> = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams({ locale: this.locale, ...parameters })}`);
    await this.getVisible('verse-tile').first().waitFor();
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Covered screens stay mounted, so a test id alone can match hidden elements. */
  getVisible(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tapElement(locator: Locator): Promise<void> {
    await locator.first().click();
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  async tapButton(name: string): Promise<void> {
    await this.tapElement(this.getButton(name));
  }

  async tapRadio(name: string): Promise<void> {
    await this.tapElement(this.page.getByRole('radio', { name, exact: true }));
  }

  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(160, 200);
    await this.page.mouse.wheel(0, distance);
    await this.page.waitForTimeout(150);
  }

  async scrollToTile(poemId: string): Promise<Locator> {
    const tile = this.page.getByRole('button', {
      name: new RegExp(`^${getUniqueTitle(getPoem(poemId))},`),
    });
    // The list can unmount a tile again while it is still below the viewport.
    while (await tile.evaluateAll(areBelowViewport)) await this.scrollBy(300);
    await tile.scrollIntoViewIfNeeded();
    return tile;
  }

  async openPoem(poemId: string): Promise<void> {
    await this.tapElement(await this.scrollToTile(poemId));
  }

  async skipFadeIn(): Promise<void> {
    await this.getVisible('poem-title').click();
  }

  async tapCharacters(text: string): Promise<void> {
    for (const character of text) await this.tapButton(character);
  }

  async startRound(mode: QuizMode): Promise<void> {
    await this.tapButton(this.strings.shore.play);
    await this.tapButton(this.strings.modes[mode]);
  }

  async findOption(isCorrect: boolean): Promise<Locator> {
    const prompt = String(await this.getVisible('question-prompt').getAttribute('aria-label'));
    for (const option of await this.getVisible('answer-option').all()) {
      const text = String(await option.getAttribute('aria-label'));
      if (isSolution(prompt, text) === isCorrect) return option;
    }
    throw new Error(`prompt "${prompt}" has no option with isCorrect ${isCorrect}`);
  }

  async answerQuestion(isCorrect: boolean): Promise<void> {
    await (await this.findOption(isCorrect)).click();
  }

  /** Answers the first `correctCount` questions correctly and ends on Round Result. */
  async finishRound(correctCount: number): Promise<void> {
    for (let index = 0; index < QUESTIONS_PER_ROUND; index++) {
      await this.answerQuestion(index < correctCount);
      await this.tapButton(this.strings.quiz.next);
    }
  }

  async enterGateAnswer(): Promise<void> {
    const question = await this.getVisible('gate-question').innerText();
    const [firstFactor, secondFactor] = question.split(/\D+/).map(Number);
    await this.tapCharacters(String(firstFactor * secondFactor));
  }

  async openSettings(): Promise<void> {
    await this.tapButton(this.strings.settings.title);
    await this.enterGateAnswer();
    await this.tapButton(this.strings.parentGate.submit);
  }
}
