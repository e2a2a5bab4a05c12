import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ButtonRow, ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { NextStickerProgress } from '../../components/NextStickerProgress';
import { StatusNotices } from '../../components/notices/StatusNotices';
import { OutlinedCard } from '../../components/OutlinedCard';
import { countCorrectAnswers } from '../../domain/round';
import type { ScreenProps } from '../../navigation/types';
import { useStrings } from '../../services/ServicesContext';
import { selectRound } from '../../state/roundStore';
import { useProgressStore, useRoundStore } from '../../state/stores';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { NewSticker } from './components/NewSticker';
import { ScoreSummary } from './components/ScoreSummary';
import { useRoundStarter } from './useRoundStarter';
import { useRoundStickers } from './useRoundStickers';

export function RoundResultScreen({ navigation }: ScreenProps<'RoundResult'>): ReactElement {
  const { result } = useStrings();
  const { topInset, sizeClass } = useResponsiveMetrics();
  const round = useRoundStore(selectRound);
  const rewards = useProgressStore((state) => state.rewards);
  const stickers = useRoundStickers(round.id);
  const startRound = useRoundStarter();
  const homeAction = { label: result.home, icon: House, onPress: navigation.popToTop };

  function playAgain(): void {
    startRound(round.mode);
    navigation.replace('Quiz');
  }

  return (
    <ScreenContainer>
      <ScreenScrollView
        isAboveFooter
        style={{ marginTop: topInset }}
        contentContainerStyle={styles.content}
      >
        <ScoreSummary correctCount={countCorrectAnswers(round.answers)} />
        {stickers.length === 0 ? (
          <NextStickerProgress rewards={rewards} />
        ) : (
          <OutlinedCard style={styles.stickerCard}>
            {stickers.map((sticker) => (
              <NewSticker key={sticker.id} sticker={sticker} isStacked={stickers.length > 1} />
            ))}
          </OutlinedCard>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <StatusNotices />
        <ActionButton
          label={result.playAgain}
          icon={Play}
          isIconFilled
          variant="primary"
          onPress={playAgain}
        />
        <ButtonRow>
          <ActionButton
            label={result.reviewMistakes}
            icon={NotebookPen}

            isFlexible
            onPress={() => navigation.navigate('Mistakes')}
          />
          {sizeClass === 'compact' ? (
            <IconButton {...homeAction} />
          ) : (
            <ActionButton {...homeAction} isFlexible />
          )}
        </ButtonRow>
      </ScreenFooter>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', gap: 8 },
  stickerCard: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: 12,
    padding: 8,
    backgroundColor: themeColors.highlightFill,
  },
});
