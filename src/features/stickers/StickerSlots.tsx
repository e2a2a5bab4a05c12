import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { stickerImages } from '../../assets/stickers';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/controls/PressableCard';
import { getStickerLine } from '../../content/collection';
import type { Sticker } from '../../content/types';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { cardStyles } from '../../theme/tokens';

const IMAGE_WIDTH_FRACTION = 0.86;

type SlotProps = { sticker: Sticker; width: number };
type EarnedSlotProps = SlotProps & { earnedAt: string; onPress(): void };

export function EarnedStickerSlot({
  sticker,
  width,
  earnedAt,
  onPress,
}: EarnedSlotProps): ReactElement {
  const strings = useStrings();
  const name = strings.stickers.getName(sticker);
  const date = strings.common.formatDate(new Date(earnedAt));

  return (
    <PressableCard
      aria-label={`${name}, ${date}`}
      onPress={onPress}
      style={[styles.slot, { width }]}
    >
      <SlotImage source={stickerImages[sticker.id].color} slotWidth={width} />
      <AppText variant="footnote" isCentered>
        {name}
      </AppText>
      <SlotCaption text={getStickerLine(sticker).text} />
      <SlotCaption text={date} />
    </PressableCard>
  );
}

export function LockedStickerSlot({ sticker, width }: SlotProps): ReactElement {
  const strings = useStrings();

  return (
    <View
      accessible
      role="img"
      aria-label={strings.stickers.formatLocked(sticker.order)}
      style={[styles.slot, cardStyles.placeholder, { width }]}
    >
      <SlotImage source={stickerImages[sticker.id].silhouette} slotWidth={width} />
      <SlotCaption text={getStickerLine(sticker).text} />
    </View>
  );
}

function SlotImage({ source, slotWidth }: { source: number; slotWidth: number }): ReactElement {
  const size = slotWidth * IMAGE_WIDTH_FRACTION;
  return <Image testID="sticker-image" source={source} style={{ width: size, height: size }} />;
}

function SlotCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="fine" isInFixedArea color={themeColors.mutedText} isCentered>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 4, paddingBottom: 8 },
});
