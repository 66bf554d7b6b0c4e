import Flame from 'lucide-react-native/icons/flame';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateDailyTotals } from '@/domain/history/dailyTotals';
import { calculateStreaks } from '@/domain/history/streaks';
import { useToday } from '@/features/sessions/useToday';
import { useHistory } from '@/hooks/useHistory';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

export function CurrentStreak(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const sessions = useHistory(state => state.sessions);
  const { currentDayCount } = useMemo(
    () => calculateStreaks(calculateDailyTotals(sessions), today),
    [sessions, today],
  );
  if (currentDayCount === 0) return null;

  return (
    <View className="flex-row items-center justify-center gap-1.5 py-1.5">
      <Icon icon={Flame} color="accent-text" size={17} />
      <Text variant="label" weight="semibold" color="muted">
        {t('session.summary.streak', { count: currentDayCount })}
      </Text>
    </View>
  );
}
