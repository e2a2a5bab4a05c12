import type { ReactElement } from 'react';
import { themeColors } from '../../theme/colors';
import { AppText } from '../AppText';
import { ActionButton } from '../controls/ActionButton';
import { Dialog } from './Dialog';

type Props = {
  labels: { title: string; message: string; confirm: string; cancel: string };
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before an action that deletes something. */
export function ConfirmationDialog({ labels, onConfirm, onCancel }: Props): ReactElement {
  return (
    <Dialog onDismiss={onCancel}>
      <AppText role="heading" variant="title" isCentered>
        {labels.title}
      </AppText>
      <AppText variant="paragraph" color={themeColors.mutedText} isCentered>
        {labels.message}
      </AppText>
      <ActionButton label={labels.confirm} variant="destructive" onPress={onConfirm} />
      <ActionButton label={labels.cancel} onPress={onCancel} />
    </Dialog>
  );
}
