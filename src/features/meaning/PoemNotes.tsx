import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PinyinText } from '../../components/verse/PinyinText';
import { meanings } from '../../content/meanings';
import { getPoetPhrase } from '../../content/phrase';
import type { Poem } from '../../content/types';
import { useServices, useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { borderRadii } from '../../theme/tokens';

const WORD_SIZE = 24;

type Props = { poem: Poem };

/** The sections below the poem: its scene, its word notes and its poet. */
export const PoemNotes = memo(function PoemNotes({ poem }: Props): ReactElement {
  const { locale } = useServices();
  const strings = useStrings();
  const poet = meanings.poets[poem.poet];

  return (
    <>
      <View style={styles.scene}>
        <AppText variant="paragraph">{meanings.poems[poem.id].scene[locale]}</AppText>
      </View>
      <View style={styles.section}>
        <AppText role="heading" variant="label">
          {strings.reader.words}
        </AppText>
        {meanings.poems[poem.id].notes.map(({ word, pinyin, meaning }) => (
          <View key={word} style={styles.row}>
            <View style={styles.word}>
              <PinyinText
                phrase={{ text: word, pinyin }}
                size={WORD_SIZE}
                color={themeColors.primary}
              />
            </View>
            <AppText style={styles.explanation}>{meaning[locale]}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.section}>
        <AppText role="heading" variant="label">
          {strings.reader.poet}
        </AppText>
        <View style={styles.row}>
          <PinyinText phrase={getPoetPhrase(poem)} size={WORD_SIZE} color={themeColors.primary} />
          {locale === 'en' && <AppText style={styles.explanation}>{poet.englishName}</AppText>}
        </View>
        <AppText variant="paragraph">{poet.introduction[locale]}</AppText>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  scene: {
    margin: 12,
    marginBottom: 0,
    padding: 12,
    borderRadius: borderRadii.card,
    backgroundColor: themeColors.page,
  },
  section: { padding: 14, gap: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: themeColors.divider,
  },
  word: { minWidth: 72 },
  explanation: { flex: 1 },
});
