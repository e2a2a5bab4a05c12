import { ignoreFailure } from '../ignoreFailure';
import type { SpeechEngine } from './SpeechEngine';
import { getHighlightIndex, type Utterance } from './utterance';

/** Relative to the engine's normal rate. */
const SPEECH_RATE = 0.8;
/** iOS reports nothing for an invalid voice, so a missing `onStart` counts as a failure. */
const START_TIMEOUT_MS = 5000;
/** Bounds an utterance whose end is never reported. Real speech is about three times faster. */
const END_TIMEOUT_PER_CHARACTER_MS = 1500;

export type UtteranceListeners = {
  onHighlightChange(highlightIndex: number | null): void;
  /** Called exactly once. */
  onEnd(outcome: 'completed' | 'interrupted'): void;
};

/** Speaks `utterance` and returns a function that cancels it. Ignores callbacks after the end. */
export function startUtterance(
  engine: SpeechEngine,
  voiceId: string,
  utterance: Utterance,
  { onHighlightChange, onEnd }: UtteranceListeners,
): () => void {
  const text = utterance.map((segment) => segment.text).join('');
  let isActive = true;
  let timeout = setTimeout(cancelUtterance, START_TIMEOUT_MS);

  function endUtterance(outcome: 'completed' | 'interrupted'): void {
    if (!isActive) return;
    isActive = false;
    clearTimeout(timeout);
    onEnd(outcome);
  }

  function cancelUtterance(): void {
    if (isActive) void ignoreFailure(() => engine.stop());
    endUtterance('interrupted');
  }

  function handleStart(): void {
    if (!isActive) return;
    clearTimeout(timeout);
    const endTimeoutMs = START_TIMEOUT_MS + text.length * END_TIMEOUT_PER_CHARACTER_MS;
    timeout = setTimeout(cancelUtterance, endTimeoutMs);
  }

  function handleBoundary({ charIndex }: { charIndex: number }): void {
    if (!isActive) return;
    // A boundary also proves that speech has started.
    handleStart();
    onHighlightChange(getHighlightIndex(utterance, charIndex));
  }

  // Some engines report no boundaries, so the first segment is highlighted without one.
  onHighlightChange(utterance[0].highlightIndex);
  try {
    engine.speak(text, {
      language: 'zh-CN',
      // With `language` alone, Android can fall back to the device language.
      voice: voiceId,
      rate: SPEECH_RATE,
      onStart: handleStart,
      onBoundary: handleBoundary,
      onDone: () => endUtterance('completed'),
      onStopped: () => endUtterance('interrupted'),
      onError: () => endUtterance('interrupted'),
    });
  } catch {
    endUtterance('interrupted');
  }
  return cancelUtterance;
}
