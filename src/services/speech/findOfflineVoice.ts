import type { SpeechVoice } from './SpeechEngine';

/** Matches `zh-CN`, `zh_CN`, `zh-Hans-CN`, `zh-CHN` and `cmn-CN`. */
const MAINLAND_TAG_PATTERN = /^(zh|zho|cmn)([-_]hans)?[-_](cn|chn)/i;
const REGIONLESS_TAG_PATTERN = /^(zh|zho|cmn)([-_]hans)?$/i;
/** Engines mark a network voice or a Cantonese voice only in its identifier. */
const EXCLUDED_IDENTIFIER_PATTERN = /network|\byue\b/i;

/** Returns the best on-device Mandarin voice in `voices`. */
export function findOfflineVoice(voices: SpeechVoice[]): SpeechVoice | undefined {
  const candidates = voices.filter((voice) => !EXCLUDED_IDENTIFIER_PATTERN.test(voice.identifier));
  const mainlandVoices = candidates.filter((voice) => MAINLAND_TAG_PATTERN.test(voice.language));
  return (
    mainlandVoices.find((voice) => voice.identifier.endsWith('-local')) ??
    // iOS lists its synthetic-sounding Eloquence voices before the natural ones.
    mainlandVoices.find((voice) => !voice.identifier.includes('eloquence')) ??
    mainlandVoices.at(0) ??
    candidates.find((voice) => REGIONLESS_TAG_PATTERN.test(voice.language))
  );
}
