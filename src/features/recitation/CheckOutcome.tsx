import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ButtonRow, ScreenFooter } from '../../components/layout/ScreenFooter';
import { FallingPetals } from '../../components/motion/FallingPetals';
import { StatusNotices } from '../../components/notices/StatusNotices';
import { PoemSheet } from '../../components/verse/PoemSheet';
import { VerseLine } from '../../components/verse/VerseLine';
import type { Poem } from '../../content/types';
import type { CheckResult } from '../../domain/recitation';
import { useStrings } from '../../services/ServicesContext';
import { createLineUtterance } from '../../services/speech/utterance';
import { useProgressStore } from '../../state/stores';
import type { SpeechPlayer } from '../../state/useSpeechPlayer';
import { FailedMessage, PassedMessage } from './OutcomeMessages';
import { stepIcons } from './steps';

type Props = {
  poem: Poem;
  player: SpeechPlayer;
  result: CheckResult;
  onPractise(): void;
  onRetry(): void;
  onDone(): void;
};

/** Shows the whole poem with its new seal, or with the lines to practise highlighted. */
export function CheckOutcome({
  poem,
  player,
  result,
  onPractise,
  onRetry,
  onDone,
}: Props): ReactElement {
  const { recite } = useStrings();
  const schedule = useProgressStore((state) => state.recitations.get(poem.id)?.schedule);
  const practiceLineIndexes = result.isPassed ? [] : result.missedLineIndexes;

  return (
    <>
      <PoemSheet
        poem={poem}
        activeLineIndex={player.highlightIndex}
        renderLine={(lineIndex) => (
          <VerseLine
            poem={poem}
            lineIndex={lineIndex}
            isHighlighted={practiceLineIndexes.includes(lineIndex)}
            onPress={() => player.startSpeech(createLineUtterance(poem, lineIndex))}
          />
        )}
      />
      {result.isPassed && schedule ? (
        <>
          <ScreenFooter>
            <StatusNotices />
            <PassedMessage schedule={schedule} />
            <ActionButton label={recite.done} icon={Check} variant="primary" onPress={onDone} />
          </ScreenFooter>
          <FallingPetals />
        </>
      ) : (
        <ScreenFooter>
          <StatusNotices />
          <FailedMessage missedLineIndexes={result.missedLineIndexes} />
          <ButtonRow>
            <ActionButton
              label={recite.practise}
              icon={stepIcons.half}
              isFlexible
              onPress={onPractise}
            />
            <ActionButton
              label={recite.tryAgain}
              icon={RotateCcw}
              variant="primary"
              isFlexible
              onPress={onRetry}
            />
          </ButtonRow>
        </ScreenFooter>
      )}
    </>
  );
}
