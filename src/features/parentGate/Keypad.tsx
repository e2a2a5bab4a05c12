import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { buttonAppearances } from '../../components/controls/buttonAppearances';
import { PressableCard } from '../../components/controls/PressableCard';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';

const KEY_HEIGHTS = { compact: 56, regular: 72, wide: 96 };

type Props = { isEmpty: boolean; onDigit(digit: string): void; onDelete(): void; onSubmit(): void };

export function Keypad({ isEmpty, onDigit, onDelete, onSubmit }: Props): ReactElement {
  const { parentGate } = useStrings();
  const keyStyle = [styles.key, { height: KEY_HEIGHTS[useResponsiveMetrics().sizeClass] }];
  const submitAppearance = buttonAppearances[isEmpty ? 'disabled' : 'primary'];

  function renderDigit(digit: string): ReactElement {
    return (
      <PressableCard key={digit} aria-label={digit} onPress={() => onDigit(digit)} style={keyStyle}>
        <AppText variant="title" isInFixedArea>
          {digit}
        </AppText>
      </PressableCard>
    );
  }

  return (
    <View style={styles.keypad}>
      {[...'123456789'].map(renderDigit)}
      <PressableCard aria-label={parentGate.deleteDigit} onPress={onDelete} style={keyStyle}>
        <Delete size={24} color={themeColors.text} />
      </PressableCard>
      {renderDigit('0')}
      <PressableCard
        aria-label={parentGate.submit}
        disabled={isEmpty}
        onPress={onSubmit}
        style={[keyStyle, submitAppearance.cardStyle]}
      >
        <AppText variant="label" color={submitAppearance.contentColor} isInFixedArea>
          {parentGate.submit}
        </AppText>
      </PressableCard>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 460, flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  key: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
