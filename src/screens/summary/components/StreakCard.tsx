import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { calculateDailyTotals } from '@/domain/history/dailyTotals';
import { toLocalDate } from '@/domain/history/localDate';
import { calculateStreaks, MIN_STREAK_DAY_SEC } from '@/domain/history/streaks';
import { useToday } from '@/features/sessions/useToday';
import { useHistory } from '@/hooks/useHistory';
import { useLocale } from '@/hooks/useLocale';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];

/** The current streak, today's total, and which of the last seven days count. */
export function StreakCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useLocale();
  const today = useToday();
  const sessions = useHistory(state => state.sessions);
  const dailyTotals = useMemo(() => calculateDailyTotals(sessions), [sessions]);
  const { currentDayCount } = calculateStreaks(dailyTotals, today);

  return (
    <Card className="gap-3 py-3.5">
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <View className="shrink flex-row items-center gap-1.5">
          <Icon icon={Flame} color="accent-text" size={18} />
          <Text variant="label" className="shrink">
            {currentDayCount > 0
              ? t('session.summary.streak', { count: currentDayCount })
              : t('session.summary.noStreak')}
          </Text>
        </View>
        {currentDayCount > 0 && (
          <Text variant="caption" color="muted">
            {t('session.summary.todayTotal', {
              duration: formatMinutes(dailyTotals.get(today) ?? 0),
            })}
          </Text>
        )}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {DAYS_AGO.map(daysAgo => {
          const date = subDays(parseISO(today), daysAgo);
          const isCounted =
            (dailyTotals.get(toLocalDate(date)) ?? 0) >= MIN_STREAK_DAY_SEC;
          return (
            <View key={daysAgo} className="items-center gap-1">
              <View
                className={twJoin(
                  'size-8 items-center justify-center rounded-full',
                  isCounted ? 'bg-accent-soft' : 'bg-control',
                )}
              >
                {isCounted && (
                  <Icon icon={Check} color="accent-text" size={16} />
                )}
              </View>
              <Text
                variant="micro"
                color={daysAgo === 0 ? 'foreground' : 'muted'}
              >
                {formatDate(date, 'weekday')}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
