import { createStore, type StoreApi } from 'zustand';
import { ignoreFailure } from '../services/ignoreFailure';
import type { Services } from '../services/Services';
import { findOfflineVoice } from '../services/speech/findOfflineVoice';
import { queryVoices } from '../services/speech/queryVoices';
import type { UtteranceListeners } from '../services/speech/startUtterance';
import { startUtteranceSequence } from '../services/speech/startUtteranceSequence';
import type { Utterance } from '../services/speech/utterance';

/** Some Android engines never answer the voice query. */
const VOICE_QUERY_TIMEOUT_MS = 3000;

export type VoiceState = {
  voiceId: string | null;
  /** False until the first query has returned or timed out. */
  hasQueried: boolean;
  /** Never rejects. A failed query keeps the voice, and a late result is still accepted. */
  refreshVoice(): Promise<void>;
  /** Cancels the speech of any screen first. Returns a function that cancels only this speech. */
  speakExclusively(
    voiceId: string,
    utterances: Utterance[],
    listeners: UtteranceListeners,
  ): () => void;
};

export function createVoiceStore({ speech }: Services): StoreApi<VoiceState> {
  let cancelLatestSpeech: (() => void) | undefined;

  return createStore<VoiceState>((set) => ({
    voiceId: null,
    hasQueried: false,

    async refreshVoice() {
      const timeout = setTimeout(() => set({ hasQueried: true }), VOICE_QUERY_TIMEOUT_MS);
      await ignoreFailure(async () => {
        const voices = await queryVoices(speech);
        clearTimeout(timeout);
        set({ voiceId: findOfflineVoice(voices)?.identifier ?? null, hasQueried: true });
      });
    },

    speakExclusively(voiceId, utterances, listeners) {
      cancelLatestSpeech?.();
      cancelLatestSpeech = startUtteranceSequence(speech, voiceId, utterances, listeners);
      return cancelLatestSpeech;
    },
  }));
}
