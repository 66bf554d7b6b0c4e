import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { summarizeActiveTime } from '@/domain/history/progressSummary';
import type { WeekProgress } from '@/domain/history/weeklyProgress';
import { useLocale } from '@/hooks/useLocale';
import {
  calculateAxisTicks,
  getPlotY,
  getWeekCenterX,
} from '@/screens/history/chartGeometry';
import { buildRoundedRectPath } from '@/ui/buildRoundedRectPath';
import { useThemeColor } from '@/ui/theme/useThemeColor';

import { EmptyChartCard } from './EmptyChartCard';
import { WeeklyChartCard } from './WeeklyChartCard';

const BAR_WIDTH = 8;
const BAR_RADIUS = 3;
/** Keeps a short week visible beside a long one. */
const MIN_BAR_HEIGHT = 2;

function buildBarPath(
  activeSec: number,
  weekIndex: number,
  ticks: number[],
): string {
  if (activeSec === 0) return '';
  const baselineY = getPlotY(0, ticks);
  const height = Math.max(
    MIN_BAR_HEIGHT,
    baselineY - getPlotY(activeSec / 60, ticks),
  );
  const x = getWeekCenterX(weekIndex) - BAR_WIDTH / 2;
  return buildRoundedRectPath(
    { x, y: baselineY - height, width: BAR_WIDTH, height },
    BAR_RADIUS,
  );
}

type ActiveMinutesCardProps = { weeks: WeekProgress[] };

export function ActiveMinutesCard({
  weeks,
}: ActiveMinutesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatMinutes } = useLocale();
  const barColor = useThemeColor('accent');
  const selectionColor = useThemeColor('foreground');
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const title = t('history.progress.activeTime.title');
  const summary = summarizeActiveTime(weeks);
  if (!summary) {
    const message = t('history.progress.activeTime.emptyMessage');
    return (
      <EmptyChartCard icon={ChartColumn} title={title} message={message} />
    );
  }

  const ticks = calculateAxisTicks(0, summary.maxSec / 60);
  const bars = weeks.map((week, index) =>
    buildBarPath(week.activeSec, index, ticks),
  );
  const selectedSec = weeks[selectedIndex]?.activeSec ?? 0;
  return (
    <WeeklyChartCard
      title={title}
      weeks={weeks}
      selectedIndex={selectedIndex}
      onSelect={setSelectedIndex}
      value={
        selectedSec > 0 && selectedSec < 60
          ? '<1'
          : formatNumber(Math.floor(selectedSec / 60))
      }
      unit={t('history.progress.activeTime.unit')}
      ticks={ticks}
      statistics={[
        {
          label: t('history.progress.activeTime.average'),
          value: formatMinutes(summary.averageSec),
        },
        {
          label: t('history.progress.activeTime.best'),
          value: formatMinutes(summary.maxSec),
        },
      ]}
      testID="history-minutes"
    >
      <Path
        d={bars.filter((_, index) => index !== selectedIndex).join('')}
        fill={barColor}
      />
      <Path d={bars[selectedIndex]} fill={selectionColor} />
    </WeeklyChartCard>
  );
}
