import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyTotals } from '@/domain/history/dailyTotals';
import { buildHeatmap } from '@/domain/history/heatmap';
import { HISTORY_WEEK_COUNT, type LocalDate } from '@/domain/history/localDate';
import { useDayFormatter } from '@/features/sessions/useDayFormatter';
import { useLocale } from '@/hooks/useLocale';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { ChartScrubber } from './ChartScrubber';
import { HEATMAP_SHADES, HeatmapGrid } from './HeatmapGrid';
import { MonthAxis } from './MonthAxis';

const ROW_COUNT = 7;
const LEGEND_CELLS = HEATMAP_SHADES.map(shade => ({ shade }));

type HeatmapCardProps = { dailyTotals: DailyTotals; today: LocalDate };

export function HeatmapCard({
  dailyTotals,
  today,
}: HeatmapCardProps): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday, formatMinutes } = useLocale();
  const formatDay = useDayFormatter(today, 'weekdayDayMonth');
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { weeks, totalActiveSec } = useMemo(
    () => buildHeatmap(dailyTotals, today, firstWeekday),
    [dailyTotals, today, firstWeekday],
  );
  const cells = useMemo(() => weeks.flat(), [weeks]);
  const selectedCell = cells.find(cell => cell.localDate === selectedDate);
  const selectedIndex = selectedCell && cells.indexOf(selectedCell);
  const title = selectedCell
    ? formatDay(selectedCell.localDate)
    : t('history.heatmap.title', { weekCount: HISTORY_WEEK_COUNT });
  const duration = formatMinutes(selectedCell?.activeSec ?? totalActiveSec);

  return (
    <Card className="gap-1 pt-3.5 pb-3">
      <View className="mb-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="row" testID="history-heatmap-title">
          {title}
        </Text>
        <Text
          variant="caption"
          color={selectedCell ? 'accent-text' : 'muted'}
          testID="history-heatmap-value"
        >
          {duration}
        </Text>
      </View>
      <MonthAxis
        weekStartDates={weeks.flatMap(week => week[0]?.localDate ?? [])}
      />
      <ChartScrubber
        label={t('history.heatmap.label')}
        valueText={`${title}, ${duration}`}
        itemCount={cells.length}
        rowCount={ROW_COUNT}
        // Before a selection, a screen reader's first swipe selects today.
        selectedIndex={selectedIndex ?? cells.length}
        onSelect={index => setSelectedDate(cells[index]?.localDate)}
        aspectRatio={HISTORY_WEEK_COUNT / ROW_COUNT}
        testID="history-heatmap"
      >
        <HeatmapGrid
          cells={cells}
          rowCount={ROW_COUNT}
          selectedIndex={selectedIndex}
        />
      </ChartScrubber>
      <View className="mt-1 flex-row items-center gap-1">
        <Text variant="micro" color="muted" className="flex-1">
          {selectedCell &&
            t('history.heatmap.total', {
              duration: formatMinutes(totalActiveSec),
            })}
        </Text>
        <View aria-hidden className="flex-row items-center gap-1">
          <Text variant="micro" color="muted">
            {t('history.heatmap.less')}
          </Text>
          <View className="h-3 w-15">
            <HeatmapGrid cells={LEGEND_CELLS} rowCount={1} />
          </View>
          <Text variant="micro" color="muted">
            {t('history.heatmap.more')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
