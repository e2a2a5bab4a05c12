import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { illustrations } from '../../../assets/illustrations';
import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../components/notices/useAnnouncement';
import { QUESTIONS_PER_ROUND } from '../../../domain/round';
import { useStrings } from '../../../services/ServicesContext';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';
import { ScoreFlower } from './ScoreFlower';

const SUMMARY_METRICS = {
  compact: { flowerSize: 136, mascotWidth: 152, flexDirection: 'row' },
  regular: { flowerSize: 184, mascotWidth: 216, flexDirection: 'column' },
  wide: { flowerSize: 300, mascotWidth: 400, flexDirection: 'column' },
} as const;
const MASCOT_ASPECT_RATIO = 3 / 2;

function getScoreBand(correctCount: number): 'perfect' | 'high' | 'medium' | 'low' {
  if (correctCount === QUESTIONS_PER_ROUND) return 'perfect';
  if (correctCount >= 6) return 'high';
  return correctCount >= 4 ? 'medium' : 'low';
}

type Props = { correctCount: number };

export function ScoreSummary({ correctCount }: Props): ReactElement {
  const { result } = useStrings();
  const { sizeClass } = useResponsiveMetrics();
  const { flowerSize, mascotWidth, flexDirection } = SUMMARY_METRICS[sizeClass];
  const message = result.messages[getScoreBand(correctCount)];
  useAnnouncement(`${result.formatScore(correctCount, QUESTIONS_PER_ROUND)} ${message}`);

  return (
    <View style={styles.summary}>
      <View style={[styles.pictures, { flexDirection }]}>
        <ScoreFlower correctCount={correctCount} size={flowerSize} />
        <Image
          aria-hidden
          source={illustrations.roundResult}
          style={{ width: mascotWidth, height: mascotWidth / MASCOT_ASPECT_RATIO }}
        />
      </View>
      <AppText role="heading" variant={sizeClass === 'compact' ? 'title' : 'display'} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  pictures: { alignItems: 'center', justifyContent: 'center' },
});
