import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHideWriteFailure } from '@/features/notices/useHideWriteFailure';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';

type DeleteButtonProps = Pick<
  IconButtonProps,
  'label' | 'variant' | 'testID'
> & {
  /** The confirmation's question, and what follows from it. */
  title: string;
  message: string;
  onDelete: () => void;
};

export function DeleteButton({
  title,
  message,
  onDelete,
  ...buttonProps
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const hideWriteFailure = useHideWriteFailure();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('session.detail.deleteConfirm')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          hideWriteFailure();
          onDelete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
