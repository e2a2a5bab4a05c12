import type { SpeechEngine } from './SpeechEngine';
import { startUtterance, type UtteranceListeners } from './startUtterance';
import type { Utterance } from './utterance';

/** Speaks `utterances` in order until one is interrupted. Returns a function that cancels them. */
export function startUtteranceSequence(
  engine: SpeechEngine,
  voiceId: string,
  utterances: Utterance[],
  listeners: UtteranceListeners,
): () => void {
  let cancelCurrentUtterance: () => void;

  function startUtteranceAt(index: number): void {
    cancelCurrentUtterance = startUtterance(engine, voiceId, utterances[index], {
      onHighlightChange: listeners.onHighlightChange,
      onEnd(outcome) {
        if (outcome === 'completed' && index + 1 < utterances.length) startUtteranceAt(index + 1);
        else listeners.onEnd(outcome);
      },
    });
  }

  startUtteranceAt(0);
  return () => cancelCurrentUtterance();
}
