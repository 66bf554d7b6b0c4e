import { useState, type ReactElement } from 'react';

import type { SessionFilter } from '@/domain/history/sessionList';
import { useToday } from '@/features/sessions/useToday';
import { useFocusedHistory } from '@/screens/history/useFocusedHistory';

import { BadgesView } from './BadgesView';
import { BestsView } from './BestsView';
import { ProgressView } from './ProgressView';
import { SessionsView } from './SessionsView';

export const HISTORY_VIEWS = [
  'sessions',
  'progress',
  'bests',
  'badges',
] as const;

export type HistoryView = (typeof HISTORY_VIEWS)[number];

type HistoryContentProps = { view: HistoryView };

export function HistoryContent({ view }: HistoryContentProps): ReactElement {
  const history = useFocusedHistory();
  const today = useToday();
  const [filter, setFilter] = useState<SessionFilter>('all');

  switch (view) {
    case 'sessions':
      return (
        <SessionsView
          history={history}
          today={today}
          filter={filter}
          onFilterChange={setFilter}
        />
      );
    case 'progress':
      return <ProgressView sessions={history.sessions} today={today} />;
    case 'bests':
      return <BestsView sessions={history.sessions} today={today} />;
    case 'badges':
      return <BadgesView history={history} today={today} />;
  }
}
