import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Card } from '@/ui/Card';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { DurationStepper } from './DurationStepper';
import { PlanError } from './PlanError';

const COMMON_DURATIONS_MIN = [10, 20, 30, 45, 60];

export function TimedPanel(): ReactElement {
  const { t } = useTranslation();
  const { plan, updatePlan } = useCurrentPlan();
  return (
    <Card className="gap-2.5 py-4">
      <DurationStepper />
      <SegmentedControl
        label={t('cadence.commonDurations')}
        options={COMMON_DURATIONS_MIN.map(minutes => ({
          value: minutes,
          label: t('common.duration.minutes', { minutes }),
          displayLabel: String(minutes),
        }))}
        value={(plan.durationSec ?? 0) / 60}
        onChange={minutes => updatePlan({ durationSec: minutes * 60 })}
        testID="cadence-common-duration"
      />
      <PlanError />
    </Card>
  );
}
