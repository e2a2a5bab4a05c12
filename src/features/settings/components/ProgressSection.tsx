import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { OutlinedCard } from '../../../components/OutlinedCard';
import { Section } from '../../../components/Section';
import { isKnownByHeart } from '../../../domain/recitation';
import { useStrings } from '../../../services/ServicesContext';
import { useProgressStore } from '../../../state/stores';
import { themeColors } from '../../../theme/colors';
import { formatAccuracy } from '../accuracy';
import { LinkRow } from './LinkRow';

type Props = { onOpenPoemProgress(): void };

export function ProgressSection({ onOpenPoemProgress }: Props): ReactElement {
  const { settings, poemProgress } = useStrings();
  const readCount = useProgressStore((state) => state.readPoemIds.size);
  const recitations = useProgressStore((state) => state.recitations);
  const totals = useProgressStore((state) => state.roundTotals);
  const loadRoundTotals = useProgressStore((state) => state.loadRoundTotals);
  const knownCount = [...recitations.values()].filter(isKnownByHeart).length;

  useEffect(() => {
    void loadRoundTotals();
  }, [loadRoundTotals]);

  return (
    <Section title={settings.progress}>
      <OutlinedCard>
        <View style={styles.statistics}>
          <Statistic label={settings.poemsRead} value={readCount} />
          <Statistic label={settings.roundsPlayed} value={totals?.roundCount} />
          <Statistic
            label={settings.accuracy}
            value={totals ? formatAccuracy(totals) : undefined}
          />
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
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingVertical: 14,
    paddingHorizontal: 6,
  },
  statistic: { flexGrow: 1, gap: 2 },
});
