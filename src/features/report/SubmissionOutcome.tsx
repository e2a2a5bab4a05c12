import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/controls/ActionButton';
import { Notice } from '../../components/notices/Notice';
import { SaveErrorNotice } from '../../components/notices/SaveErrorNotice';
import { OutlinedCard } from '../../components/OutlinedCard';
import { useServices, useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { borderRadii } from '../../theme/tokens';
import { maxFontScales, textVariants } from '../../theme/typography';
import type { Submission } from './useReportSubmission';

type Props = { submission: Submission };

/** Never claims delivery: Android reports `sent` even after the user cancels. */
export function SubmissionOutcome({ submission }: Props): ReactElement {
  const { report } = useStrings();

  return (
    <OutlinedCard style={styles.card}>
      {submission.isSaved ? (
        <Notice message={report.saved} icon={Check} tone="success" />
      ) : (
        <SaveErrorNotice />
      )}
      <AppText isCentered>{report.mailStatuses[submission.mailStatus]}</AppText>
      {/* Shown in both cases, because some Android mail apps ignore the prefilled body. */}
      <CopyableText text={submission.mailBody} />
    </OutlinedCard>
  );
}

function CopyableText({ text }: { text: string }): ReactElement {
  const { clipboard } = useServices();
  const { report } = useStrings();
  const [status, setStatus] = useState<'idle' | 'copied' | 'failed'>('idle');

  async function copyText(): Promise<void> {
    const isCopied = await clipboard.setStringAsync(text).catch(() => false);
    setStatus(isCopied ? 'copied' : 'failed');
  }

  return (
    <>
      <Text selectable maxFontSizeMultiplier={maxFontScales.scrolling} style={styles.copyableText}>
        {text}
      </Text>
      <ActionButton label={report.copy} icon={Copy} onPress={copyText} />
      {status === 'copied' && <Notice message={report.copied} icon={Check} tone="success" />}
      {status === 'failed' && <Notice message={report.copyError} icon={CircleAlert} tone="error" />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 12 },
  copyableText: {
    ...textVariants.body,
    padding: 12,
    borderRadius: borderRadii.card,
    color: themeColors.text,
    backgroundColor: themeColors.page,
  },
});
