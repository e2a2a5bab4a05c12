import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { stickerImages } from '../../../assets/stickers';
import { AppText } from '../../../components/AppText';
import { SpringScaleIn } from '../../../components/motion/SpringScaleIn';
import { getStickerLine } from '../../../content/collection';
import type { Sticker } from '../../../content/types';
import { useStrings } from '../../../services/ServicesContext';
import { themeColors } from '../../../theme/colors';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';

const IMAGE_SIZES = { compact: 96, regular: 124, wide: 200 };

type Props = { sticker: Sticker; isStacked?: boolean };

export function NewSticker({ sticker, isStacked = false }: Props): ReactElement {
  const { stickers } = useStrings();
  const imageSize = IMAGE_SIZES[useResponsiveMetrics().sizeClass];
  const name = stickers.getName(sticker);

  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <SpringScaleIn>
        <Image
          aria-hidden
          source={stickerImages[sticker.id].color}
          style={{ width: imageSize, height: imageSize }}
        />
      </SpringScaleIn>
      <View style={styles.texts}>
        <AppText variant="caption" color={themeColors.primary} isCentered={isStacked} isInFixedArea>
          {stickers.newSticker}
        </AppText>
        <AppText variant={isStacked ? 'body' : 'title'} isCentered={isStacked} isInFixedArea>
          {name}
        </AppText>
        <AppText
          variant="caption"
          color={themeColors.mutedText}
          accessibilityLanguage="zh-CN"
          isCentered={isStacked}
          isInFixedArea
        >
          {getStickerLine(sticker).text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flexShrink: 1, gap: 3 },
});
