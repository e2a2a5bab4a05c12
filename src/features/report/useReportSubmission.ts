import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReportCategory } from '../../domain/report';
import { useServices, useStrings } from '../../services/ServicesContext';
import { checkMailAvailability } from './checkMailAvailability';

export type Submission = {
  category: ReportCategory;
  text: string;
  mailBody: string;
  isSaved: boolean;
  mailStatus: 'checking' | 'opened' | 'unavailable';
};

type ReportSubmission = {
  /** The outcome of the latest `submitReport`. */
  submission?: Submission;
  /** Saves the report, then opens the mail composer even if saving failed. Never rejects. */
  submitReport(category: ReportCategory, text: string): Promise<void>;
};

export function useReportSubmission(): ReportSubmission {
  const { repository, mail, clock, generateId } = useServices();
  const { report } = useStrings();
  const navigation = useNavigation();
  const [submission, setSubmission] = useState<Submission>();

  async function saveReport(category: ReportCategory, text: string): Promise<boolean> {
    const createdAt = clock.now().toISOString();
    try {
      await repository.saveReport({ id: generateId(), category, text, createdAt });
      return true;
    } catch {
      return false;
    }
  }

  async function submitReport(category: ReportCategory, text: string): Promise<void> {
    const mailBody = report.formatMailBody(report.categories[category], text);
    const outcome = { category, text, mailBody, isSaved: await saveReport(category, text) };
    setSubmission({ ...outcome, mailStatus: 'checking' });
    try {
      const isAvailable = await checkMailAvailability(mail);
      // The status is set first because composeAsync may never settle.
      setSubmission({ ...outcome, mailStatus: isAvailable ? 'opened' : 'unavailable' });
      if (isAvailable && navigation.isFocused()) {
        await mail.composeAsync({ recipients: [], subject: report.mailSubject, body: mailBody });
      }
    } catch {
      setSubmission({ ...outcome, mailStatus: 'unavailable' });
    }
  }

  return { submission, submitReport };
}
