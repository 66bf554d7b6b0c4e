import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Session } from '@/domain/history/session';
import { useLocale } from '@/hooks/useLocale';
import { Card } from '@/ui/Card';
import { Stat } from '@/ui/Stat';

import { SessionProfile } from './SessionProfile';

type SessionFiguresProps = { session: Session; testIdPrefix: string };

/** The average, the peak, the beats or steps, and the profile of a run's plan. */
export function SessionFigures({
  session,
  testIdPrefix,
}: SessionFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const rateUnit = t(`common.rateUnits.${session.tool}`);
  const countType = session.tool === 'cadence' ? 'steps' : 'beats';

  return (
    <Card className="gap-4 py-4">
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Stat
          label={t('session.figures.average')}
          value={formatNumber(session.avgRate)}
          unit={rateUnit}
          testID={`${testIdPrefix}-average-value`}
        />
        <Stat
          label={t('session.figures.peak')}
          value={formatNumber(session.peakRate)}
          unit={rateUnit}
          testID={`${testIdPrefix}-peak-value`}
        />
        <Stat
          label={t(`session.figures.${countType}`)}
          value={formatNumber(session.steps ?? session.beats)}
          testID={`${testIdPrefix}-${countType}-value`}
        />
      </View>
      <SessionProfile
        session={session}
        testID={`${testIdPrefix}-profile-chart`}
      />
    </Card>
  );
}
