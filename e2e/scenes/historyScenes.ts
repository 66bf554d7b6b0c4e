import type { Page } from '@playwright/test';

import { pressToast, relaunchWithUnsavedSession } from '../historyActions';
import { pressControls, relaunchWithStore } from '../previewActions';
import { SESSIONS } from './sampleSessions';
import type { Scene } from './Scene';

const VIEWS = ['sessions', 'progress', 'bests', 'badges'];
const SCENARIOS = {
  empty: undefined,
  typical: 'sample',
  large: 'large',
} as const;

const openView = (page: Page, view: string) =>
  pressControls(page, 'tab-history', `history-view-${view}`);

async function openSingleSession(page: Page, view: string) {
  await relaunchWithStore(page, {
    sessions: JSON.stringify([SESSIONS.timedRun]),
  });
  await openView(page, view);
}

export const historyScenes: Scene[] = [
  ...VIEWS.flatMap(view =>
    Object.entries(SCENARIOS).map(([size, scenario]) => ({
      name: `history-${view}-${size}`,
      scenario,
      ...(scenario === 'sample' && { isMain: true }),
      arrange: (page: Page) => openView(page, view),
    })),
  ),
  {
    name: 'history-sessions-day-selected',
    scenario: 'sample',
    arrange: page =>
      pressControls(
        page,
        'tab-history',
        'history-filter-cadence',
        'history-heatmap',
      ),
  },
  {
    name: 'history-sessions-no-match',
    arrange: async page => {
      await openSingleSession(page, 'sessions');
      await pressControls(page, 'history-filter-metronome');
    },
  },
  {
    name: 'history-sessions-every-mode',
    arrange: async page => {
      const [unsavedSession, ...sessions] = Object.values(SESSIONS);
      await relaunchWithUnsavedSession(page, unsavedSession!, {
        sessions: JSON.stringify(sessions),
      });
      await pressToast(page, 'save-failed', 2);
      await pressControls(page, 'tab-history');
      await page
        .getByTestId('history-session-row')
        .nth(sessions.length)
        .waitFor();
      await page
        .getByTestId('history-filter-all')
        .evaluate(chip => chip.scrollIntoView());
    },
  },
  {
    name: 'history-progress-week-selected',
    scenario: 'sample',
    arrange: async page => {
      await openView(page, 'progress');
      await pressControls(
        page,
        'history-cadence-chart',
        'history-minutes-chart',
      );
    },
  },
  {
    name: 'history-progress-first-week',
    arrange: page => openSingleSession(page, 'progress'),
  },
];
