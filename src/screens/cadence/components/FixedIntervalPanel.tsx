import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CADENCE_RANGES } from '@/domain/cadence/cadencePlan';
import { suggestRestCueSpm } from '@/domain/cadence/cadenceSuggestions';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Card } from '@/ui/Card';
import { FieldGrid } from '@/ui/FieldGrid';
import { DURATION_FORMAT } from '@/ui/numberFormats';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';

import { PlanError } from './PlanError';

const DURATION_STEP_SEC = 15;
const REST_SOUNDS = ['silent', 'cue'] as const;

export function FixedIntervalPanel(): ReactElement {
  const { t } = useTranslation();
  const { plan, updatePlan, isFieldInvalid } = useCurrentPlan();
  return (
    <Card className="gap-2.5 py-3.5">
      <FieldGrid>
        <Stepper
          label={t('cadence.fixedInterval.sets')}
          value={plan.setCount}
          range={CADENCE_RANGES.setCount}
          onChange={setCount => updatePlan({ setCount })}
          testID="cadence-set-count"
        />
        <Stepper
          label={t('cadence.fixedInterval.work')}
          value={plan.workSec}
          range={CADENCE_RANGES.workSec}
          step={DURATION_STEP_SEC}
          format={DURATION_FORMAT}
          onChange={workSec => updatePlan({ workSec })}
          testID="cadence-work"
        />
        <Stepper
          label={t('cadence.fixedInterval.rest')}
          value={plan.restSec}
          range={CADENCE_RANGES.restSec}
          step={DURATION_STEP_SEC}
          format={DURATION_FORMAT}
          onChange={restSec => updatePlan({ restSec })}
          testID="cadence-rest"
        />
        <View className="gap-1">
          <Text variant="caption" color="muted">
            {t('cadence.fixedInterval.duringRest')}
          </Text>
          <SegmentedControl
            label={t('cadence.fixedInterval.duringRest')}
            options={REST_SOUNDS.map(value => ({
              value,
              label: t(`cadence.fixedInterval.${value}`),
            }))}
            value={plan.restCueSpm === null ? 'silent' : 'cue'}
            onChange={restSound =>
              updatePlan({
                restCueSpm:
                  restSound === 'cue'
                    ? suggestRestCueSpm(plan.targetSpm)
                    : null,
              })
            }
            testID="cadence-rest-sound"
          />
        </View>
      </FieldGrid>
      {plan.restCueSpm !== null && (
        <FieldGrid>
          <Stepper
            label={t('cadence.fixedInterval.cueSpm')}
            value={plan.restCueSpm}
            range={CADENCE_RANGES.restCueSpm}
            isInvalid={isFieldInvalid('restCueSpm')}
            onChange={restCueSpm => updatePlan({ restCueSpm })}
            testID="cadence-rest-cue"
          />
          <Text
            variant="caption"
            weight="medium"
            color="muted"
            className="pb-1"
          >
            {t('cadence.fixedInterval.cueHint')}
          </Text>
        </FieldGrid>
      )}
      <PlanError />
    </Card>
  );
}
