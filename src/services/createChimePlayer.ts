import type { AudioMode, AudioPlayer, AudioPlayerOptions } from 'expo-audio';
import { chimeSounds, type ChimeName } from '../assets/sounds';
import { ignoreFailure } from './ignoreFailure';

type Player = Pick<AudioPlayer, 'seekTo' | 'play'>;

/** The subset of expo-audio that the app calls. */
type AudioModule = {
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void>;
  createAudioPlayer(source: number, options: AudioPlayerOptions): Player;
};

export type ChimePlayer = { play(name: ChimeName): void };

/** Returns a player that stays silent when audio fails. */
export function createChimePlayer(audio: AudioModule): ChimePlayer {
  const players: Partial<Record<ChimeName, Player>> = {};

  // Speech shares this audio session: without `playsInSilentMode` the iOS silent switch mutes it.
  void ignoreFailure(() =>
    audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  );

  async function playChime(name: ChimeName): Promise<void> {
    // By default iOS deactivates the session after a chime, which interrupts speech.
    players[name] ??= audio.createAudioPlayer(chimeSounds[name], { keepAudioSessionActive: true });
    await players[name].seekTo(0);
    players[name].play();
  }

  return { play: (name) => void ignoreFailure(() => playChime(name)) };
}
