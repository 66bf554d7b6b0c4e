import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { calculateDailyTotals } from '@/domain/history/dailyTotals';
import type { LocalDate } from '@/domain/history/localDate';
import {
  filterSessions,
  type SessionFilter,
} from '@/domain/history/sessionList';
import { calculateStreaks } from '@/domain/history/streaks';
import type { HistoryState } from '@/stores/historyStore';

import { FilterChips } from './FilterChips';
import { HeatmapCard } from './HeatmapCard';
import { NoSessions } from './NoSessions';
import { SessionList } from './SessionList';
import { StreakCards } from './StreakCards';

type SessionsViewProps = {
  history: HistoryState;
  today: LocalDate;
  filter: SessionFilter;
  onFilterChange: (filter: SessionFilter) => void;
};

export function SessionsView({
  history,
  today,
  filter,
  onFilterChange,
}: SessionsViewProps): ReactElement {
  const { sessions, unsavedSessions } = history;
  const hasSessions = sessions.length + unsavedSessions.length > 0;
  const allTotals = useMemo(() => calculateDailyTotals(sessions), [sessions]);
  const streaks = useMemo(
    () => calculateStreaks(allTotals, today),
    [allTotals, today],
  );
  const filteredTotals = useMemo(
    () =>
      filter === 'all'
        ? allTotals
        : calculateDailyTotals(filterSessions(sessions, filter)),
    [allTotals, sessions, filter],
  );

  return (
    <SessionList
      history={history}
      today={today}
      filter={filter}
      header={
        <View className="gap-2.5">
          {hasSessions && <StreakCards streaks={streaks} />}
          <HeatmapCard dailyTotals={filteredTotals} today={today} />
          {hasSessions && (
            <FilterChips value={filter} onChange={onFilterChange} />
          )}
        </View>
      }
      emptyState={<NoSessions filter={hasSessions ? filter : 'all'} />}
    />
  );
}
