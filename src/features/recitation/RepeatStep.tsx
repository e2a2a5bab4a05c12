import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ListenButton } from '../../components/controls/ListenButton';
import { ButtonRow } from '../../components/layout/ScreenFooter';
import { PoemSheet } from '../../components/verse/PoemSheet';
import { VerseLine } from '../../components/verse/VerseLine';
import { useStrings } from '../../services/ServicesContext';
import { createLineUtterance } from '../../services/speech/utterance';
import { StepFooter } from './StepFooter';
import { stepIcons, type StepProps } from './steps';

type Props = StepProps & { onLineChange(): void };

/** Speaks one line and waits until the child asks for the next. */
export function RepeatStep({ poem, player, onStepChange, onLineChange }: Props): ReactElement {
  const { recite } = useStrings();
  const { startSpeech, isVoiceMissing } = player;
  const [currentLineIndex, setCurrentLineIndex] = useState(0);

  const speakCurrentLine = useCallback(
    () => startSpeech(createLineUtterance(poem, currentLineIndex)),
    [startSpeech, poem, currentLineIndex],
  );
  useEffect(() => speakCurrentLine(), [speakCurrentLine]);

  const selectLine = useCallback(
    (lineIndex: number) => {
      setCurrentLineIndex(lineIndex);
      onLineChange();
    },
    [onLineChange],
  );

  const nextAction =
    currentLineIndex < poem.lines.length - 1
      ? {
          label: recite.nextLine,
          icon: ArrowDown,
          onPress: () => selectLine(currentLineIndex + 1),
        }
      : { label: recite.steps.half, icon: stepIcons.half, onPress: () => onStepChange('half') };

  return (
    <>
      <PoemSheet
        poem={poem}
        activeLineIndex={currentLineIndex}
        renderLine={(lineIndex) => (
          <VerseLine
            poem={poem}
            lineIndex={lineIndex}
            isHighlighted={lineIndex === currentLineIndex}
            onPress={lineIndex === currentLineIndex ? speakCurrentLine : selectLine}
          />
        )}
      />
      <StepFooter
        instruction={isVoiceMissing ? recite.silentRepeatInstruction : recite.instructions.repeat}
        isVoiceMissing={isVoiceMissing}
      >
        <ButtonRow>
          <ListenButton player={player} onListen={speakCurrentLine} />
          <ActionButton {...nextAction} variant="primary" isFlexible />
        </ButtonRow>
      </StepFooter>
    </>
  );
}
