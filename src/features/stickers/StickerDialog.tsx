import BookOpen from 'lucide-react-native/icons/book-open';
import XMark from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { stickerImages } from '../../assets/stickers';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { Dialog } from '../../components/dialogs/Dialog';
import { ButtonRow } from '../../components/layout/ScreenFooter';
import { PinyinText } from '../../components/verse/PinyinText';
import { getSticker, getStickerLine } from '../../content/collection';
import type { StickerAward } from '../../domain/rewards';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';

const DIALOG_METRICS = {
  compact: { imageSize: 220, lineSize: 24 },
  regular: { imageSize: 280, lineSize: 30 },
  wide: { imageSize: 340, lineSize: 36 },
};

type Props = { award: StickerAward; onOpenPoem(poemId: string): void; onDismiss(): void };

export function StickerDialog({ award, onOpenPoem, onDismiss }: Props): ReactElement {
  const strings = useStrings();
  const { imageSize, lineSize } = DIALOG_METRICS[useResponsiveMetrics().sizeClass];
  const sticker = getSticker(award.stickerId);

  return (
    <Dialog onDismiss={onDismiss}>
      <View style={styles.sticker}>
        <Image
          aria-hidden
          source={stickerImages[sticker.id].color}
          style={{ width: imageSize, height: imageSize }}
        />
        <AppText role="heading" variant="display" isCentered>
          {strings.stickers.getName(sticker)}
        </AppText>
        <AppText variant="caption" color={themeColors.mutedText}>
          {strings.common.formatDate(new Date(award.earnedAt))}
        </AppText>
      </View>
      <PinyinText phrase={getStickerLine(sticker)} size={lineSize} isCentered />
      <ButtonRow>
        <IconButton label={strings.common.close} icon={XMark} onPress={onDismiss} />
        <ActionButton
          label={strings.stickers.openPoem}
          icon={BookOpen}
          variant="primary"
          isFlexible
          onPress={() => onOpenPoem(sticker.poemId)}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sticker: { alignItems: 'center', gap: 4 },
});
