import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { MOODS } from '@/features/sessions/moods';
import { useServices } from '@/services/ServicesContext';
import { FieldError } from '@/ui/FieldError';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type MoodPickerProps = {
  value: number | null;
  onChange: (mood: number) => void;
  hasError: boolean;
};

export function MoodPicker({
  value,
  onChange,
  hasError,
}: MoodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const question = t('reflection.moodQuestion');
  return (
    <View className="gap-2.5 pt-1">
      <Text role="heading" variant="heading">
        {question}
      </Text>
      <View
        role="radiogroup"
        aria-label={question}
        className="flex-row justify-between gap-2"
      >
        {MOODS.map(mood => {
          const isSelected = mood.value === value;
          return (
            <Pressable
              key={mood.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                haptics.playSelection();
                onChange(mood.value);
              }}
              testID={`reflection-mood-${mood.value}`}
              className="max-w-20 flex-1 items-center gap-1.5"
            >
              <View
                className={twJoin(
                  'aspect-square w-full items-center justify-center rounded-full',
                  isSelected ? 'bg-accent' : 'bg-surface',
                )}
              >
                <Icon
                  icon={mood.icon}
                  color={isSelected ? 'accent-foreground' : 'muted'}
                  size={32}
                />
              </View>
              <Text variant="dense" color={isSelected ? 'foreground' : 'muted'}>
                {t(mood.labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {hasError && (
        <FieldError
          message={t('reflection.moodError')}
          testID="reflection-mood-error"
        />
      )}
    </View>
  );
}
