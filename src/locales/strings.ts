import type { Locale } from '../content/types';
import { en } from './en';
import { zhCN } from './zh-CN';

export type Strings = typeof en;

export const stringsByLocale: Record<Locale, Strings> = { en, 'zh-CN': zhCN };

/** `languageCode` is the device's ISO 639 language. */
export function selectLocale(languageCode: string | null): Locale {
  return languageCode === 'zh' ? 'zh-CN' : 'en';
}
