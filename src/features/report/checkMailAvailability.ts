import type { MailService } from '../../services/Services';

const AVAILABILITY_TIMEOUT_MS = 3000;

/** Resolves to false when `mail` does not answer within the timeout. */
export function checkMailAvailability(mail: MailService): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(false), AVAILABILITY_TIMEOUT_MS);
    mail
      .isAvailableAsync()
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject);
  });
}
