export type SpeechVoice = { identifier: string; language: string };

export type SpeakOptions = {
  language: string;
  voice: string;
  rate: number;
  onStart(): void;
  onBoundary(event: { charIndex: number }): void;
  onDone(): void;
  onStopped(): void;
  onError(): void;
};

/** The subset of expo-speech that the app calls. */
export type SpeechEngine = {
  getAvailableVoicesAsync(): Promise<SpeechVoice[]>;
  speak(text: string, options: SpeakOptions): void;
  stop(): Promise<void>;
};
