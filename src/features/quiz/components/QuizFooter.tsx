import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { ListenButton } from '../../../components/controls/ListenButton';
import { ButtonRow, ScreenFooter } from '../../../components/layout/ScreenFooter';
import { MissingVoiceNotice } from '../../../components/notices/MissingVoiceNotice';
import { StatusNotices } from '../../../components/notices/StatusNotices';
import { useStrings } from '../../../services/ServicesContext';
import type { SpeechPlayer } from '../../../state/useSpeechPlayer';

type Props = { player: SpeechPlayer; isAnswered: boolean; onListen(): void; onNext(): void };

/** Next stays outside the scrolling area, so it never lies where an option will appear. */
export function QuizFooter({ player, isAnswered, onListen, onNext }: Props): ReactElement {
  const { quiz } = useStrings();

  return (
    <ScreenFooter>
      <StatusNotices />
      <ButtonRow>
        <ListenButton
          player={player}
          isIconOnly={isAnswered || player.isVoiceMissing}
          onListen={onListen}
        />
        {isAnswered && (
          <ActionButton
            label={quiz.next}
            icon={ArrowRight}
            variant="primary"
            isFlexible
            onPress={onNext}
          />
        )}
        {!isAnswered && player.isVoiceMissing && <MissingVoiceNotice />}
      </ButtonRow>
    </ScreenFooter>
  );
}
