import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import { calculateRampDurationSec } from '@/domain/metronome/tempoRamp';
import { validateMetronomeConfig } from '@/domain/metronome/validateMetronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { useIsRampActive } from '@/screens/metronome/useMetronomePlayback';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { FieldGrid } from '@/ui/FieldGrid';
import { Stepper } from '@/ui/Stepper';

import { RampControls } from './RampControls';
import { RampSummary } from './RampSummary';

export function RampPanel(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const config = useMetronomeConfig(current => current);
  const isRampActive = useIsRampActive();
  const [error] = validateMetronomeConfig(config);

  return (
    <Card className="gap-2 py-3">
      {isRampActive ? (
        <RampControls />
      ) : (
        <RampSummary
          durationSec={error ? null : calculateRampDurationSec(config)}
        />
      )}
      <FieldGrid>
        <Stepper
          label={t('metronome.ramp.startBpm')}
          value={config.rampStartBpm}
          range={METRONOME_RANGES.bpm}
          onChange={rampStartBpm => updateCurrent({ rampStartBpm })}
          disabled={isRampActive}
          testID="metronome-ramp-start"
        />
        <Stepper
          label={t('metronome.ramp.endBpm')}
          value={config.rampEndBpm}
          range={METRONOME_RANGES.bpm}
          onChange={rampEndBpm => updateCurrent({ rampEndBpm })}
          isInvalid={error !== undefined}
          testID="metronome-ramp-end"
        />
      </FieldGrid>
      {error && (
        <FieldError
          message={t(`metronome.ramp.errors.${error.code}`, {
            rampStartBpm: error.rampStartBpm,
          })}
          testID="metronome-ramp-end-error"
        />
      )}
      <FieldGrid>
        <Stepper
          label={t('metronome.ramp.stepSize')}
          value={config.rampStepBpm}
          range={METRONOME_RANGES.rampStepBpm}
          onChange={rampStepBpm => updateCurrent({ rampStepBpm })}
          testID="metronome-ramp-step"
        />
        <Stepper
          label={t('metronome.ramp.measuresPerStep')}
          value={config.rampEveryMeasures}
          range={METRONOME_RANGES.rampEveryMeasures}
          onChange={rampEveryMeasures => updateCurrent({ rampEveryMeasures })}
          testID="metronome-ramp-measures"
        />
      </FieldGrid>
    </Card>
  );
}
