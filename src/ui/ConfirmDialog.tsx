import type { ReactElement } from 'react';

import { Dialog, type DialogProps } from './Dialog';
import { DialogActions, type DialogActionsProps } from './DialogActions';

type ConfirmDialogProps = Pick<DialogProps, 'isOpen' | 'title' | 'message'> &
  DialogActionsProps;

export function ConfirmDialog({
  isOpen,
  title,
  message,
  ...actionProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      isOpen={isOpen}
      onClose={actionProps.onCancel}
      title={title}
      message={message}
    >
      <DialogActions {...actionProps} />
    </Dialog>
  );
}
