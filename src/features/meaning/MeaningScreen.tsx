import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ListenButton } from '../../components/controls/ListenButton';
import { BackdropContainer } from '../../components/layout/BackdropContainer';
import { ButtonRow, ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StatusNotices } from '../../components/notices/StatusNotices';
import { getPoem } from '../../content/collection';
import type { ScreenProps } from '../../navigation/types';
import { useServices, useStrings } from '../../services/ServicesContext';
import { useSpeechPlayer } from '../../state/useSpeechPlayer';
import { createMeaningUtterance } from './createMeaningUtterance';
import { MeaningCard } from './MeaningCard';

export function MeaningScreen({ navigation, route }: ScreenProps<'Meaning'>): ReactElement {
  const { poemId } = route.params;
  const poem = getPoem(poemId);
  const { locale } = useServices();
  const strings = useStrings();
  const player = useSpeechPlayer();

  return (
    <BackdropContainer backdropId={poem.backdropId}>
      <ScreenHeader />
      <MeaningCard poem={poem} spokenLineIndex={player.highlightIndex} />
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
