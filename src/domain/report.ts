export const REPORT_CATEGORIES = ['content_error', 'pinyin_error', 'audio_issue', 'other'] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export type Report = { id: string; category: ReportCategory; text: string; createdAt: string };

/** In Unicode code points. */
export const MAX_REPORT_LENGTH = 500;

const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Equals `[...text].length` without allocating an array, so that a large paste stays fast. */
export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR_PATTERN, '_').length;
}

export function validateReportText(text: string): 'valid' | 'blank' | 'too_long' {
  if (countCodePoints(text) > MAX_REPORT_LENGTH) return 'too_long';
  return text.trim() === '' ? 'blank' : 'valid';
}
