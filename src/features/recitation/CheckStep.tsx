import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { PoemSheet } from '../../components/verse/PoemSheet';
import { useServices, useStrings } from '../../services/ServicesContext';
import { useProgressStore } from '../../state/stores';
import { chooseCharacter, createCheck, getCheckResult, getRebuiltText } from './check';
import { CheckLine } from './CheckLine';
import { CheckOutcome } from './CheckOutcome';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoicePanel } from './ChoicePanel';
import { StepFooter } from './StepFooter';
import type { StepProps } from './steps';

type Props = StepProps & { onDone(): void };

export function CheckStep({ poem, player, onStepChange, onDone }: Props): ReactElement {
  const { random, chime } = useServices();
  const { recite } = useStrings();
  const recordPractice = useProgressStore((state) => state.recordPractice);
  const [check, setCheck] = useState(() => createCheck(poem, random));
  const result = getCheckResult(check);

  function handleChoice(choiceIndex: number): void {
    const nextCheck = chooseCharacter(check, choiceIndex);
    const nextResult = getCheckResult(nextCheck);
    player.stopSpeech();
    setCheck(nextCheck);

    if (nextResult) {
      chime.play(nextResult.isPassed ? 'reward' : 'correct');
      void recordPractice(poem.id, nextResult);
    } else if (nextCheck.rejectedChoiceIndexes.includes(choiceIndex)) {
      chime.play('incorrect');
      AccessibilityInfo.announceForAccessibility(recite.incorrectCharacter);
    } else if (nextCheck.lineIndex > check.lineIndex) {
      chime.play('correct');
    }
  }

  if (result) {
    return (
      <CheckOutcome
        poem={poem}
        player={player}
        result={result}
        onPractise={() => onStepChange('half')}
        onRetry={() => {
          player.stopSpeech();
          setCheck(createCheck(poem, random));
        }}
        onDone={onDone}
      />
    );
  }

  return (
    <>
      <PoemSheet
        poem={poem}
        activeLineIndex={check.lineIndex}
        renderLine={(lineIndex) => (
          <CheckLine
            poem={poem}
            lineIndex={lineIndex}
            rebuiltText={getRebuiltText(check, lineIndex)}
            isHighlighted={lineIndex === check.lineIndex}
          />
        )}
      />
      <ChoicePanel>
        <StepFooter instruction={recite.instructions.check} isVoiceMissing={player.isVoiceMissing}>
          <ChoiceGrid key={check.lineIndex} check={check} player={player} onChoose={handleChoice} />
        </StepFooter>
      </ChoicePanel>
    </>
  );
}
