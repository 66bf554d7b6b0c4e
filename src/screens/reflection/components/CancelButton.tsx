import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useBackButton } from '@/ui/useBackButton';

type CancelButtonProps = { hasChanges: boolean; onCancel: () => void };

/** Cancel and Android's back button, which both ask before they discard changes. */
export function CancelButton({
  hasChanges,
  onCancel,
}: CancelButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  const requestCancel = (): void => {
    Keyboard.dismiss();
    if (hasChanges) setIsConfirming(true);
    else onCancel();
  };
  useBackButton(useIsFocused() && hasChanges, requestCancel);

  return (
    <>
      <Pressable
        onPress={requestCancel}
        className="min-h-11 min-w-11 justify-center"
        testID="reflection-cancel-button"
      >
        <Text variant="button" color="muted">
          {t('ui.cancel')}
        </Text>
      </Pressable>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('reflection.discardTitle')}
        message={t('reflection.discardMessage')}
        confirmLabel={t('reflection.discard')}
        cancelLabel={t('reflection.keepEditing')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onCancel();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
