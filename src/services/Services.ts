import type * as Clipboard from 'expo-clipboard';
import type * as MailComposer from 'expo-mail-composer';
import type { Locale } from '../content/types';
import type { RandomSource } from '../domain/random';
import type { ProgressRepository } from '../storage/ProgressRepository';
import type { ChimePlayer } from './createChimePlayer';
import type { SpeechEngine } from './speech/SpeechEngine';

export type MailService = Pick<typeof MailComposer, 'isAvailableAsync' | 'composeAsync'>;

/** Everything that the app needs from the device. Each entry point passes its own to `App`. */
export type Services = {
  repository: ProgressRepository;
  speech: SpeechEngine;
  mail: MailService;
  clipboard: Pick<typeof Clipboard, 'setStringAsync'>;
  chime: ChimePlayer;
  clock: { now(): Date };
  random: RandomSource;
  generateId(): string;
  locale: Locale;
};
