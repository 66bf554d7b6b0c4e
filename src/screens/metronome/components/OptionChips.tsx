import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { listActiveOptions } from '@/domain/metronome/practiceOptions';
import { useMetronomeConfig } from '@/screens/metronome/hooks/useMetronomeConfig';
import { OPTION_ICONS } from '@/screens/metronome/optionIcons';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type OptionChipsProps = { onPress: () => void };

/** One chip for each active option. */
export function OptionChips({
  onPress,
}: OptionChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const options = useMetronomeConfig(useShallow(listActiveOptions));
  const measureLimit = useMetronomeConfig(config => config.measureLimit);
  const audibleMeasureCount = useMetronomeConfig(
    config => config.audibleMeasureCount,
  );
  const mutedMeasureCount = useMetronomeConfig(
    config => config.mutedMeasureCount,
  );
  const swingPercent = useMetronomeConfig(config => config.swingPercent);
  if (options.length === 0) return null;

  const labels = {
    measureLimit: t('metronome.options.measureLimit.chip', { measureLimit }),
    gapTrainer: t('metronome.options.gapTrainer.chip', {
      audibleMeasureCount,
      mutedMeasureCount,
    }),
    swing: t('metronome.options.swing.chip', { swingPercent }),
  };

  // The chips are drawn smaller than their 44 pt targets, which extend into the gaps around the row.
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {options.map(option => (
        <Pressable
          key={option}
          aria-label={`${t(`metronome.options.${option}.title`)}, ${labels[option]}`}
          onPress={onPress}
          testID={`metronome-${option}-chip`}
          className="max-w-full py-1.5"
        >
          <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-accent-soft px-2.5">
            <Icon icon={OPTION_ICONS[option]} color="accent-text" size={14} />
            <Text variant="dense" color="accent-text" className="shrink">
              {labels[option]}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
