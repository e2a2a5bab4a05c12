import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { meanings } from '../../content/meanings';
import { getBylinePhrase, getTitlePhrase } from '../../content/phrase';
import type { Poem } from '../../content/types';
import { isKnownByHeart } from '../../domain/recitation';
import { useServices } from '../../services/ServicesContext';
import { useProgressStore } from '../../state/stores';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { AppText } from '../AppText';
import { Seal } from '../Seal';
import { fitCharacterSize } from './cellMetrics';
import { PinyinText } from './PinyinText';

const HEADING_METRICS = {
  compact: { maxTitleSize: 25, bylineSize: 15, gap: 1 },
  regular: { maxTitleSize: 30, bylineSize: 18, gap: 5 },
  wide: { maxTitleSize: 42, bylineSize: 24, gap: 5 },
};

type Props = {
  poem: Poem;
  /** Puts the byline on the title's row where it fits. A short screen always does. */
  isInline?: boolean;
};

export const PoemHeading = memo(function PoemHeading({
  poem,
  isInline = false,
}: Props): ReactElement {
  const { locale } = useServices();
  const { sizeClass, contentWidth } = useResponsiveMetrics();
  const hasSeal = useProgressStore((state) => isKnownByHeart(state.recitations.get(poem.id)));
  const { maxTitleSize, bylineSize, gap } = HEADING_METRICS[sizeClass];
  // One spare cell absorbs syllables that are wider than their characters.
  const titleSize = fitCharacterSize(poem.title.length + 1, contentWidth, maxTitleSize);

  return (
    <View style={[styles.heading, { gap, paddingVertical: gap }]}>
      <View
        style={[
          isInline || sizeClass === 'compact' ? styles.inline : styles.stacked,
          { rowGap: gap },
        ]}
      >
        <PinyinText
          testID="poem-title"
          phrase={getTitlePhrase(poem)}
          size={titleSize}
          color={themeColors.text}
          isCentered
        />
        <View style={styles.byline}>
          <PinyinText phrase={getBylinePhrase(poem)} size={bylineSize} color={themeColors.text} />
          {hasSeal && <Seal size={bylineSize * 1.9} />}
        </View>
      </View>
      {locale === 'en' && (
        <AppText variant="caption" isCentered isInFixedArea>
          {meanings.poems[poem.id].englishTitle}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', paddingHorizontal: 8 },
  stacked: { alignItems: 'center' },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    columnGap: 14,
  },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
