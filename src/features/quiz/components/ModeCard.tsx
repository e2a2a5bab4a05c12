import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { modeIllustrations } from '../../../assets/illustrations';
import { AppText } from '../../../components/AppText';
import { PressableCard } from '../../../components/controls/PressableCard';
import type { QuizMode } from '../../../domain/round';
import { useStrings } from '../../../services/ServicesContext';
import { themeColors } from '../../../theme/colors';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';

const CARD_METRICS = {
  compact: { imageSize: 78, padding: 6 },
  regular: { imageSize: 104, padding: 11 },
  wide: { imageSize: 156, padding: 20 },
};

type Props = { mode: QuizMode; onPress(): void };

export function ModeCard({ mode, onPress }: Props): ReactElement {
  const strings = useStrings();
  const { sizeClass } = useResponsiveMetrics();
  const { imageSize, padding } = CARD_METRICS[sizeClass];

  return (
    <PressableCard
      aria-label={strings.modes[mode]}
      onPress={onPress}
      style={[styles.card, { padding }]}
    >
      <Image
        aria-hidden
        source={modeIllustrations[mode]}
        style={{ width: imageSize, height: imageSize, marginRight: padding }}
      />
      <View style={styles.texts}>
        <AppText variant={sizeClass === 'compact' ? 'label' : 'title'}>
          {strings.modes[mode]}
        </AppText>
        <AppText color={themeColors.mutedText} isInFixedArea>
          {strings.playMenu.examples[mode]}
        </AppText>
      </View>
      <ChevronRight size={22} color={themeColors.mutedText} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 6 },
});
