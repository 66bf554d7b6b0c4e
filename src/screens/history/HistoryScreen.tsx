import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionFilter } from '@/domain/history/sessionList';
import { useToday } from '@/features/sessions/useToday';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useHasLargeText } from '@/ui/useHasLargeText';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { BadgesView } from './components/BadgesView';
import { BestsView } from './components/BestsView';
import { ProgressView } from './components/ProgressView';
import { SessionsView } from './components/SessionsView';
import { useFocusedHistory } from './useFocusedHistory';

const VIEWS = ['sessions', 'progress', 'bests', 'badges'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const history = useFocusedHistory();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const [view, setView] = useState<(typeof VIEWS)[number]>('sessions');
  const [filter, setFilter] = useState<SessionFilter>('all');
  const { sessions } = history;

  return (
    <Screen
      testID="history-screen"
      isScrollable={false}
      header={
        <>
          <ScreenTitle title={t('common.tabs.history')} />
          <SegmentedControl
            label={t('history.viewsLabel')}
            options={VIEWS.map(value => ({
              value,
              label: t(`history.views.${value}`),
            }))}
            value={view}
            onChange={setView}
            isDense={isNarrow || hasLargeText}
            testID="history-view"
          />
        </>
      }
    >
      {view === 'sessions' && (
        <SessionsView
          history={history}
          today={today}
          filter={filter}
          onFilterChange={setFilter}
        />
      )}
      {view === 'progress' && (
        <ProgressView sessions={sessions} today={today} />
      )}
      {view === 'bests' && <BestsView sessions={sessions} today={today} />}
      {view === 'badges' && <BadgesView history={history} today={today} />}
    </Screen>
  );
}
