import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useStrings } from '../../services/ServicesContext';
import { Notice } from './Notice';

export function MissingVoiceNotice(): ReactElement {
  const strings = useStrings();
  return <Notice message={strings.speech.missingVoice} icon={Info} tone="neutral" />;
}
