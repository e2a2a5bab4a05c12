import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { stickerImages } from '../assets/stickers';
import { collection } from '../content/collection';
import { CORRECT_ANSWERS_PER_STICKER, type Rewards } from '../domain/rewards';
import { useStrings } from '../services/ServicesContext';
import { themeColors } from '../theme/colors';
import { borderRadii } from '../theme/tokens';
import { AppText } from './AppText';
import { ProgressSegments } from './ProgressSegments';

type Props = { rewards: Rewards };

export function NextStickerProgress({ rewards }: Props): ReactElement {
  const strings = useStrings();
  const nextSticker = collection.stickers.at(rewards.stickerAwards.length);
  const filledCount = rewards.correctTotal % CORRECT_ANSWERS_PER_STICKER;

  if (!nextSticker) {
    return (
      <View style={styles.panel}>
        <Sparkles size={24} color={themeColors.outline} fill={themeColors.highlight} />
        <AppText variant="label" style={styles.completeMessage}>
          {strings.stickers.complete}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.progress}>
        <AppText variant="caption">
          {strings.stickers.formatRemaining(CORRECT_ANSWERS_PER_STICKER - filledCount)}
        </AppText>
        <ProgressSegments
          segmentCount={CORRECT_ANSWERS_PER_STICKER}
          filledCount={filledCount}
          fillColor={themeColors.highlight}
        />
      </View>
      <Image
        accessible
        aria-label={strings.stickers.nextSticker}
        source={stickerImages[nextSticker.id].silhouette}
        style={styles.silhouette}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: borderRadii.card,
    backgroundColor: themeColors.card,
  },
  completeMessage: { flexShrink: 1 },
  progress: { flex: 1, gap: 6 },
  silhouette: { width: 52, height: 52 },
});
