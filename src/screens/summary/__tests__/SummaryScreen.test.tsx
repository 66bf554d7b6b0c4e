import { act, screen } from '@testing-library/react-native';

import { DEFAULT_CADENCE_PLAN } from '@/domain/cadence/cadencePlan';
import { buildRun } from '@test/buildSession';
import { renderRun } from '@test/cadenceScreens';
import { readHistory } from '@test/historyScreens';
import { buildPlan, SIX_SET_PLAN } from '@test/playbackFixtures';
import {
  pressControls,
  renderAppWithRecords,
  type RenderedApp,
} from '@test/renderApp';

const ONE_MINUTE_PLAN = {
  ...DEFAULT_CADENCE_PLAN,
  mode: 'timed',
  targetSpm: 172,
  durationSec: 60,
};

function renderWithEarlierRun(peakRate = 168) {
  const earlierRun = buildRun({
    localDate: '2027-01-12',
    activeSec: 600,
    peakRate,
  });
  return renderAppWithRecords({
    plans: [ONE_MINUTE_PLAN],
    sessions: [earlierRun],
  });
}

async function finishRun(app: RenderedApp) {
  await pressControls('tab-cadence', 'cadence-start-button');
  await app.advanceClock(61);
}

test('a finished run shows its figures, its profile and the streak', async () => {
  await finishRun(await renderWithEarlierRun());

  expect(screen.getByTestId('summary-screen')).toHaveTextContent(
    /^Run complete1:00Timed Run · Today, 0?9:00Average172SPMPeak172SPMEst. steps172.*2-day streak/,
  );
  expect(screen.getByTestId('summary-profile-chart')).toBeOnTheScreen();
});

describe('the profile of a stopped run', () => {
  const stopRun = () =>
    pressControls('run-stop-button', 'dialog-confirm-button');

  test('shows the progress of a plan without sets', async () => {
    const app = await renderRun(buildPlan({ mode: 'timed', durationSec: 60 }));
    await app.advanceClock(30);

    await stopRun();

    expect(
      screen.getByLabelText('Plan profile: 170 SPM, 50% done'),
    ).toBeOnTheScreen();
  });

  test('shows the planned time and no progress for sets, which can be skipped', async () => {
    const app = await renderRun(SIX_SET_PLAN);
    await app.advanceClock(30);
    await pressControls('run-skip-button');

    await stopRun();

    expect(screen.getByText('Planned: 25:30')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Plan profile: 164 SPM, 5 rests'),
    ).toBeOnTheScreen();
  });
});

test('a new best is highlighted with its margin', async () => {
  await finishRun(await renderWithEarlierRun());

  expect(screen.getByText('Highest cadence: 172 SPM')).toBeOnTheScreen();
  expect(screen.getByText('+4')).toBeOnTheScreen();
});

test('a new badge is highlighted by name', async () => {
  await finishRun(await renderWithEarlierRun());

  expect(screen.getByText('170 Club')).toBeOnTheScreen();
});

test('a run that only equals the best is not highlighted', async () => {
  await finishRun(await renderWithEarlierRun(172));

  expect(screen.getByTestId('summary-screen')).not.toHaveTextContent(
    /New personal best/,
  );
});

test('an unsaved run shows its achievements only after Retry has saved it', async () => {
  const app = await renderWithEarlierRun();
  app.storage.shouldFailWrite = key => key === 'sessions';
  await finishRun(app);
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  expect(screen.queryByText('New personal best')).not.toBeOnTheScreen();
  app.storage.shouldFailWrite = () => false;

  await pressControls('session-retry-button');

  expect(screen.queryByText('Not saved yet')).not.toBeOnTheScreen();
  expect(screen.getByText('New personal best')).toBeOnTheScreen();
});

test('a saved reflection turns the button into "Edit reflection"', async () => {
  await finishRun(await renderWithEarlierRun());

  await pressControls(
    'summary-reflection-button',
    'reflection-mood-5',
    'reflection-save-button',
  );

  expect(screen.getByTestId('summary-reflection-button')).toHaveTextContent(
    'Edit reflection',
  );
});

test('Done returns to the tool', async () => {
  await finishRun(await renderWithEarlierRun());

  await pressControls('summary-done-button');

  expect(screen.getByTestId('cadence-start-button')).toBeOnTheScreen();
});

test('a session that is deleted meanwhile is reported as gone', async () => {
  const app = await renderWithEarlierRun();
  await finishRun(app);

  act(
    () =>
      void app.application.history.deleteSession(
        readHistory(app).sessions[0]!.id,
      ),
  );

  expect(screen.getByText('This session is gone')).toBeOnTheScreen();
});
