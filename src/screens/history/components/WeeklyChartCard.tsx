import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WeekProgress } from '@/domain/history/weeklyProgress';
import { useLocale } from '@/hooks/useLocale';
import { PLOT_HEIGHT, WEEK_WIDTH } from '@/screens/history/chartGeometry';
import { Card } from '@/ui/Card';
import { Separator } from '@/ui/Separator';
import { Text } from '@/ui/Text';

import { ChartScrubber } from './ChartScrubber';
import { MonthAxis } from './MonthAxis';
import { ValueAxis } from './ValueAxis';
import { WeeklyPlot } from './WeeklyPlot';

const LAST_DAY_OFFSET = 6;

type WeeklyChartCardProps = {
  title: string;
  weeks: WeekProgress[];
  selectedIndex: number;
  onSelect: (weekIndex: number) => void;
  /** The selected week's figure. */
  value: string;
  unit: string;
  ticks: number[];
  /** Figures of the whole period. */
  statistics: { label: string; value: string }[];
  /** The SVG elements of the series. */
  children: ReactNode;
  testID: string;
};

export function WeeklyChartCard({
  title,
  weeks,
  selectedIndex,
  onSelect,
  value,
  unit,
  ticks,
  statistics,
  children,
  testID,
}: WeeklyChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const weekStartDates = weeks.map(week => week.startDate);
  const formatWeek = (weekIndex: number): string => {
    const startDate = weekStartDates[weekIndex];
    if (!startDate || weekIndex === weeks.length - 1)
      return t('history.progress.thisWeek');
    const start = parseISO(startDate);
    return [start, addDays(start, LAST_DAY_OFFSET)]
      .map(date => formatDate(date, 'dayMonthShort'))
      .join(' – ');
  };
  const weekLabel = formatWeek(selectedIndex);

  return (
    <Card className="gap-2 py-3.5">
      <View>
        <Text role="heading" variant="row">
          {title}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="stat" isTabular testID={`${testID}-value`}>
            {value}
          </Text>
          <Text variant="caption" color="muted" className="grow">
            {unit}
          </Text>
          <Text variant="caption" color="muted" testID={`${testID}-week`}>
            {weekLabel}
          </Text>
        </View>
      </View>
      <View className="gap-0.5">
        <View className="flex-row">
          <View className="flex-1">
            <ChartScrubber
              label={title}
              valueText={`${weekLabel}, ${value} ${unit}`}
              itemCount={weeks.length}
              selectedIndex={selectedIndex}
              onSelect={onSelect}
              aspectRatio={(weeks.length * WEEK_WIDTH) / PLOT_HEIGHT}
              testID={`${testID}-chart`}
            >
              <WeeklyPlot
                weekCount={weeks.length}
                ticks={ticks}
                selectedIndex={selectedIndex}
              >
                {children}
              </WeeklyPlot>
            </ChartScrubber>
          </View>
          <ValueAxis ticks={ticks} />
        </View>
        <View className="pr-9">
          <MonthAxis weekStartDates={weekStartDates} />
        </View>
      </View>
      <Separator />
      <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
        {statistics.map(statistic => (
          <View key={statistic.label} accessible className="min-w-[45%] grow">
            <Text variant="caption" color="muted">
              {statistic.label}
            </Text>
            <Text variant="row">{statistic.value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
