import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useStrings } from '../../services/ServicesContext';
import { Notice } from './Notice';

export function SaveErrorNotice(): ReactElement {
  const strings = useStrings();
  return <Notice message={strings.common.saveError} icon={CircleAlert} tone="error" />;
}
