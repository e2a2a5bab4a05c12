import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { ConfirmationDialog } from '../../../components/dialogs/ConfirmationDialog';
import { Notice } from '../../../components/notices/Notice';
import { SaveErrorNotice } from '../../../components/notices/SaveErrorNotice';
import { useStrings } from '../../../services/ServicesContext';
import { useProgressStore } from '../../../state/stores';

export function ResetButton(): ReactElement {
  const { reset } = useStrings();
  const resetProgress = useProgressStore((state) => state.resetProgress);
  const [status, setStatus] = useState<'idle' | 'confirming' | 'succeeded' | 'failed'>('idle');

  async function confirmReset(): Promise<void> {
    try {
      await resetProgress();
      setStatus('succeeded');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'succeeded' && <Notice message={reset.done} icon={Check} tone="success" />}
      {status === 'failed' && <SaveErrorNotice />}
      <ActionButton
        label={reset.action}
        variant="destructive"
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <ConfirmationDialog
          labels={reset.dialog}
          onConfirm={confirmReset}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
