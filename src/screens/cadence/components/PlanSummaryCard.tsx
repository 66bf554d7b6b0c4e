import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PlanProfileChart } from '@/components/PlanProfileChart';
import { summarizePlan } from '@/domain/cadence/planSummary';
import { useLocale } from '@/hooks/useLocale';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { Card } from '@/ui/Card';
import { RowContent } from '@/ui/RowContent';
import { Stat } from '@/ui/Stat';

const OPEN_ENDED_ESTIMATE_MIN = 10;
/** From about this text size the two figures wrap to a line each. */
const STACKED_FONT_SCALE = 1.5;

export function PlanSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  const { fontScale } = useWindowDimensions();
  const { plan } = useCurrentPlan();
  const { totalSec, stepCount, profile } = summarizePlan(plan);

  if (totalSec === null || stepCount === null) {
    return (
      <Card className="py-1">
        <RowContent
          icon={InfinityIcon}
          label={t('cadence.regular.title')}
          description={t('cadence.regular.message', {
            steps: formatNumber(plan.targetSpm * OPEN_ENDED_ESTIMATE_MIN),
            minutes: OPEN_ENDED_ESTIMATE_MIN,
          })}
        />
      </Card>
    );
  }

  return (
    <Card className="gap-2 pt-3 pb-4">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Stat
          label={t('cadence.summary.totalTime')}
          value={formatDuration(totalSec)}
          testID="cadence-total-value"
        />
        <Stat
          label={t('cadence.summary.steps')}
          value={formatNumber(stepCount)}
          className={fontScale < STACKED_FONT_SCALE ? 'items-end' : undefined}
          testID="cadence-steps-value"
        />
      </View>
      <PlanProfileChart
        profile={profile}
        height={plan.mode === 'fixedInterval' ? 28 : 56}
        testID="cadence-profile-chart"
      />
    </Card>
  );
}
