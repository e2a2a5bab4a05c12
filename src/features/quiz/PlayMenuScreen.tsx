import type { ReactElement } from 'react';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Tag } from '../../components/Tag';
import { getPoemsByLevel } from '../../content/collection';
import { QUIZ_MODES, type QuizMode } from '../../domain/round';
import type { ScreenProps } from '../../navigation/types';
import { useStrings } from '../../services/ServicesContext';
import { useProgressStore } from '../../state/stores';
import { ModeCard } from './components/ModeCard';
import { useRoundStarter } from './useRoundStarter';

export function PlayMenuScreen({ navigation }: ScreenProps<'PlayMenu'>): ReactElement {
  const strings = useStrings();
  const level = useProgressStore((state) => state.level);
  const startRound = useRoundStarter();

  function playMode(mode: QuizMode): void {
    startRound(mode);
    navigation.navigate('Quiz');
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={strings.playMenu.title} />
      <ScreenScrollView>
        <Tag
          label={strings.playMenu.formatLevel(strings.levels[level], getPoemsByLevel(level).length)}
        />
        {QUIZ_MODES.map((mode) => (
          <ModeCard key={mode} mode={mode} onPress={() => playMode(mode)} />
        ))}
      </ScreenScrollView>
    </ScreenContainer>
  );
}
