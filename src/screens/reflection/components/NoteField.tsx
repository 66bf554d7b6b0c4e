import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/domain/history/reflection';
import { useLocale } from '@/hooks/useLocale';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Text } from '@/ui/Text';
import { TextInput } from '@/ui/TextInput';

type NoteFieldProps = {
  value: string;
  onChange: (note: string) => void;
  onFocus: () => void;
  hasError: boolean;
};

/** The input has no `maxLength`, which would cut pasted text without saying so. */
export function NoteField({
  value,
  onChange,
  onFocus,
  hasError,
}: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const excessLength = value.length - MAX_NOTE_LENGTH;
  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted" className="px-1.5">
        {t('reflection.note')}
      </Text>
      <Card className="gap-1 pb-3">
        <TextInput
          label={t('reflection.note')}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          placeholder={t('reflection.notePlaceholder')}
          multiline
          textAlignVertical="top"
          className="mt-3.5 max-h-44 min-h-26 p-0"
          testID="reflection-note-input"
        />
        <Text
          variant="caption"
          color={hasError ? 'danger' : 'muted'}
          isTabular
          className="text-right"
          testID="reflection-note-counter"
        >
          {`${formatNumber(value.length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        </Text>
      </Card>
      {hasError && (
        <FieldError
          message={t('reflection.noteError', {
            count: excessLength,
            value: formatNumber(excessLength),
          })}
          testID="reflection-note-error"
        />
      )}
    </View>
  );
}
