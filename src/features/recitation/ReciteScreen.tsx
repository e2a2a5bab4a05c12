import { useCallback, useState, type ReactElement } from 'react';
import { BackdropContainer } from '../../components/layout/BackdropContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getPoem } from '../../content/collection';
import type { ScreenProps } from '../../navigation/types';
import { useServices, useStrings } from '../../services/ServicesContext';
import { useProgressStore } from '../../state/stores';
import { useSpeechPlayer } from '../../state/useSpeechPlayer';
import { CheckStep } from './CheckStep';
import { RepeatStep } from './RepeatStep';
import { createHalfMask, createInitialsMask } from './mask';
import { MaskStep } from './MaskStep';
import type { ReciteStep } from './steps';
import { StepSelector } from './StepSelector';

export function ReciteScreen({ navigation, route }: ScreenProps<'Recite'>): ReactElement {
  const { poemId, isReview } = route.params;
  const poem = getPoem(poemId);
  const { locale } = useServices();
  const { recite } = useStrings();
  const player = useSpeechPlayer();
  const recordPractice = useProgressStore((state) => state.recordPractice);
  const [step, setStep] = useState<ReciteStep>(isReview ? 'check' : 'repeat');

  // Opening the screen alone is not practice: an accidental tap would replace the poem in Today.
  const handlePractice = useCallback(() => void recordPractice(poemId), [recordPractice, poemId]);

  /** For a child who cannot read. The voice speaks only Chinese, and Repeat speaks its own line. */
  function speakInstruction(nextStep: ReciteStep): void {
    if (locale !== 'zh-CN' || nextStep === 'repeat') return;
    const text = recite.instructions[nextStep === 'check' ? 'check' : 'mask'];
    player.startSpeech([{ text, highlightIndex: null }]);
  }

  function changeStep(nextStep: ReciteStep): void {
    if (nextStep === step) return;
    player.stopSpeech();
    setStep(nextStep);
    speakInstruction(nextStep);
    handlePractice();
  }

  const stepProps = { poem, player, onStepChange: changeStep };

  return (
    <BackdropContainer backdropId={poem.backdropId}>
      <ScreenHeader>
        <StepSelector currentStep={step} onStepChange={changeStep} />
      </ScreenHeader>
      {step === 'repeat' && <RepeatStep {...stepProps} onLineChange={handlePractice} />}
      {step === 'half' && (
        <MaskStep {...stepProps} createMask={createHalfMask} nextStep="initials" />
      )}
      {step === 'initials' && (
        <MaskStep {...stepProps} createMask={createInitialsMask} nextStep="check" />
      )}
      {step === 'check' && <CheckStep {...stepProps} onDone={navigation.goBack} />}
    </BackdropContainer>
  );
}
