import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useStrings } from '../../services/ServicesContext';
import { useProgressStore } from '../../state/stores';
import { Notice } from './Notice';
import { SaveErrorNotice } from './SaveErrorNotice';

type Props = { isVoiceMissing?: boolean };

/** The notices above the controls of a child's screen: unsaved progress and a missing voice. */
export function StatusNotices({ isVoiceMissing = false }: Props): ReactElement {
  const strings = useStrings();
  const hasUnsavedChanges = useProgressStore((state) => state.hasUnsavedChanges);

  return (
    <>
      {hasUnsavedChanges && <SaveErrorNotice />}
      {isVoiceMissing && (
        <Notice message={strings.speech.missingVoice} icon={Info} tone="neutral" />
      )}
    </>
  );
}
