import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ProgressDialogProps {
  title: string;
  message: string;
  percent: number;
  onCancel(): void;
}

/** Blocks the app during long work, and keeps the display on. A stray tap beside it does not cancel. */
export function ProgressDialog({ title, message, percent, onCancel }: ProgressDialogProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Dialog title={title} message={message} onClose={onCancel} isDismissable={false}>
      <ProgressBar label={title} progress={percent / 100} />
      <Text aria-hidden size="caption" weight="semibold" color="textSecondary" align="right">
        {percent}%
      </Text>
    </Dialog>
  );
}
