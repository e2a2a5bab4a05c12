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

const SIZES = {
  compact: { title: 24, byline: 15 },
  regular: { title: 30, byline: 17 },
  wide: { title: 40, byline: 22 },
};

type Props = { poem: Poem };

export const PoemHeading = memo(function PoemHeading({ poem }: Props): ReactElement {
  const { locale } = useServices();
  const { sizeClass, contentWidth } = useResponsiveMetrics();
  const hasSeal = useProgressStore((state) => isKnownByHeart(state.recitations.get(poem.id)));
  const sizes = SIZES[sizeClass];
  const titleSize = fitCharacterSize(poem.title.length, contentWidth * 0.9, sizes.title);

  return (
    <View style={styles.heading}>
      <PinyinText testID="poem-title" phrase={getTitlePhrase(poem)} size={titleSize} isCentered />
      {locale === 'en' && (
        <AppText variant="caption" color={themeColors.pinyin} isCentered>
          {meanings.poems[poem.id].englishTitle}
        </AppText>
      )}
      <View style={styles.byline}>
        <PinyinText phrase={getBylinePhrase(poem)} size={sizes.byline} />
        {hasSeal && <Seal size={sizes.byline * 1.9} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { gap: 2, paddingBottom: 4 },
  byline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
});
