import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { OutlinedCard } from '../../../components/OutlinedCard';
import { Section } from '../../../components/Section';
import { isKnownByHeart } from '../../../domain/recitation';
import { useServices, useStrings } from '../../../services/ServicesContext';
import { useProgressStore } from '../../../state/stores';
import type { FinishedRoundTotals } from '../../../storage/ProgressRepository';
import { themeColors } from '../../../theme/colors';
import { formatAccuracy } from '../accuracy';
import { LinkRow } from './LinkRow';

const EMPTY_TOTALS = { roundCount: 0, correctCount: 0 };

type Props = { onOpenPoemProgress(): void };

export function ProgressSection({ onOpenPoemProgress }: Props): ReactElement {
  const { repository } = useServices();
  const { settings, poemProgress } = useStrings();
  const readCount = useProgressStore((state) => state.readPoemIds.size);
  const recitations = useProgressStore((state) => state.recitations);
  const [totals, setTotals] = useState<FinishedRoundTotals>();
  const knownCount = [...recitations.values()].filter(isKnownByHeart).length;

  useEffect(() => {
    repository.loadFinishedRoundTotals().then(setTotals, () => setTotals(EMPTY_TOTALS));
  }, [repository]);

  return (
    <Section title={settings.progress}>
      <OutlinedCard>
        <View style={styles.statistics}>
          <Statistic label={settings.poemsRead} value={readCount} />
          <Statistic label={settings.roundsPlayed} value={totals?.roundCount} />
          <Statistic label={settings.accuracy} value={totals && formatAccuracy(totals)} />
        </View>
        <LinkRow
          label={poemProgress.title}
          icon={BookOpen}
          detail={settings.formatKnownCount(knownCount)}
          onPress={onOpenPoemProgress}
        />
      </OutlinedCard>
    </Section>
  );
}

/** While `value` is loading, a space keeps the height of its row. */
function Statistic({
  label,
  value = ' ',
}: {
  label: string;
  value?: number | string;
}): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
      <AppText variant="display" isCentered isInFixedArea>
        {value}
      </AppText>
      <AppText variant="footnote" color={themeColors.mutedText} isCentered isInFixedArea>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', paddingVertical: 14 },
  statistic: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
