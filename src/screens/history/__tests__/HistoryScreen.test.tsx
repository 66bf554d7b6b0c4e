import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  buildDailySessions,
  buildReflection,
  buildRun,
  buildSession,
} from '@test/buildSession';
import { playMetronome, querySessionRows } from '@test/historyScreens';
import {
  advanceTimers,
  expectTexts,
  pressControls,
  renderAppWithRecords,
} from '@test/renderApp';

/** Makes each week 10 points wide, and each of the heatmap's days 10 points high. */
const CHART_WIDTH = 260;

async function renderHistory(
  records: Record<string, unknown>,
  view = 'sessions',
) {
  const app = await renderAppWithRecords(records);
  await pressControls('tab-history', `history-view-${view}`);
  return app;
}

async function touchChart(
  testId: string,
  gestureType: 'tap' | 'drag',
  point: { x: number; y: number },
) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  // The gesture receives the callbacks of the new render asynchronously.
  await advanceTimers(1);
  act(() =>
    fireGestureHandler(getByGestureTestId(`${testId}-${gestureType}`), [
      point,
      point,
      point,
      point,
    ]),
  );
}

describe('the session list', () => {
  test('groups the sessions by day, with the total of each day', async () => {
    await renderHistory({
      sessions: [
        buildSession({ activeSec: 600 }),
        buildRun({ activeSec: 300 }),
        buildSession({ localDate: '2027-01-12', activeSec: 120 }),
      ],
    });

    expect(screen.getByRole('heading', { name: /Today/ })).toHaveTextContent(
      'Today15 min',
    );
    expect(
      screen.getByRole('heading', { name: /Yesterday/ }),
    ).toHaveTextContent('Yesterday2 min');
  });

  test('marks a session that has a reflection with its mood', async () => {
    const session = buildSession();
    await renderHistory({
      sessions: [session],
      reflections: [buildReflection(session)],
    });

    expect(screen.getByLabelText('Reflection: Good')).toBeOnTheScreen();
  });

  test('renders only the first rows of a long history', async () => {
    await renderHistory({ sessions: buildDailySessions('2024-01-01', 1000) });

    expect(querySessionRows().length).toBeGreaterThan(0);
    expect(querySessionRows().length).toBeLessThan(20);
  });

  test('does not render a session saved on another tab until History is shown again', async () => {
    const app = await renderHistory({});

    await playMetronome(app, 10);
    expect(
      screen.queryByTestId('history-session-row', {
        includeHiddenElements: true,
      }),
    ).toBeNull();

    await pressControls('tab-history');
    expect(querySessionRows()).toHaveLength(1);
  });

  test('offers to open a tool while it is empty', async () => {
    await renderHistory({});

    await pressControls('history-open-cadence-button');

    expect(screen.getByTestId('tab-cadence')).toBeSelected();
  });
});

describe('the filter', () => {
  test('applies to the list and the heatmap, and not to the streak', async () => {
    await renderHistory({
      sessions: [
        buildRun({ activeSec: 300 }),
        buildSession({ localDate: '2027-01-12' }),
      ],
    });

    await pressControls('history-filter-cadence');

    expect(querySessionRows()).toHaveLength(1);
    expectTexts({
      'history-heatmap-value': '5 min',
      'history-current-streak-value': '2',
    });
  });

  test('has its own empty state when nothing matches', async () => {
    await renderHistory({ sessions: [buildSession()] });

    await pressControls('history-filter-cadence');

    expect(screen.getByText('No runs yet')).toBeOnTheScreen();
  });
});

describe('today', () => {
  const sessions = buildDailySessions('2027-01-10', 3);

  test('changes at midnight', async () => {
    const app = await renderAppWithRecords({ sessions });
    app.clock.setDate(new Date(2027, 0, 13, 23, 59, 59));
    await pressControls('tab-history');
    expectTexts({ 'history-current-streak-value': '3' });

    app.clock.advanceMs(1000);
    await advanceTimers(1000);

    expectTexts({
      'history-current-streak-value': '0',
      'history-longest-streak-value': '3',
    });
  });

  test('is read again when the app returns to the foreground', async () => {
    const app = await renderHistory({ sessions });
    await app.setAppActive(false);
    app.clock.setDate(new Date(2027, 0, 15, 9, 0));

    await app.setAppActive(true);

    expectTexts({ 'history-current-streak-value': '0' });
  });
});

describe('the heatmap', () => {
  const sessions = [
    buildSession({ activeSec: 120 }),
    buildSession({ localDate: '2027-01-05', activeSec: 600 }),
  ];

  test.each(['tap', 'drag'] as const)(
    'shows the total of the day under a %s',
    async gestureType => {
      await renderHistory({ sessions });

      await touchChart('history-heatmap', gestureType, { x: 245, y: 15 });

      expectTexts({
        'history-heatmap-title': 'Tue, January 5',
        'history-heatmap-value': '10 min',
      });
    },
  );

  test('gives today to the first swipe of a screen reader', async () => {
    await renderHistory({ sessions });

    fireEvent(screen.getByTestId('history-heatmap'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByTestId('history-heatmap')).toHaveAccessibilityValue({
      text: 'Today, 2 min',
    });
  });
});

describe('Progress', () => {
  const sessions = [
    buildRun({ activeSec: 600, avgRate: 170 }),
    buildSession({ localDate: '2027-01-12', activeSec: 300 }),
    buildRun({ localDate: '2026-12-30', activeSec: 1800, avgRate: 162.5 }),
  ];

  test("starts on this week's minutes and cadence", async () => {
    await renderHistory({ sessions }, 'progress');

    expectTexts({
      'history-minutes-value': '15',
      'history-cadence-value': '170',
    });
    expect(screen.getByText('+7.5 SPM')).toBeOnTheScreen();
  });

  test('reads the week that is pressed', async () => {
    await renderHistory({ sessions }, 'progress');

    await touchChart('history-minutes-chart', 'tap', { x: 235, y: 50 });

    expectTexts({
      'history-minutes-week': 'Dec 28 – Jan 3',
      'history-minutes-value': '30',
    });
  });

  test('says that a pressed week has no run', async () => {
    await renderHistory({ sessions }, 'progress');

    await touchChart('history-cadence-chart', 'tap', { x: 245, y: 50 });

    expectTexts({ 'history-cadence-value': 'No run' });
  });
});

describe('Bests', () => {
  test('opens the session that holds a best', async () => {
    await renderHistory(
      { sessions: [buildSession(), buildRun({ activeSec: 3130 })] },
      'bests',
    );

    await pressControls('history-longestSession-button');

    expectTexts({ 'detail-duration-value': '52:10' });
  });

  test('gives a card without a session its own text', async () => {
    await renderHistory({ sessions: [buildSession()] }, 'bests');

    expect(
      screen.getByText('Go for a run to set your first personal best.'),
    ).toBeOnTheScreen();
    expectTexts({ 'history-mostBeats-value': '120' });
  });
});

test('an earned badge shows its date, also without its session', async () => {
  const earnedAt = new Date(2026, 6, 14, 12).toISOString();
  await renderHistory(
    { badges: [{ id: 'firstBeat', earnedAt, sessionId: 'deleted' }] },
    'badges',
  );

  expect(
    screen.getByLabelText(/^First Beat, earned: July 14\./),
  ).toBeOnTheScreen();
});
