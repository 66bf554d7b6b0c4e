import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RateDial } from '@/components/RateDial';
import { CADENCE_RANGES } from '@/domain/cadence/cadencePlan';
import { validateCadencePlan } from '@/domain/cadence/validateCadencePlan';
import { useLocale } from '@/hooks/useLocale';
import { getDialField } from '@/screens/cadence/getDialField';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Card } from '@/ui/Card';

export function CadenceDial(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { plan, updatePlan } = useCurrentPlan();
  const field = getDialField(plan.mode);
  const isRamp = plan.mode === 'ramp';
  const isValid = validateCadencePlan(plan).length === 0;
  const rateCaption = isRamp
    ? t('cadence.ramp.toEnd', { rate: plan.rampEndSpm })
    : t('cadence.perFoot', { rate: formatNumber(plan.targetSpm / 2) });
  return (
    <Card className="grow justify-center py-4">
      <RateDial
        label={t(isRamp ? 'cadence.ramp.startSpm' : 'cadence.targetSpm')}
        unit={t('common.rateUnits.cadence')}
        // On a small phone the field with the error is out of view.
        caption={isValid ? rateCaption : t('cadence.invalidCaption')}
        value={plan[field]}
        targetValue={isRamp ? plan.rampEndSpm : undefined}
        range={CADENCE_RANGES.spm}
        onChange={spm => updatePlan({ [field]: spm })}
        isCompact={plan.mode !== 'regular'}
        testID="cadence-spm"
      />
    </Card>
  );
}
