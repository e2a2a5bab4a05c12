import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TapTarget } from '../../../components/controls/TapTarget';
import { getUniqueTitle, hasDuplicateTitle } from '../../../content/collection';
import { getBylinePhrase } from '../../../content/phrase';
import type { Poem } from '../../../content/types';
import { isKnownByHeart } from '../../../domain/recitation';
import { useStrings } from '../../../services/ServicesContext';
import { useProgressStore } from '../../../state/stores';
import { themeColors } from '../../../theme/colors';
import { useShoreLayout } from '../useShoreLayout';
import { getMotif } from './motifs/getMotif';
import { PaperSlip, SHADOW_OFFSET } from './PaperSlip';
import { TileBadges } from './TileBadges';
import { getTileMetrics } from './tileMetrics';
import { TileMotif } from './TileMotif';
import { TileTitle } from './TileTitle';

type Props = { poem: Poem; index: number; onPress(poemId: string): void };

/** Each tile subscribes to its own progress, so reading a poem re-renders only that tile. */
export const VerseTile = memo(function VerseTile({ poem, index, onPress }: Props): ReactElement {
  const { poemStatuses } = useStrings();
  const { tileWidth, minTileHeight } = useShoreLayout();
  const { tilePadding, titleSize, textVariant, badgeSize, motifWidth } = getTileMetrics(tileWidth);
  const isRead = useProgressStore((state) => state.readPoemIds.has(poem.id));
  const isKnown = useProgressStore((state) => isKnownByHeart(state.recitations.get(poem.id)));
  const motif = getMotif(poem.backdropId);
  const byline = getBylinePhrase(poem).text;
  const labelParts = [
    getUniqueTitle(poem),
    byline,
    isRead && poemStatuses.read,
    isKnown && poemStatuses.known,
  ];

  return (
    <TapTarget
      testID="verse-tile"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityLanguage="zh-CN"
      onPress={() => onPress(poem.id)}
      style={({ pressed }) => [
        { width: tileWidth, minHeight: minTileHeight, padding: tilePadding },
        pressed && styles.pressed,
      ]}
    >
      {({ pressed }) => (
        <>
          <PaperSlip index={index} washColor={motif.washColor} isPressed={pressed} />
          <TileTitle poem={poem} availableWidth={tileWidth - 2 * tilePadding} maxSize={titleSize} />
          {hasDuplicateTitle(poem) && (
            <AppText variant={textVariant} isInFixedArea style={styles.detail}>
              {poem.lines[0]}
            </AppText>
          )}
          <View style={styles.footer}>
            <View>
              <AppText
                variant={textVariant}
                isInFixedArea
                color={themeColors.pinyin}
                style={styles.detail}
              >
                {byline}
              </AppText>
              <TileBadges isRead={isRead} isKnown={isKnown} size={badgeSize} />
            </View>
            <TileMotif motif={motif} width={motifWidth} />
          </View>
        </>
      )}
    </TapTarget>
  );
});

const styles = StyleSheet.create({
  pressed: { transform: [{ translateX: SHADOW_OFFSET.x }, { translateY: SHADOW_OFFSET.y }] },
  detail: { marginTop: 3, marginLeft: 3 },
  // The motif wraps below the byline when a large system font leaves no room beside it.
  footer: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
});
