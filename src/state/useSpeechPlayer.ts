import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Utterance } from '../services/speech/utterance';
import { useVoiceStore } from './stores';
import { useVisibleEffect } from './useVisibleEffect';

export type SpeechPlayer = {
  canSpeak: boolean;
  /** Unlike `!canSpeak`, false while the first voice query is pending. */
  isVoiceMissing: boolean;
  isSpeaking: boolean;
  highlightIndex: number | null;
  /** Interrupts any speech, then speaks `utterances` in order. Needs a voice and the foreground. */
  startSpeech(...utterances: Utterance[]): void;
  stopSpeech(): void;
};

/** Owns the speech of one screen and stops it when the screen is no longer visible. */
export function useSpeechPlayer(): SpeechPlayer {
  const voiceId = useVoiceStore((state) => state.voiceId);
  const hasQueried = useVoiceStore((state) => state.hasQueried);
  const refreshVoice = useVoiceStore((state) => state.refreshVoice);
  const speakExclusively = useVoiceStore((state) => state.speakExclusively);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const [highlightIndex, setHighlightIndex] = useState<number | null>(null);
  const cancelSpeechRef = useRef<() => void>(undefined);

  const stopSpeech = useCallback(() => cancelSpeechRef.current?.(), []);

  const startSpeech = useCallback(
    (...utterances: Utterance[]) => {
      if (voiceId === null || AppState.currentState === 'background') return;
      stopSpeech();
      setIsSpeaking(true);
      cancelSpeechRef.current = speakExclusively(voiceId, utterances, {
        onHighlightChange: setHighlightIndex,
        onEnd() {
          setIsSpeaking(false);
          setHighlightIndex(null);
        },
      });
    },
    [voiceId, stopSpeech, speakExclusively],
  );

  useVisibleEffect(
    useCallback(() => {
      void refreshVoice();
      return stopSpeech;
    }, [refreshVoice, stopSpeech]),
  );

  const canSpeak = voiceId !== null;
  const isVoiceMissing = hasQueried && !canSpeak;
  return { canSpeak, isVoiceMissing, isSpeaking, highlightIndex, startSpeech, stopSpeech };
}
