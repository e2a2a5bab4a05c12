import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { getRandomInteger } from '../../domain/random';
import type { ScreenProps } from '../../navigation/types';
import { useServices, useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { borderRadii, OUTLINE_WIDTH } from '../../theme/tokens';
import { Keypad } from './Keypad';

const MIN_FACTOR = 6;
const MAX_FACTOR = 9;
const MAX_DIGIT_COUNT = 2;

export function ParentGateScreen({ navigation }: ScreenProps<'ParentGate'>): ReactElement {
  const { random } = useServices();
  const { parentGate } = useStrings();
  const [firstFactor] = useState(() => getRandomInteger(MIN_FACTOR, MAX_FACTOR, random));
  const [secondFactor] = useState(() => getRandomInteger(MIN_FACTOR, MAX_FACTOR, random));
  const [digits, setDigits] = useState('');

  function submitAnswer(): void {
    if (Number(digits) === firstFactor * secondFactor) navigation.replace('Settings');
    else navigation.goBack();
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={parentGate.title} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View aria-hidden style={styles.lock}>
          <LockKeyhole size={28} color={themeColors.secondary} />
        </View>
        <AppText color={themeColors.mutedText} isCentered>
          {parentGate.instruction}
        </AppText>
        <View style={styles.equation}>
          <AppText
            testID="gate-question"
            variant="display"
            isInFixedArea
          >{`${firstFactor} × ${secondFactor} =`}</AppText>
          <View style={styles.answer}>
            <AppText
              testID="gate-answer"
              variant="display"
              color={themeColors.secondary}
              isCentered
              isInFixedArea
            >
              {digits || '?'}
            </AppText>
          </View>
        </View>
        <Keypad
          isEmpty={digits === ''}
          onDigit={(digit) => setDigits((digits + digit).slice(0, MAX_DIGIT_COUNT))}
          onDelete={() => setDigits(digits.slice(0, -1))}
          onSubmit={submitAnswer}
        />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  lock: { padding: 14, borderRadius: borderRadii.pill, backgroundColor: themeColors.tag },
  equation: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 8 },
  answer: {
    minWidth: 72,
    paddingVertical: 2,
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomColor: themeColors.outline,
  },
});
