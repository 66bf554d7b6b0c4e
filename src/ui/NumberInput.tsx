import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import {
  INTEGER_FORMAT,
  type NumberFormat,
  type NumberRange,
} from './numberFormats';
import { setPendingInput } from './pendingInput';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_TEXT_LENGTH = 6;

type NumberInputProps = Omit<TextInputProps, 'value' | 'onChange'> & {
  value: number;
  range: NumberRange;
  format?: NumberFormat;
  onChange: (value: number) => void;
};

/** A number typed in place. It is clamped and reported on submit, on blur, or at the next press or drag. */
export function NumberInput({
  value,
  range,
  format = INTEGER_FORMAT,
  onChange,
  onFocus,
  onBlur,
  className,
  ...inputProps
}: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [draft, setDraft] = useState<string | null>(null);

  const commitDraft = (): void => {
    if (draft === null) return;
    setPendingInput(null);
    setDraft(null);
    const typedValue = format.parseText(draft);
    if (typedValue !== null) onChange(clamp(typedValue, range.min, range.max));
  };

  useEffect(() => {
    if (draft === null && !isFocused) return;
    setPendingInput(() => {
      commitDraft();
      Keyboard.dismiss();
    });
    return () => setPendingInput(null);
  });

  return (
    <TextInput
      value={draft ?? format.formatValue(value)}
      onChangeText={text => setDraft(format.formatDraft(text))}
      onSubmitEditing={commitDraft}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        commitDraft();
        onBlur?.(event);
      }}
      inputMode="numeric"
      returnKeyType="done"
      // The default label of this button above the iOS number pad is always English.
      inputAccessoryViewButtonLabel={t('ui.done')}
      selectTextOnFocus
      maxLength={MAX_TEXT_LENGTH}
      className={twJoin('p-0 text-center tabular-nums', className)}
      {...inputProps}
    />
  );
}
