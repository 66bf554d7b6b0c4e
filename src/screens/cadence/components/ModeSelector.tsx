import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CADENCE_MODES } from '@/domain/cadence/cadencePlan';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { SegmentedControl } from '@/ui/SegmentedControl';

export function ModeSelector(): ReactElement {
  const { t } = useTranslation();
  const { plan, updatePlan } = useCurrentPlan();
  return (
    <SegmentedControl
      isDense
      label={t('cadence.mode')}
      options={CADENCE_MODES.map(mode => ({
        value: mode,
        label: t(`common.modes.cadence.${mode}`),
        displayLabel: t(`cadence.modeSegments.${mode}`),
      }))}
      value={plan.mode}
      onChange={mode => updatePlan({ mode })}
      testID="cadence-mode"
    />
  );
}
