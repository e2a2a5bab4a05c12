import { MailComposerStatus, type MailComposerOptions } from 'expo-mail-composer';
import type { MailService } from '../../src/services/Services';

export function createFakeMail(
  isAvailable = true,
): MailService & { drafts: MailComposerOptions[] } {
  const drafts: MailComposerOptions[] = [];
  return {
    drafts,
    isAvailableAsync: async () => isAvailable,
    async composeAsync(draft) {
      drafts.push(draft);
      return { status: MailComposerStatus.SENT };
    },
  };
}
