import type { ReactElement } from 'react';
import { useProgressStore } from '../../state/stores';
import { MissingVoiceNotice } from './MissingVoiceNotice';
import { SaveErrorNotice } from './SaveErrorNotice';

type Props = { isVoiceMissing?: boolean };

/** The notices above the controls of a child's screen: unsaved progress and a missing voice. */
export function StatusNotices({ isVoiceMissing = false }: Props): ReactElement {
  const hasUnsavedChanges = useProgressStore((state) => state.hasUnsavedChanges);

  return (
    <>
      {hasUnsavedChanges && <SaveErrorNotice />}
      {isVoiceMissing && <MissingVoiceNotice />}
    </>
  );
}
