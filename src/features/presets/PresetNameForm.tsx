import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PRESET_NAME_LENGTH, validatePresetName } from '@/domain/preset';
import { DialogActions } from '@/ui/DialogActions';
import { TextField } from '@/ui/TextField';

type PresetNameFormProps = {
  initialName: string;
  placeholder?: string;
  onSubmit: (name: string) => void;
  onCancel: () => void;
};

export function PresetNameForm({
  initialName,
  placeholder,
  onSubmit,
  onCancel,
}: PresetNameFormProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = validatePresetName(name);

  const submitName = (): void => {
    setWasSubmitted(true);
    if (!error) onSubmit(name);
  };

  return (
    <>
      <TextField
        label={t('presets.name')}
        value={name}
        placeholder={placeholder}
        error={
          wasSubmitted && error
            ? t(`presets.nameErrors.${error}`, {
                maxLength: MAX_PRESET_NAME_LENGTH,
              })
            : undefined
        }
        onChangeText={setName}
        onSubmitEditing={submitName}
        submitBehavior="submit"
        autoFocus
        testID="presets-name-input"
      />
      <DialogActions
        confirmLabel={t('presets.save')}
        onConfirm={submitName}
        onCancel={onCancel}
      />
    </>
  );
}
