import type { SpeechEngine, SpeechVoice } from './SpeechEngine';

const RETRY_DELAY_MS = 1000;

/** Queries a second time after an empty list, which an engine can return while it initialises. */
export async function queryVoices(engine: SpeechEngine): Promise<SpeechVoice[]> {
  const voices = await engine.getAvailableVoicesAsync();
  if (voices.length > 0) return voices;
  await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  return engine.getAvailableVoicesAsync();
}
