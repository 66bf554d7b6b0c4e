import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/history/localDate';
import { useLocale } from '@/hooks/useLocale';
import { listMonthStarts } from '@/screens/history/chartGeometry';
import { Text } from '@/ui/Text';

/** A label that starts in one of the last columns is aligned with the chart's end instead. */
const LABEL_WEEK_COUNT = 2;

type MonthAxisProps = { weekStartDates: LocalDate[] };

export function MonthAxis({ weekStartDates }: MonthAxisProps): ReactElement {
  const { formatDate } = useLocale();
  const weekCount = weekStartDates.length;
  return (
    <View aria-hidden className="h-4.5">
      {listMonthStarts(weekStartDates).map(({ weekIndex, startDate }) => (
        <Text
          key={startDate}
          variant="micro"
          color="muted"
          className="absolute"
          style={
            weekIndex >= weekCount - LABEL_WEEK_COUNT
              ? { right: 0 }
              : { left: `${(100 * weekIndex) / weekCount}%` }
          }
        >
          {formatDate(parseISO(startDate), 'month')}
        </Text>
      ))}
    </View>
  );
}
