import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  validateCadencePlan,
  type CadencePlanError,
} from '@/domain/cadence/validateCadencePlan';
import { useLocale } from '@/hooks/useLocale';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';

/** Why the current plan cannot start, if it cannot. */
export function PlanError(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { plan, updatePlan } = useCurrentPlan();
  const [error] = validateCadencePlan(plan);
  if (!error) return null;

  const formatError = (planError: CadencePlanError): string => {
    switch (planError.code) {
      case 'rampTooSteep':
        return t('cadence.errors.rampTooSteep', {
          minutes: formatNumber(planError.minDurationSec / 60),
        });
      case 'rampEndEqualsStart':
        return t('cadence.errors.rampEndEqualsStart', {
          rate: planError.rampStartSpm,
        });
      case 'restCueTooFast':
        return t('cadence.errors.restCueTooFast', {
          rate: planError.maxRestCueSpm,
        });
      default:
        return t(`cadence.errors.${planError.code}`);
    }
  };

  return (
    <>
      <FieldError message={formatError(error)} testID="cadence-plan-error" />
      {error.code === 'rampTooSteep' && (
        <Button
          label={t('cadence.errors.setDuration', {
            minutes: formatNumber(error.minDurationSec / 60),
          })}
          size="small"
          variant="accentSoft"
          onPress={() => updatePlan({ durationSec: error.minDurationSec })}
          testID="cadence-set-duration-button"
        />
      )}
    </>
  );
}
