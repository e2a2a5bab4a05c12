import * as Audio from 'expo-audio';
import * as Clipboard from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import * as MailComposer from 'expo-mail-composer';
import * as Speech from 'expo-speech';
import { openDatabaseAsync } from 'expo-sqlite';
import { v7 as generateUuid } from 'uuid';
import { selectLocale } from '../locales/strings';
import { createSqliteRepository } from '../storage/createSqliteRepository';
import { createChimePlayer } from './createChimePlayer';
import type { Services } from './Services';

export function createDeviceServices(): Services {
  return {
    repository: createSqliteRepository(() => openDatabaseAsync('inkshore.db')),
    speech: Speech,
    mail: MailComposer,
    clipboard: Clipboard,
    chime: createChimePlayer(Audio),
    clock: { now: () => new Date() },
    random: Math.random,
    // Version 7 is time-ordered, so the id indexes stay in the order of their rows.
    generateId: generateUuid,
    locale: selectLocale(getLocales()[0].languageCode),
  };
}
