import { useCallback, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ListenButton } from '../../components/controls/ListenButton';
import { ButtonRow } from '../../components/layout/ScreenFooter';
import { PoemSheet } from '../../components/verse/PoemSheet';
import type { Poem } from '../../content/types';
import type { RandomSource } from '../../domain/random';
import { useServices, useStrings } from '../../services/ServicesContext';
import { createPoemUtterance } from '../../services/speech/utterance';
import { revealCharacter, type Mask } from './mask';
import { MaskedLine } from './MaskedLine';
import { StepFooter } from './StepFooter';
import { stepIcons, type ReciteStep, type StepProps } from './steps';

type Props = StepProps & {
  createMask(poem: Poem, random: RandomSource): Mask;
  nextStep: ReciteStep;
};

/** Hides the characters that `createMask` selects. A tap reveals one. */
export function MaskStep({
  poem,
  player,
  createMask,
  nextStep,
  onStepChange,
}: Props): ReactElement {
  const { random } = useServices();
  const { recite } = useStrings();
  const [mask, setMask] = useState(() => createMask(poem, random));

  const handleReveal = useCallback((lineIndex: number, cellIndex: number) => {
    setMask((currentMask) => revealCharacter(currentMask, lineIndex, cellIndex));
  }, []);

  function renderLine(lineIndex: number): ReactElement {
    return (
      <MaskedLine
        poem={poem}
        lineIndex={lineIndex}
        hiddenIndexes={mask[lineIndex]}
        isHighlighted={lineIndex === player.highlightIndex}
        onReveal={handleReveal}
      />
    );
  }

  return (
    <>
      <PoemSheet poem={poem} activeLineIndex={player.highlightIndex} renderLine={renderLine} />
      <StepFooter instruction={recite.instructions.mask} isVoiceMissing={player.isVoiceMissing}>
        <ButtonRow>
          <ListenButton
            player={player}
            onListen={() => player.startSpeech(createPoemUtterance(poem))}
          />
          <ActionButton
            label={recite.steps[nextStep]}
            icon={stepIcons[nextStep]}
            variant="primary"
            isFlexible
            onPress={() => onStepChange(nextStep)}
          />
        </ButtonRow>
      </StepFooter>
    </>
  );
}
