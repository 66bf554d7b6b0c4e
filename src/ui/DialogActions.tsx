import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';

export type DialogActionsProps = {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
};

export function DialogActions({
  confirmLabel,
  onConfirm,
  cancelLabel,
  onCancel,
  isDestructive = false,
  isConfirmDisabled = false,
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'inverse'}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
        testID="dialog-confirm-button"
      />
      <Button
        label={cancelLabel ?? t('ui.cancel')}
        variant="control"
        onPress={onCancel}
        testID="dialog-cancel-button"
      />
    </View>
  );
}
