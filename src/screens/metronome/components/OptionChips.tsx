import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { listActiveOptions } from '@/domain/metronome/practiceOptions';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { OPTION_ICONS } from '@/screens/metronome/optionIcons';
import { OptionChipRow } from '@/ui/OptionChipRow';

type OptionChipsProps = { onPress: () => void };

/** One chip for each active option. */
export function OptionChips({ onPress }: OptionChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = useMetronomeConfig(useShallow(listActiveOptions));
  const measureLimit = useMetronomeConfig(config => config.measureLimit ?? 0);
  const audibleMeasureCount = useMetronomeConfig(
    config => config.audibleMeasureCount,
  );
  const mutedMeasureCount = useMetronomeConfig(
    config => config.mutedMeasureCount,
  );
  const swingPercent = useMetronomeConfig(config => config.swingPercent);

  const labels = {
    measureLimit: t('metronome.options.measureLimit.chip', { measureLimit }),
    gapTrainer: t('metronome.options.gapTrainer.chip', {
      audibleMeasureCount,
      mutedMeasureCount,
    }),
    swing: t('metronome.options.swing.chip', { swingPercent }),
  };

  return (
    <OptionChipRow
      chips={options.map(option => ({
        icon: OPTION_ICONS[option],
        label: labels[option],
        accessibleLabel: `${t(`metronome.options.${option}.title`)}, ${labels[option]}`,
        testID: `metronome-${option}-chip`,
      }))}
      onPress={onPress}
    />
  );
}
