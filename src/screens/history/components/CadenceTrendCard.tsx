import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TOOL_ICONS } from '@/components/toolIcons';
import { summarizeCadence } from '@/domain/history/progressSummary';
import type { WeekProgress } from '@/domain/history/weeklyProgress';
import { useLocale } from '@/hooks/useLocale';
import { calculateAxisTicks } from '@/screens/history/chartGeometry';

import { CadenceLine } from './CadenceLine';
import { EmptyChartCard } from './EmptyChartCard';
import { WeeklyChartCard } from './WeeklyChartCard';

/** Keeps the line off the plot's edges, also when every week has the same cadence. */
const AXIS_MARGIN_SPM = 1;

type CadenceTrendCardProps = { weeks: WeekProgress[] };

export function CadenceTrendCard({
  weeks,
}: CadenceTrendCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useLocale();
  const [pressedIndex, setPressedIndex] = useState<number>();
  const title = t('history.progress.cadence.title');
  const summary = summarizeCadence(weeks);
  if (!summary) {
    return (
      <EmptyChartCard
        icon={TOOL_ICONS.cadence}
        title={title}
        message={t('history.progress.cadence.emptyMessage')}
      />
    );
  }

  const { runWeeks, firstWeek, lastWeek, changeSpm, minSpm, maxSpm } = summary;
  const selectedIndex = pressedIndex ?? lastWeek.weekIndex;
  const selectedWeek = runWeeks.find(week => week.weekIndex === selectedIndex);
  const ticks = calculateAxisTicks(
    minSpm - AXIS_MARGIN_SPM,
    maxSpm + AXIS_MARGIN_SPM,
  );
  const unit = t('common.rateUnits.cadence');
  const sign = changeSpm > 0 ? '+' : '';
  const changeStatistic = {
    label: t('history.progress.cadence.change', {
      date: formatDate(parseISO(firstWeek.startDate), 'dayMonthShort'),
    }),
    value: `${sign}${formatNumber(changeSpm)} ${unit}`,
  };
  const bestStatistic = {
    label: t('history.progress.cadence.best'),
    value: `${formatNumber(maxSpm)} ${unit}`,
  };
  return (
    <WeeklyChartCard
      title={title}
      weeks={weeks}
      selectedIndex={selectedIndex}
      onSelect={setPressedIndex}
      value={
        selectedWeek
          ? formatNumber(selectedWeek.spm)
          : t('history.progress.cadence.noRun')
      }
      unit={selectedWeek ? unit : ''}
      ticks={ticks}
      statistics={
        runWeeks.length > 1 ? [changeStatistic, bestStatistic] : [bestStatistic]
      }
      testID="history-cadence"
    >
      <CadenceLine
        runWeeks={runWeeks}
        selectedWeek={selectedWeek}
        ticks={ticks}
      />
    </WeeklyChartCard>
  );
}
