import { scrollToEnd, tapButton, tapRadio, tapText, type ScreenState, type Step } from './steps';

const REPORT_TEXT = '《咏鹅》“曲项”的“曲”读成了 qǔ。';

function typeReport(text: string): Step[] {
  return [
    openSettings,
    tapButton(({ report }) => report.title),
    ({ page }) => page.getByRole('textbox').fill(text),
  ];
}

const openGate = tapButton(({ settings }) => settings.title);
const openSettings: Step = (driver) => driver.openSettings();
const requestReset = [openSettings, tapButton(({ reset }) => reset.action)];
const submitReport = [...typeReport(REPORT_TEXT), tapButton(({ report }) => report.submit)];

export const parentStates: Record<string, ScreenState> = {
  'render-error': { parameters: { scenario: 'render-error' }, steps: [openGate] },
  'parent-gate': { steps: [openGate] },
  'settings-fresh': { steps: [openSettings] },
  'settings-progress': { parameters: { scenario: 'progress' }, steps: [openSettings] },
  'settings-save-error': {
    parameters: { scenario: 'write-failure' },
    steps: [openSettings, tapRadio(({ levels }) => levels.basic)],
  },
  'settings-poem-by-poem': {
    parameters: { scenario: 'progress' },
    steps: [openSettings, tapText(({ poemProgress }) => poemProgress.title)],
  },
  'settings-reset-confirmation': { parameters: { scenario: 'progress' }, steps: requestReset },
  'settings-reset-result': {
    parameters: { scenario: 'progress' },
    steps: [...requestReset, tapButton(({ reset }) => reset.dialog.confirm)],
  },
  'settings-privacy': {
    steps: [openSettings, tapButton(({ documents }) => documents.privacy.title)],
  },
  'settings-sources': {
    steps: [openSettings, tapButton(({ documents }) => documents.sources.title)],
  },
  'settings-sources-end': {
    steps: [openSettings, tapButton(({ documents }) => documents.sources.title), scrollToEnd],
  },

  'report-empty': { steps: typeReport('') },
  'report-typing': { steps: typeReport(REPORT_TEXT) },
  'report-too-long': { steps: typeReport(REPORT_TEXT.repeat(30)) },
  'report-discard': { steps: [...typeReport(REPORT_TEXT), tapButton(({ common }) => common.back)] },
  'report-handed-to-mail': { steps: submitReport },
  'report-mail-unavailable': { parameters: { mail: 'unavailable' }, steps: submitReport },
  'report-copied': {
    parameters: { mail: 'unavailable' },
    steps: [...submitReport, tapButton(({ report }) => report.copy)],
  },
};
