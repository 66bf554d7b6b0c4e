import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TOOL_ICONS } from '@/components/toolIcons';
import type { Best, BestType } from '@/domain/history/bests';
import type { LocalDate } from '@/domain/history/localDate';
import { describeSession } from '@/features/sessions/describeSession';
import { useBestFormatter } from '@/features/sessions/useBestFormatter';
import { useDayFormatter } from '@/features/sessions/useDayFormatter';
import { useLocale } from '@/hooks/useLocale';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

const BEST_ICONS = {
  longestSession: Hourglass,
  highestCadence: Gauge,
  mostBeats: TOOL_ICONS.metronome,
};

type BestCardProps = { type: BestType; best: Best | null; today: LocalDate };

export function BestCard({ type, best, today }: BestCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const formatDay = useDayFormatter(today);
  const { formatValue, unit } = useBestFormatter(type);
  const isInverse = best !== null && type === 'longestSession';
  const color = isInverse ? 'inverse-foreground' : 'foreground';
  const mutedColor = isInverse ? 'inverse-muted' : 'muted';

  const card = (
    <Card isInverse={isInverse}>
      <View className="gap-2 px-1.5 py-5">
        <View className="flex-row items-center gap-3">
          <Text variant="row" color={color} className="flex-1">
            {t(`history.bests.${type}.name`)}
          </Text>
          <Icon icon={BEST_ICONS[type]} color={color} size={24} />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text
            variant="display"
            color={best ? color : 'muted'}
            testID={`history-${type}-value`}
          >
            {best ? formatValue(best.value) : '–'}
          </Text>
          {best && unit !== undefined && (
            <Text weight="semibold" color={mutedColor}>
              {unit}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color={mutedColor} className="flex-1">
            {best
              ? `${describeSession(best.session, t, locale).title} · ${formatDay(best.session.localDate)}`
              : t(`history.bests.${type}.emptyMessage`)}
          </Text>
          {best && <Icon icon={ChevronRight} color={mutedColor} size={18} />}
        </View>
      </View>
    </Card>
  );
  if (!best) return card;

  return (
    <Pressable
      accessibilityHint={t('history.bests.openHint')}
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: best.session.id })
      }
      testID={`history-${type}-button`}
    >
      {card}
    </Pressable>
  );
}
