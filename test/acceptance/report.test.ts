import { screen } from '@testing-library/react-native';
import { createFakeMail } from '../fakes/createFakeMail';
import { advanceTime, launchFreshApp, tapButton, tapRadio } from '../support/app';
import { writeReport } from '../support/flows';
import { getButton } from '../support/queries';

const MAIL_UNAVAILABLE = 'Mail unavailable; copy this text.';
const UNUSUAL_TEXT = ` "It's" wrong'); DROP TABLE report; --\r\n<b>𠮷</b> 👨‍👩‍👧 100% &subject=x \n`;
const UNUSUAL_MAIL_BODY = `Category: Content error\n\n${UNUSUAL_TEXT}`;

async function submitReport(text) {
  await writeReport(text);
  await tapButton('Submit');
}

describe('text with quotes, line breaks, markup and emoji', () => {
  it('is stored unchanged', async () => {
    const { database } = await launchFreshApp();
    await submitReport(UNUSUAL_TEXT);
    expect(database.selectRows('SELECT text FROM report')).toEqual([{ text: UNUSUAL_TEXT }]);
  });

  it('is mailed unchanged, as plain text without a recipient', async () => {
    const { mail } = await launchFreshApp();
    await submitReport(UNUSUAL_TEXT);
    expect(mail.drafts).toEqual([
      { recipients: [], subject: 'Inkshore report', body: UNUSUAL_MAIL_BODY },
    ]);
  });

  it('is copied unchanged', async () => {
    const { clipboard } = await launchFreshApp({ mail: createFakeMail(false) });
    await submitReport(UNUSUAL_TEXT);
    await tapButton('Copy text');
    expect(clipboard.setStringAsync).toHaveBeenCalledWith(UNUSUAL_MAIL_BODY);
  });
});

describe('validation', () => {
  beforeEach(() => launchFreshApp());

  it.each([
    ['blank', ' \n', 'Write a few words to submit.'],
    ['501 characters', '字'.repeat(501), 'Too long. Remove 1 character.'],
    ['1 MB', 'a'.repeat(1_000_000), 'Too long. Remove 999500 characters.'],
  ])('disables Submit with the reason when the text is %s', async (_, text, reason) => {
    await writeReport(text);
    expect(getButton('Submit')).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('counts 500 emoji as 500 characters', async () => {
    await writeReport('😀'.repeat(500));
    expect(getButton('Submit')).toBeEnabled();
  });

  it('sets no maxLength on the field', async () => {
    await writeReport('');
    expect(screen.getByLabelText('What happened?')).not.toHaveProp('maxLength');
  });
});

it('names the selected category in the mail body', async () => {
  const { mail } = await launchFreshApp();
  await writeReport('Too quiet');
  await tapRadio('Audio issue');
  await tapButton('Submit');
  expect(mail.drafts[0].body).toBe('Category: Audio issue\n\nToo quiet');
});

it('stores unchanged text once', async () => {
  const { database } = await launchFreshApp();
  await submitReport('Too quiet');
  await tapButton('Submit');
  expect(database.selectRows('SELECT * FROM report')).toHaveLength(1);
});

it('offers mail after a failed save', async () => {
  const { faults, mail } = await launchFreshApp();
  faults.write = true;
  await submitReport('Too quiet');
  expect(mail.drafts).toHaveLength(1);
});

describe('mail failure', () => {
  it.each([
    ['isAvailableAsync', 'rejects', () => Promise.reject(new Error('Mail failure'))],
    ['isAvailableAsync', 'never settles', () => new Promise(() => {})],
    ['composeAsync', 'rejects', () => Promise.reject(new Error('Mail failure'))],
  ])('shows the copyable text when %s %s', async (methodName, _, implementation) => {
    await launchFreshApp({ mail: { ...createFakeMail(), [methodName]: implementation } });
    await submitReport('Too quiet');
    await advanceTime(3000);
    expect(screen.getByText(MAIL_UNAVAILABLE)).toBeOnTheScreen();
  });

  it('disables Submit while isAvailableAsync is pending', async () => {
    await launchFreshApp({
      mail: { ...createFakeMail(), isAvailableAsync: () => new Promise(() => {}) },
    });
    await submitReport('Too quiet');
    expect(getButton('Submit')).toBeDisabled();
  });

  it('opens no composer after the parent has left during a slow availability check', async () => {
    const { mail } = await launchFreshApp();
    mail.isAvailableAsync = () => new Promise((resolve) => setTimeout(resolve, 2000, true));
    await submitReport('Too quiet');
    await tapButton('Back');
    await advanceTime(2000);
    expect(mail.drafts).toEqual([]);
  });

  it('keeps the screen usable when composeAsync never settles', async () => {
    await launchFreshApp({
      mail: { ...createFakeMail(), composeAsync: () => new Promise(() => {}) },
    });
    await submitReport('Too quiet');
    await tapButton('Back');
    expect(getButton('Reset progress')).toBeOnTheScreen();
  });

  it('explains a failed copy', async () => {
    const { clipboard } = await launchFreshApp({ mail: createFakeMail(false) });
    clipboard.setStringAsync.mockRejectedValue(new Error('Clipboard failure'));
    await submitReport('Too quiet');
    await tapButton('Copy text');
    expect(screen.getByText(/^Could not copy/)).toBeOnTheScreen();
  });
});

describe('going back with unsaved text', () => {
  beforeEach(async () => {
    await launchFreshApp();
    await writeReport('Too quiet');
    await tapButton('Back');
  });

  it('keeps the text on "Keep writing"', async () => {
    await tapButton('Keep writing');
    expect(screen.getByDisplayValue('Too quiet')).toBeOnTheScreen();
  });

  it('returns to Settings on "Discard"', async () => {
    await tapButton('Discard');
    expect(getButton('Reset progress')).toBeOnTheScreen();
  });
});
