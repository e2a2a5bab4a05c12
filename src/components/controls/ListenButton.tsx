import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useStrings } from '../../services/ServicesContext';
import type { SpeechPlayer } from '../../state/useSpeechPlayer';
import { ActionButton } from './ActionButton';
import type { ButtonVariant } from './buttonAppearances';
import { IconButton } from './IconButton';

type Props = {
  player: SpeechPlayer;
  variant?: ButtonVariant;
  isIconOnly?: boolean;
  onListen(): void;
};

/** Becomes a stop button while `player` speaks. Disabled without a voice. */
export function ListenButton({
  player,
  variant,
  isIconOnly = false,
  onListen,
}: Props): ReactElement {
  const strings = useStrings();
  const buttonProps = player.isSpeaking
    ? { label: strings.speech.stop, icon: Square, isIconFilled: true, onPress: player.stopSpeech }
    : {
        label: strings.speech.listen,
        icon: player.isVoiceMissing ? VolumeX : Volume2,
        isDisabled: !player.canSpeak,
        onPress: onListen,
      };

  if (isIconOnly) return <IconButton variant={variant} {...buttonProps} />;
  return <ActionButton variant={variant} isFlexible {...buttonProps} />;
}
