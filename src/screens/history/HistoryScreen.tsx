import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useIsWidthConstrained } from '@/ui/useIsWidthConstrained';

import {
  HISTORY_VIEWS,
  HistoryContent,
  type HistoryView,
} from './components/HistoryContent';
import { LoadingIndicator } from './components/LoadingIndicator';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const isWidthConstrained = useIsWidthConstrained();
  const [view, setView] = useState<HistoryView>('sessions');

  // The content's first render may read every session, so the tab opens one frame before it.
  // A deferred render would not do: each beat of a playing metronome restarts it.
  const [isContentReady, setIsContentReady] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsContentReady(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <Screen
      testID="history-screen"
      isScrollable={false}
      header={
        <>
          <ScreenTitle title={t('common.tabs.history')} />
          <SegmentedControl
            label={t('history.viewsLabel')}
            options={HISTORY_VIEWS.map(value => ({
              value,
              label: t(`history.views.${value}`),
            }))}
            value={view}
            onChange={setView}
            isDense={isWidthConstrained}
            testID="history-view"
          />
        </>
      }
    >
      {isContentReady ? <HistoryContent view={view} /> : <LoadingIndicator />}
    </Screen>
  );
}
