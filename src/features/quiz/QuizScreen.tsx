import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { FallingPetals } from '../../components/motion/FallingPetals';
import { useAnnouncement } from '../../components/notices/useAnnouncement';
import type { SpokenPhrase } from '../../content/phrase';
import { getCurrentAnswer, isCorrectOption } from '../../domain/round';
import type { ScreenProps } from '../../navigation/types';
import { useServices, useStrings } from '../../services/ServicesContext';
import { selectRound } from '../../state/roundStore';
import { useRoundStore } from '../../state/stores';
import { useSpeechPlayer } from '../../state/useSpeechPlayer';
import { AnswerOptions } from './components/AnswerOptions';
import { QuestionPanel } from './components/QuestionPanel';
import { QuizFooter } from './components/QuizFooter';
import { QuizHeader } from './components/QuizHeader';
import { formatAnswerAnnouncement } from './formatAnswerAnnouncement';
import { createQuestionUtterances, createSolutionUtterance } from './questionSpeech';
import { useRoundStickers } from './useRoundStickers';

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>): ReactElement {
  const { chime } = useServices();
  const strings = useStrings();
  const player = useSpeechPlayer();
  const round = useRoundStore(selectRound);
  const chooseOption = useRoundStore((state) => state.chooseOption);
  const showNextQuestion = useRoundStore((state) => state.showNextQuestion);
  const leaveRound = useRoundStore((state) => state.leaveRound);
  const stickers = useRoundStickers(round.id);
  const [shownStickerCount, setShownStickerCount] = useState(0);
  const [hasListened, setHasListened] = useState(false);

  const question = round.questions[round.questionIndex];
  const answer = getCurrentAnswer(round);
  const newSticker = answer?.isCorrect ? stickers.at(shownStickerCount) : undefined;

  useAnnouncement(answer && formatAnswerAnnouncement(answer, newSticker, strings));
  useEffect(() => navigation.addListener('beforeRemove', leaveRound), [navigation, leaveRound]);

  function handleListen(): void {
    setHasListened(true);
    if (answer) player.startSpeech(createSolutionUtterance(question));
    else player.startSpeech(...createQuestionUtterances(question));
  }

  function handleOptionPress(option: SpokenPhrase): void {
    void chooseOption(option);
    chime.play(isCorrectOption(question, option) ? 'correct' : 'incorrect');
    // A child who listens to the questions also needs to hear their solutions.
    if (hasListened) player.startSpeech(createSolutionUtterance(question));
  }

  function handleNext(): void {
    player.stopSpeech();
    if (newSticker) setShownStickerCount(shownStickerCount + 1);
    if (round.state === 'finished') navigation.replace('RoundResult');
    else showNextQuestion();
  }

  return (
    <ScreenContainer>
      <QuizHeader questionIndex={round.questionIndex} />
      <ScreenScrollView
        key={round.questionIndex}
        isAboveFooter
        contentContainerStyle={styles.content}
      >
        <QuestionPanel question={question} answer={answer} newSticker={newSticker} />
        <AnswerOptions
          question={question}
          answer={answer}
          spokenOptionIndex={player.highlightIndex}
          onOptionPress={handleOptionPress}
        />
      </ScreenScrollView>
      <QuizFooter
        player={player}
        isAnswered={answer !== undefined}
        onListen={handleListen}
        onNext={handleNext}
      />
      {newSticker && <FallingPetals />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingTop: 0, justifyContent: 'space-evenly' },
});
