import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanProfileChart } from '@/components/PlanProfileChart';
import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { summarizePlan } from '@/domain/cadence/planSummary';
import { useLocale } from '@/hooks/useLocale';
import { usePlayback } from '@/hooks/usePlayback';
import { useIsShortWindow } from '@/screens/run/useIsShortWindow';
import { Card } from '@/ui/Card';
import { Stat } from '@/ui/Stat';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

type RunStatsProps = { plan: CadencePlan };

export function RunStats({ plan }: RunStatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
  const isNarrow = useIsNarrowWindow();
  const isShort = useIsShortWindow();
  const elapsedSec = usePlayback(state => state.position.elapsedSec);
  const remainingSec = usePlayback(state => state.position.remainingSec);
  const stepCount = usePlayback(state => state.position.stepCount);
  const profileOffsetSec = usePlayback(
    state => state.position.profileOffsetSec,
  );
  const { profile } = useMemo(() => summarizePlan(plan), [plan]);
  return (
    <Card className={isShort ? 'gap-1 pt-2.5 pb-3.5' : 'gap-3 py-4'}>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Stat
          isCompact={isNarrow}
          label={t('run.stats.elapsed')}
          value={formatDuration(elapsedSec)}
          testID="run-elapsed-value"
        />
        {remainingSec !== null && (
          <Stat
            isCompact={isNarrow}
            label={t('run.stats.remaining')}
            value={formatDuration(remainingSec)}
            testID="run-remaining-value"
          />
        )}
        <Stat
          isCompact={isNarrow}
          label={t('run.stats.steps')}
          value={formatNumber(stepCount)}
          testID="run-steps-value"
        />
      </View>
      <PlanProfileChart
        profile={profile}
        progressSec={profileOffsetSec}
        height={isShort ? 18 : 34}
        testID="run-profile-chart"
      />
    </Card>
  );
}
