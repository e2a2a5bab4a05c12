import { useCallback, useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { startUtterance } from '../services/speech/startUtterance';
import type { Utterance } from '../services/speech/utterance';
import { useVoiceStore } from './stores';
import { useVisibleEffect } from './useVisibleEffect';

export type SpeechPlayer = {
  canSpeak: boolean;
  /** Unlike `!canSpeak`, false while the first voice query is pending. */
  isVoiceMissing: boolean;
  isSpeaking: boolean;
  highlightIndex: number | null;
  /** Interrupts any speech, then speaks `utterances` in order. Does nothing without a voice. */
  startSpeech(...utterances: Utterance[]): void;
  stopSpeech(): void;
};

/** Owns the speech of one screen and stops it when the screen is no longer visible. */
export function useSpeechPlayer(): SpeechPlayer {
  const { speech } = useServices();
  const voiceId = useVoiceStore((state) => state.voiceId);
  const hasQueried = useVoiceStore((state) => state.hasQueried);
  const refreshVoice = useVoiceStore((state) => state.refreshVoice);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const [highlightIndex, setHighlightIndex] = useState<number | null>(null);
  const cancelUtteranceRef = useRef<() => void>(undefined);

  const stopSpeech = useCallback(() => cancelUtteranceRef.current?.(), []);

  const startSpeech = useCallback(
    function speakInOrder(...[utterance, ...remainingUtterances]: Utterance[]): void {
      if (voiceId === null) return;
      stopSpeech();
      setIsSpeaking(true);
      cancelUtteranceRef.current = startUtterance(speech, voiceId, utterance, {
        onHighlightChange: setHighlightIndex,
        onEnd: (outcome) => {
          setIsSpeaking(false);
          setHighlightIndex(null);
          if (outcome === 'completed' && remainingUtterances.length > 0) {
            speakInOrder(...remainingUtterances);
          }
        },
      });
    },
    [speech, voiceId, stopSpeech],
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
