import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = TextInputProps & { error?: string };

/** A single-line input with a visible label and its error below it. */
export function TextField({
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const hasError = error !== undefined;
  return (
    <View className="gap-1.5">
      <Text variant="caption" color={hasError ? 'danger' : 'muted'}>
        {inputProps.label}
      </Text>
      <TextInput
        variant="row"
        weight="semibold"
        returnKeyType="done"
        className={twJoin(
          'min-h-13 rounded-[18px] border-[1.5px] bg-control px-4 py-2',
          hasError ? 'border-danger' : 'border-track focus:border-foreground',
        )}
        {...inputProps}
      />
      {hasError && <FieldError message={error} />}
    </View>
  );
}
