import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { NextStickerProgress } from '../../components/NextStickerProgress';
import { collection } from '../../content/collection';
import type { StickerAward } from '../../domain/rewards';
import type { ScreenProps } from '../../navigation/types';
import { useStrings } from '../../services/ServicesContext';
import { useProgressStore } from '../../state/stores';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { StickerDialog } from './StickerDialog';
import { EarnedStickerSlot, LockedStickerSlot } from './StickerSlots';

const GAPS = { compact: 6, regular: 10, wide: 16 };

export function StickersScreen({ navigation }: ScreenProps<'Stickers'>): ReactElement {
  const strings = useStrings();
  const { contentWidth, sizeClass, isFontLarge } = useResponsiveMetrics();
  const rewards = useProgressStore((state) => state.rewards);
  const [enlargedAward, setEnlargedAward] = useState<StickerAward | null>(null);
  const gap = GAPS[sizeClass];
  const columnCount = isFontLarge ? 2 : 3;
  const slotWidth = Math.floor((contentWidth - (columnCount - 1) * gap) / columnCount);

  function openPoem(poemId: string): void {
    setEnlargedAward(null);
    navigation.navigate('Reader', { poemId });
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={strings.stickers.title}>
        <AppText
          variant="label"
          isInFixedArea
        >{`${rewards.stickerAwards.length}/${collection.stickers.length}`}</AppText>
      </ScreenHeader>
      <ScreenScrollView>
        <NextStickerProgress rewards={rewards} />
        <View style={[styles.grid, { rowGap: gap }]}>
          {collection.stickers.map((sticker) => {
            const award = rewards.stickerAwards.find(({ stickerId }) => stickerId === sticker.id);
            return award ? (
              <EarnedStickerSlot
                key={sticker.id}
                sticker={sticker}
                width={slotWidth}
                earnedAt={award.earnedAt}
                onPress={() => setEnlargedAward(award)}
              />
            ) : (
              <LockedStickerSlot key={sticker.id} sticker={sticker} width={slotWidth} />
            );
          })}
        </View>
      </ScreenScrollView>
      {enlargedAward && (
        <StickerDialog
          award={enlargedAward}
          onOpenPoem={openPoem}
          onDismiss={() => setEnlargedAward(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
