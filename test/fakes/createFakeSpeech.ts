import type {
  SpeakOptions,
  SpeechEngine,
  SpeechVoice,
} from '../../src/services/speech/SpeechEngine';

export const MANDARIN_VOICE: SpeechVoice = { identifier: 'cmn-cn-x-ccc-local', language: 'zh-CN' };
export const ENGLISH_VOICE: SpeechVoice = { identifier: 'en-us-x-sfg-local', language: 'en-US' };
export const CHARACTER_DURATION_MS = 300;

type SpeakCall = { text: string; options: SpeakOptions };

type FakeSpeech = SpeechEngine & {
  voices: SpeechVoice[];
  calls: SpeakCall[];
  /** The call that is being spoken. */
  activeCall: SpeakCall | null;
};

/** Records each text and fires its callbacks on timers, with one boundary per character. */
export function createFakeSpeech(
  voices = [MANDARIN_VOICE],
  onSpeak?: (text: string) => void,
): FakeSpeech {
  let timeout: ReturnType<typeof setTimeout>;

  function speakCharacter({ text, options }: SpeakCall, charIndex: number): void {
    if (charIndex === 0) options.onStart();
    if (charIndex === text.length) {
      speech.activeCall = null;
      options.onDone();
      return;
    }
    options.onBoundary({ charIndex });
    timeout = setTimeout(
      () => speakCharacter({ text, options }, charIndex + 1),
      CHARACTER_DURATION_MS,
    );
  }

  const speech: FakeSpeech = {
    voices,
    calls: [],
    activeCall: null,

    getAvailableVoicesAsync: async () => speech.voices,

    speak(text, options) {
      // A real engine would queue the text behind the active one. Refusing it exposes the overlap.
      if (speech.activeCall) throw new Error(`speak("${text}") overlaps an active utterance`);
      speech.activeCall = { text, options };
      speech.calls.push(speech.activeCall);
      onSpeak?.(text);
      timeout = setTimeout(() => speakCharacter({ text, options }, 0));
    },

    async stop() {
      const stoppedCall = speech.activeCall;
      clearTimeout(timeout);
      speech.activeCall = null;
      // Real engines report the stop later, possibly after the next utterance has begun.
      if (stoppedCall) setTimeout(stoppedCall.options.onStopped);
    },
  };
  return speech;
}
