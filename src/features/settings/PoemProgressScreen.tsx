import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenList } from '../../components/layout/ScreenList';
import { useStrings } from '../../services/ServicesContext';
import { useProgressStore } from '../../state/stores';
import { useToday } from '../../state/useToday';
import { themeColors } from '../../theme/colors';
import { PoemProgressRow } from './components/PoemProgressRow';
import { listPoemProgress } from './poemProgress';

export function PoemProgressScreen(): ReactElement {
  const { poemProgress } = useStrings();
  const readPoemIds = useProgressStore((state) => state.readPoemIds);
  const recitations = useProgressStore((state) => state.recitations);
  const today = useToday();

  return (
    <ScreenContainer>
      <ScreenHeader title={poemProgress.title} />
      <ScreenList
        data={listPoemProgress({ readPoemIds, recitations })}
        keyExtractor={({ poem }) => poem.id}
        minRowHeight={84}
        ListHeaderComponent={
          <AppText variant="caption" color={themeColors.mutedText} style={styles.hint}>
            {poemProgress.hint}
          </AppText>
        }
        renderItem={({ item }) => <PoemProgressRow {...item} today={today} />}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: 12 },
});
