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

type RunStatsProps = { plan: CadencePlan };

export function RunStats({ plan }: RunStatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocale();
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
          label={t('run.stats.elapsed')}
          value={formatDuration(elapsedSec)}
          testID="run-elapsed-value"
        />
        {remainingSec !== null && (
          <Stat
            label={t('run.stats.remaining')}
            value={formatDuration(remainingSec)}
            className="items-center"
            testID="run-remaining-value"
          />
        )}
        <Stat
          label={t('run.stats.steps')}
          value={formatNumber(stepCount)}
          className="items-end"
          testID="run-steps-value"
        />
      </View>
      <PlanProfileChart
        profile={profile}
        progressSec={profileOffsetSec}
        height={isShort || profile.length === 1 ? 16 : 34}
        testID="run-profile-chart"
      />
    </Card>
  );
}
