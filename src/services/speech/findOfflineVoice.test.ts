import { findOfflineVoice } from './findOfflineVoice';

it.each(['zh-CN', 'zh_CN', 'zh-Hans-CN', 'zh-CHN', 'cmn-CN', 'zh'])(
  'accepts the language tag %s',
  (language) => {
    expect(findOfflineVoice([{ identifier: 'voice', language }])).toBeDefined();
  },
);

it.each(['yue-CN', 'yue-HK', 'zh-HK', 'zh-TW', 'zh-Hant-TW', 'en-US'])(
  'rejects the language tag %s',
  (language) => {
    expect(findOfflineVoice([{ identifier: 'voice', language }])).toBeUndefined();
  },
);

it.each(['cmn-cn-x-ccc-network', 'yue-hk-x-jar-local'])(
  'rejects the identifier %s',
  (identifier) => {
    expect(findOfflineVoice([{ identifier, language: 'zh-CN' }])).toBeUndefined();
  },
);

it.each([
  [
    { identifier: 'cmn-cn-x-ccc-local', language: 'zh-CN' },
    { identifier: 'zh-CN-language', language: 'zh-CN' },
  ],
  [
    { identifier: 'com.apple.voice.compact.zh-CN.Tingting', language: 'zh-CN' },
    { identifier: 'com.apple.eloquence.zh-CN.Eddy', language: 'zh-CN' },
  ],
  [
    { identifier: 'mainland', language: 'zh-CN' },
    { identifier: 'regionless-local', language: 'zh' },
  ],
])('prefers %j to %j', (preferredVoice, otherVoice) => {
  expect(findOfflineVoice([otherVoice, preferredVoice])).toBe(preferredVoice);
});
