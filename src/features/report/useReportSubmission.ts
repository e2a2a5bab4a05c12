import { useState } from 'react';
import type { ReportCategory } from '../../domain/report';
import { useServices, useStrings } from '../../services/ServicesContext';
import { checkMailAvailability } from './checkMailAvailability';

export type Submission = {
  category: ReportCategory;
  text: string;
  mailBody: string;
  isSaved: boolean;
  isMailAvailable: boolean;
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
  const [submission, setSubmission] = useState<Submission>();

  async function saveReport(category: ReportCategory, text: string): Promise<boolean> {
    try {
      await repository.saveReport({
        id: generateId(),
        category,
        text,
        createdAt: clock.now().toISOString(),
      });
      return true;
    } catch {
      return false;
    }
  }

  async function submitReport(category: ReportCategory, text: string): Promise<void> {
    const mailBody = report.formatMailBody(report.categories[category], text);
    const outcome = { category, text, mailBody, isSaved: await saveReport(category, text) };
    try {
      const isMailAvailable = await checkMailAvailability(mail);
      // The outcome is set first because composeAsync may never settle.
      setSubmission({ ...outcome, isMailAvailable });
      if (isMailAvailable)
        await mail.composeAsync({ recipients: [], subject: report.mailSubject, body: mailBody });
    } catch {
      setSubmission({ ...outcome, isMailAvailable: false });
    }
  }

  return { submission, submitReport };
}
