import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { OutlinedCard } from '../../../components/OutlinedCard';
import { PoemStatusIcon } from '../../../components/PoemStatusIcon';
import { getSchoolGrade, getUniqueTitle } from '../../../content/collection';
import { meanings } from '../../../content/meanings';
import { useServices, useStrings } from '../../../services/ServicesContext';
import { themeColors } from '../../../theme/colors';
import { cardStyles } from '../../../theme/tokens';
import type { PoemProgress } from '../poemProgress';
import { RecitationDetails } from './RecitationDetails';

type Props = PoemProgress & { today: Date };

export function PoemProgressRow({ poem, status, recitation, today }: Props): ReactElement {
  const { locale } = useServices();
  const { poemProgress, poemStatuses } = useStrings();
  const subtitle = locale === 'en' ? meanings.poems[poem.id].englishTitle : poem.poet;

  return (
    <OutlinedCard
      testID="poem-progress-row"
      accessible
      style={[styles.card, !recitation && cardStyles.inactive]}
    >
      <View style={styles.summary}>
        <View style={styles.titles}>
          <AppText variant="label">{getUniqueTitle(poem)}</AppText>
          <AppText
            variant="footnote"
            color={themeColors.mutedText}
          >{`${poemProgress.formatGrade(getSchoolGrade(poem))} · ${subtitle}`}</AppText>
        </View>
        <View style={styles.status}>
          <View aria-hidden>
            <PoemStatusIcon status={status} size={28} />
          </View>
          <AppText variant="footnote" isInFixedArea>
            {poemStatuses[status]}
          </AppText>
        </View>
      </View>
      {recitation?.lastCheck && (
        <RecitationDetails
          poem={poem}
          lastCheck={recitation.lastCheck}
          schedule={recitation.schedule}
          today={today}
        />
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 10, marginBottom: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1, gap: 4 },
  status: { minWidth: 60, alignItems: 'center', gap: 3 },
});
