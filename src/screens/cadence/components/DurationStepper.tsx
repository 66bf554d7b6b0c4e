import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CADENCE_RANGES } from '@/domain/cadence/cadencePlan';
import { useLocale } from '@/hooks/useLocale';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { INTEGER_FORMAT, type NumberFormat } from '@/ui/numberFormats';
import { Stepper } from '@/ui/Stepper';

/** The length of a Timed Run or a Cadence Ramp, typed in minutes. */
export function DurationStepper(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { plan, updatePlan, isFieldInvalid } = useCurrentPlan();
  const minutesFormat: NumberFormat = {
    ...INTEGER_FORMAT,
    // A ramp's minimum duration can end on a half minute.
    formatValue: durationSec => formatNumber(durationSec / 60),
    parseText: text => {
      const minutes = INTEGER_FORMAT.parseText(text);
      return minutes === null ? null : minutes * 60;
    },
  };
  return (
    <Stepper
      label={t('cadence.durationMin')}
      value={plan.durationSec ?? 0}
      range={CADENCE_RANGES.durationSec}
      step={60}
      format={minutesFormat}
      isInvalid={isFieldInvalid('durationSec')}
      onChange={durationSec => updatePlan({ durationSec })}
      testID="cadence-duration"
    />
  );
}
