import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CADENCE_RANGES } from '@/domain/cadence/cadencePlan';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Card } from '@/ui/Card';
import { FieldGrid } from '@/ui/FieldGrid';
import { Stepper } from '@/ui/Stepper';

import { DurationStepper } from './DurationStepper';
import { PlanError } from './PlanError';

export function RampPanel(): ReactElement {
  const { t } = useTranslation();
  const { plan, updatePlan, isFieldInvalid } = useCurrentPlan();
  return (
    <Card className="gap-2.5 py-4">
      <FieldGrid>
        <Stepper
          label={t('cadence.ramp.endSpm')}
          value={plan.rampEndSpm}
          range={CADENCE_RANGES.spm}
          isInvalid={isFieldInvalid('rampEndSpm')}
          onChange={rampEndSpm => updatePlan({ rampEndSpm })}
          testID="cadence-ramp-end"
        />
        <DurationStepper />
      </FieldGrid>
      <PlanError />
    </Card>
  );
}
