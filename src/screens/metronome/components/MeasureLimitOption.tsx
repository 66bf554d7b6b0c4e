import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import {
  suggestMeasureLimit,
  supportsMeasureLimit,
} from '@/domain/metronome/practiceOptions';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { useMetronomePlayback } from '@/screens/metronome/useMetronomePlayback';
import { OPTION_ICONS } from '@/screens/metronome/optionIcons';
import { Card } from '@/ui/Card';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';

export function MeasureLimitOption(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const measureCount = useMetronomeConfig(config => config.measureLimit);
  const measureNumber = useMetronomePlayback(
    ({ position }) => position.measureNumber,
  );
  const isSupported = useMetronomeConfig(supportsMeasureLimit);
  return (
    <Card className="py-1">
      <SwitchRow
        icon={OPTION_ICONS.measureLimit}
        label={t('metronome.options.measureLimit.title')}
        description={t(
          `metronome.options.measureLimit.${isSupported ? 'description' : 'unsupported'}`,
        )}
        isChecked={measureCount !== null}
        onChange={isChecked =>
          updateCurrent({
            measureLimit: isChecked ? suggestMeasureLimit(measureNumber) : null,
          })
        }
        testID="metronome-measure-limit-switch"
      />
      {measureCount !== null && (
        <Stepper
          label={t('metronome.options.measureLimit.measures')}
          value={measureCount}
          range={METRONOME_RANGES.measureLimit}
          onChange={measureLimit => updateCurrent({ measureLimit })}
          className="pb-2.5"
          testID="metronome-measure-limit"
        />
      )}
    </Card>
  );
}
