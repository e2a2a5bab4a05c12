import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/controls/ActionButton';
import { ListenButton } from '../../components/controls/ListenButton';
import { BackdropContainer } from '../../components/layout/BackdropContainer';
import { ButtonRow, ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useFollowScroll } from '../../components/layout/useFollowScroll';
import { StatusNotices } from '../../components/notices/StatusNotices';
import { OutlinedCard } from '../../components/OutlinedCard';
import { PoemHeading } from '../../components/verse/PoemHeading';
import { getPoem } from '../../content/collection';
import { meanings } from '../../content/meanings';
import type { ScreenProps } from '../../navigation/types';
import { useServices, useStrings } from '../../services/ServicesContext';
import { useSpeechPlayer } from '../../state/useSpeechPlayer';
import { themeColors } from '../../theme/colors';
import { borderRadii } from '../../theme/tokens';
import { createMeaningUtterance } from './createMeaningUtterance';
import { ExplainedLine } from './ExplainedLine';
import { PoemNotes } from './PoemNotes';

export function MeaningScreen({ navigation, route }: ScreenProps<'Meaning'>): ReactElement {
  const { poemId } = route.params;
  const poem = getPoem(poemId);
  const { locale } = useServices();
  const strings = useStrings();
  const player = useSpeechPlayer();
  const { scrollViewRef, recordViewportLayout, recordRowLayout } = useFollowScroll(
    player.highlightIndex,
  );

  return (
    <BackdropContainer backdropId={poem.backdropId}>
      <ScreenHeader title={strings.reader.meaning} />
      <ScreenScrollView ref={scrollViewRef} onLayout={recordViewportLayout} isAboveFooter>
        <OutlinedCard style={styles.poemCard}>
          <PoemHeading poem={poem} />
          <View style={styles.scene}>
            <AppText variant="paragraph">{meanings.poems[poemId].scene[locale]}</AppText>
          </View>
          {poem.lines.map((_, lineIndex) => (
            <View key={lineIndex} onLayout={(event) => recordRowLayout(lineIndex, event)}>
              <ExplainedLine
                poem={poem}
                lineIndex={lineIndex}
                isHighlighted={lineIndex === player.highlightIndex}
              />
            </View>
          ))}
        </OutlinedCard>
        <PoemNotes poem={poem} />
      </ScreenScrollView>
      <ScreenFooter>
        <StatusNotices isVoiceMissing={player.isVoiceMissing} />
        <ButtonRow>
          <ListenButton
            player={player}
            onListen={() => player.startSpeech(createMeaningUtterance(poem, locale))}
          />
          <ActionButton
            label={strings.reader.recite}
            icon={EyeOff}
            variant="primary"
            isFlexible
            onPress={() => navigation.replace('Recite', { poemId })}
          />
        </ButtonRow>
      </ScreenFooter>
    </BackdropContainer>
  );
}

const styles = StyleSheet.create({
  poemCard: { paddingVertical: 12 },
  scene: {
    margin: 12,
    marginTop: 6,
    padding: 12,
    borderRadius: borderRadii.card,
    backgroundColor: themeColors.page,
  },
});
