import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Streaks } from '@/domain/history/streaks';
import { useLocale } from '@/hooks/useLocale';
import { Card } from '@/ui/Card';
import { Stat } from '@/ui/Stat';

type StreakCardProps = { type: 'current' | 'longest'; dayCount: number };

function StreakCard({ type, dayCount }: StreakCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const isInverse = type === 'current';
  return (
    <Card isInverse={isInverse} className="flex-1 justify-center py-3.5">
      <Stat
        label={t(`history.streaks.${type}`)}
        value={formatNumber(dayCount)}
        unit={t('history.streaks.unit', { count: dayCount })}
        isInverse={isInverse}
        testID={`history-${type}-streak-value`}
      />
    </Card>
  );
}

type StreakCardsProps = { streaks: Streaks };

export function StreakCards({ streaks }: StreakCardsProps): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <StreakCard type="current" dayCount={streaks.currentDayCount} />
      <StreakCard type="longest" dayCount={streaks.longestDayCount} />
    </View>
  );
}
