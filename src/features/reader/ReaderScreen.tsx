import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, type ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { ListenButton } from '../../components/controls/ListenButton';
import { BackdropContainer } from '../../components/layout/BackdropContainer';
import { ButtonRow, ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StatusNotices } from '../../components/notices/StatusNotices';
import { getPoem } from '../../content/collection';
import type { ScreenProps } from '../../navigation/types';
import { useStrings } from '../../services/ServicesContext';
import { createPoemUtterance } from '../../services/speech/utterance';
import { useProgressStore } from '../../state/stores';
import { useSpeechPlayer } from '../../state/useSpeechPlayer';
import { FadingPoem } from './FadingPoem';
import { getAdjacentPoemIds } from './getAdjacentPoemIds';

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactElement {
  const { poemId } = route.params;
  const poem = getPoem(poemId);
  const strings = useStrings();
  const player = useSpeechPlayer();
  const level = useProgressStore((state) => state.level);
  const markPoemRead = useProgressStore((state) => state.markPoemRead);
  const { previousPoemId, nextPoemId } = getAdjacentPoemIds(poemId, level);

  useEffect(() => {
    void markPoemRead(poemId);
  }, [markPoemRead, poemId]);

  function showPoem(adjacentPoemId: string | undefined): void {
    player.stopSpeech();
    navigation.setParams({ poemId: adjacentPoemId });
  }

  return (
    <BackdropContainer backdropId={poem.backdropId}>
      <ScreenHeader>
        <ActionButton
          label={strings.reader.meaning}
          icon={Lightbulb}
          isCompact
          onPress={() => navigation.navigate('Meaning', { poemId })}
        />
        <ActionButton
          label={strings.reader.recite}
          icon={EyeOff}
          isCompact
          onPress={() => navigation.navigate('Recite', { poemId })}
        />
      </ScreenHeader>
      <FadingPoem key={poemId} poem={poem} player={player} />
      <ScreenFooter>
        <StatusNotices isVoiceMissing={player.isVoiceMissing} />
        <ButtonRow>
          <IconButton
            label={strings.reader.previousPoem}
            icon={ArrowLeft}
            isDisabled={!previousPoemId}
            onPress={() => showPoem(previousPoemId)}
          />
          <ListenButton
            player={player}
            variant="primary"
            onListen={() => player.startSpeech(createPoemUtterance(poem))}
          />
          <IconButton
            label={strings.reader.nextPoem}
            icon={ArrowRight}
            isDisabled={!nextPoemId}
            onPress={() => showPoem(nextPoemId)}
          />
        </ButtonRow>
      </ScreenFooter>
    </BackdropContainer>
  );
}
