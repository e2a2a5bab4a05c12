import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerBadge } from '../../../components/AnswerBadge';
import { AppText } from '../../../components/AppText';
import { PinyinText } from '../../../components/verse/PinyinText';
import { getLinePhrases } from '../../../content/phrase';
import type { Poem } from '../../../content/types';
import {
  getDueDate,
  isReviewDue,
  type CheckResult,
  type ReviewSchedule,
} from '../../../domain/recitation';
import { useStrings } from '../../../services/ServicesContext';
import { themeColors } from '../../../theme/colors';
import { borderRadii } from '../../../theme/tokens';

type Props = { poem: Poem; lastCheck: CheckResult; schedule: ReviewSchedule | null; today: Date };

export function RecitationDetails({ poem, lastCheck, schedule, today }: Props): ReactElement {
  const { poemProgress, common } = useStrings();

  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <AnswerBadge status={lastCheck.isPassed ? 'correct' : 'incorrect'} />
        <AppText variant="caption" style={styles.rowText}>
          {lastCheck.isPassed ? poemProgress.checkPassed : poemProgress.checkFailed}
        </AppText>
      </View>
      {schedule && (
        <View style={styles.row}>
          <CalendarClock size={22} color={themeColors.secondary} />
          <AppText variant="caption" style={styles.rowText}>
            {isReviewDue(schedule, today)
              ? poemProgress.reviewDue
              : poemProgress.formatNextReview(common.formatDate(getDueDate(schedule)))}
          </AppText>
        </View>
      )}
      {lastCheck.missedLineIndexes.length > 0 && (
        <View style={styles.missedLines}>
          <AppText variant="footnote">{poemProgress.missedLines}</AppText>
          {lastCheck.missedLineIndexes.map((lineIndex) => (
            <PinyinText key={lineIndex} phrase={getLinePhrases(poem)[lineIndex]} size={22} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8, paddingTop: 10, borderTopWidth: 1, borderTopColor: themeColors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rowText: { flex: 1 },
  missedLines: {
    gap: 4,
    padding: 8,
    borderRadius: borderRadii.card,
    backgroundColor: themeColors.highlightFill,
  },
});
