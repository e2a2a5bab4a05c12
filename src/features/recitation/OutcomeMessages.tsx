import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SpringScaleIn } from '../../components/motion/SpringScaleIn';
import { useAnnouncement } from '../../components/notices/useAnnouncement';
import { OutlinedCard } from '../../components/OutlinedCard';
import { Seal } from '../../components/Seal';
import { getDueDate, type ReviewSchedule } from '../../domain/recitation';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';

export function PassedMessage({ schedule }: { schedule: ReviewSchedule }): ReactElement {
  const { recite, common } = useStrings();
  return (
    <MessageCard
      title={recite.passed}
      detail={recite.formatNextReview(common.formatDate(getDueDate(schedule)))}
    >
      <SpringScaleIn>
        <Seal size={60} />
      </SpringScaleIn>
    </MessageCard>
  );
}

export function FailedMessage({
  missedLineIndexes,
}: {
  missedLineIndexes: number[];
}): ReactElement {
  const { recite } = useStrings();
  const lineNumbers = missedLineIndexes.map((lineIndex) => lineIndex + 1);
  return (
    <MessageCard title={recite.failed} detail={recite.formatPracticeHint(lineNumbers)}>
      <Sprout size={40} color={themeColors.correctOutline} />
    </MessageCard>
  );
}

type MessageCardProps = { title: string; detail: string; children: ReactElement };

function MessageCard({ title, detail, children }: MessageCardProps): ReactElement {
  useAnnouncement(`${title} ${detail}`);
  return (
    <OutlinedCard style={styles.card}>
      {children}
      <View style={styles.texts}>
        <AppText role="heading" variant="label" isInFixedArea>
          {title}
        </AppText>
        <AppText variant="caption" color={themeColors.mutedText} isInFixedArea>
          {detail}
        </AppText>
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 10,
    marginBottom: 2,
  },
  texts: { flexShrink: 1, gap: 3 },
});
