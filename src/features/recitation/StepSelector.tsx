import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/controls/PressableCard';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { touchTargetSizes } from '../../theme/tokens';
import { RECITE_STEPS, stepIcons, type ReciteStep } from './steps';

type Props = { currentStep: ReciteStep; onStepChange(step: ReciteStep): void };

export function StepSelector({ currentStep, onStepChange }: Props): ReactElement {
  const strings = useStrings();

  return (
    <View role="radiogroup" style={styles.row}>
      {RECITE_STEPS.map((step, stepIndex) => {
        const Icon = stepIcons[step];
        return (
          <PressableCard
            key={step}
            role="radio"
            aria-label={strings.recite.steps[step]}
            aria-checked={step === currentStep}
            onPress={() => onStepChange(step)}
            style={[styles.step, step === currentStep && styles.current]}
          >
            <Icon size={20} color={themeColors.text} />
            <AppText variant="footnote" isInFixedArea>
              {stepIndex + 1}
            </AppText>
          </PressableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  step: {
    width: touchTargetSizes.minimum,
    height: touchTargetSizes.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
  },
  current: { backgroundColor: themeColors.highlight },
});
