import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import { findOfflineVoice } from '../services/speech/findOfflineVoice';

/** Some Android engines never answer the voice query. */
const VOICE_QUERY_TIMEOUT_MS = 3000;

export type VoiceState = {
  voiceId: string | null;
  /** False until the first query has settled or timed out. */
  hasQueried: boolean;
  /** Never rejects. A result that arrives after the timeout is still accepted. */
  refreshVoice(): Promise<void>;
};

export function createVoiceStore({ speech }: Services): StoreApi<VoiceState> {
  return createStore<VoiceState>((set) => ({
    voiceId: null,
    hasQueried: false,

    async refreshVoice() {
      const timeout = setTimeout(() => set({ hasQueried: true }), VOICE_QUERY_TIMEOUT_MS);
      const voices = await speech.getAvailableVoicesAsync().catch(() => []);
      clearTimeout(timeout);
      set({ voiceId: findOfflineVoice(voices)?.identifier ?? null, hasQueried: true });
    },
  }));
}
