import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { OPTION_ICONS } from '@/screens/metronome/optionIcons';
import { Card } from '@/ui/Card';
import { FieldGrid } from '@/ui/FieldGrid';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';

/** 0 turns the trainer off, which is left to the switch. */
const MUTED_RANGE = { ...METRONOME_RANGES.mutedMeasureCount, min: 1 };

export function GapTrainerOption(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const audibleCount = useMetronomeConfig(config => config.audibleMeasureCount);
  const mutedCount = useMetronomeConfig(config => config.mutedMeasureCount);
  const isEnabled = mutedCount > 0;
  return (
    <Card className={isEnabled ? 'pt-1 pb-3.5' : 'py-1'}>
      <SwitchRow
        icon={OPTION_ICONS.gapTrainer}
        label={t('metronome.options.gapTrainer.title')}
        description={t('metronome.options.gapTrainer.description')}
        isChecked={isEnabled}
        onChange={isChecked =>
          updateCurrent({ mutedMeasureCount: isChecked ? MUTED_RANGE.min : 0 })
        }
        testID="metronome-gap-trainer-switch"
      />
      {isEnabled && (
        <FieldGrid>
          <Stepper
            label={t('metronome.options.gapTrainer.audibleMeasures')}
            value={audibleCount}
            range={METRONOME_RANGES.audibleMeasureCount}
            onChange={audibleMeasureCount =>
              updateCurrent({ audibleMeasureCount })
            }
            testID="metronome-audible-measures"
          />
          <Stepper
            label={t('metronome.options.gapTrainer.mutedMeasures')}
            value={mutedCount}
            range={MUTED_RANGE}
            onChange={mutedMeasureCount => updateCurrent({ mutedMeasureCount })}
            testID="metronome-muted-measures"
          />
        </FieldGrid>
      )}
    </Card>
  );
}
