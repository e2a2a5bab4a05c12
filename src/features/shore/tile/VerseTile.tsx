import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableCard } from '../../../components/controls/PressableCard';
import { PoemStatusIcon } from '../../../components/PoemStatusIcon';
import { PinyinText } from '../../../components/verse/PinyinText';
import { getUniqueTitle, hasDuplicateTitle } from '../../../content/collection';
import { getBylinePhrase, getTitlePhrase } from '../../../content/phrase';
import type { Poem } from '../../../content/types';
import { isKnownByHeart } from '../../../domain/recitation';
import { useStrings } from '../../../services/ServicesContext';
import { useProgressStore } from '../../../state/stores';
import { themeColors } from '../../../theme/colors';
import { useShoreLayout } from '../useShoreLayout';

type Props = { poem: Poem; onPress(poemId: string): void };

/** Each tile subscribes to its own progress, so reading a poem re-renders only that tile. */
export const VerseTile = memo(function VerseTile({ poem, onPress }: Props): ReactElement {
  const { poemStatuses } = useStrings();
  const { tileWidth, minTileHeight } = useShoreLayout();
  const isRead = useProgressStore((state) => state.readPoemIds.has(poem.id));
  const isKnown = useProgressStore((state) => isKnownByHeart(state.recitations.get(poem.id)));
  const byline = getBylinePhrase(poem).text;
  const labelParts = [
    getUniqueTitle(poem),
    byline,
    isRead && poemStatuses.read,
    isKnown && poemStatuses.known,
  ];

  return (
    <PressableCard
      testID="verse-tile"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityLanguage="zh-CN"
      onPress={() => onPress(poem.id)}
      style={[styles.tile, { width: tileWidth, minHeight: minTileHeight }]}
    >
      <PinyinText phrase={getTitlePhrase(poem)} size={22} isLabelledByParent />
      {hasDuplicateTitle(poem) && <AppText variant="caption">{poem.lines[0]}</AppText>}
      <AppText variant="caption" color={themeColors.mutedText}>
        {byline}
      </AppText>
      <View aria-hidden style={styles.badges}>
        {isRead && (
          <View testID="read-star">
            <PoemStatusIcon status="read" size={24} />
          </View>
        )}
        {isKnown && <PoemStatusIcon status="known" size={24} />}
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  tile: { padding: 10 },
  badges: { flexDirection: 'row', gap: 4, marginTop: 'auto' },
});
