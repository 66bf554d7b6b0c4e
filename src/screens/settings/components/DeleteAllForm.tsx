import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogActions } from '@/ui/DialogActions';
import { TextField } from '@/ui/TextField';

type DeleteAllFormProps = { onConfirm: () => void; onCancel: () => void };

export function DeleteAllForm({
  onConfirm,
  onCancel,
}: DeleteAllFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const confirmationWord = t('settings.deleteAll.confirmationWord');
  return (
    <>
      <TextField
        label={t('settings.deleteAll.fieldLabel', { confirmationWord })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        testID="settings-delete-input"
      />
      <DialogActions
        isDestructive
        confirmLabel={t('settings.deleteAll.confirm')}
        isConfirmDisabled={text.trim().toUpperCase() !== confirmationWord}
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </>
  );
}
