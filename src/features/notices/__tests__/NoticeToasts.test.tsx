import { act, screen, within } from '@testing-library/react-native';

import { SCHEMA_VERSION } from '@/data/schemaVersion';
import { buildSession } from '@test/buildSession';
import {
  openFirstSession,
  playMetronome,
  querySessionRows,
  readHistory,
  relaunchApp,
  typeNote,
} from '@test/historyScreens';
import {
  pressButton,
  pressControls,
  renderApp,
  renderAppWithRecords,
} from '@test/renderApp';

const querySnackbar = () => screen.queryByTestId('toast-session-saved');

async function renderFailedSave() {
  const app = await renderApp();
  app.storage.shouldFailWrite = key => key === 'sessions';
  await playMetronome(app, 10);
  return app;
}

test('the launch does not read the sessions', async () => {
  const app = await renderAppWithRecords({ sessions: [buildSession()] });

  expect(app.storage.readKeys).not.toContain('sessions');
});

describe('the snackbar', () => {
  test('gives the duration and the beats, and names a new badge', async () => {
    await playMetronome(await renderApp(), 10);

    expect(querySnackbar()).toHaveTextContent(
      /0:10 · 20 beats\sNew badge: First Beat/,
    );
  });

  test('names a new best', async () => {
    const session = buildSession({ activeSec: 8 });
    await playMetronome(
      await renderAppWithRecords({ sessions: [session] }),
      10,
    );

    expect(querySnackbar()).toHaveTextContent(/New best: Longest session/);
  });

  test('opens Summary when it is pressed', async () => {
    await playMetronome(await renderApp(), 10);

    await pressButton(/Session saved/);

    expect(screen.getByTestId('summary-beats-value')).toHaveTextContent('20');
  });

  test('disappears when its session is deleted', async () => {
    await playMetronome(await renderApp(), 10);
    await openFirstSession();
    expect(querySnackbar()).toBeOnTheScreen();

    await pressControls('detail-delete-button', 'dialog-confirm-button');

    expect(querySnackbar()).not.toBeOnTheScreen();
  });

  test('of a session that ends in the background appears on return', async () => {
    const app = await renderApp();
    await pressControls('metronome-start-button');
    await app.setAppActive(false);
    await app.advanceClock(10);
    act(() => app.application.playback.stop());
    expect(querySnackbar()).not.toBeOnTheScreen();

    await app.setAppActive(true);

    expect(querySnackbar()).toBeOnTheScreen();
  });

  test("keeps the text of another session's open reflection", async () => {
    const app = await renderAppWithRecords({ sessions: [buildSession()] });
    await pressControls('metronome-start-button');
    await openFirstSession();
    await pressControls('detail-reflection-button');
    typeNote('Earlier session');
    await app.advanceClock(10);
    act(() => app.application.playback.stop());

    await pressButton('Add reflection');
    expect(screen.getByTestId('reflection-note-input')).toHaveDisplayValue('');
    await pressControls('reflection-cancel-button');

    expect(screen.getByTestId('reflection-note-input')).toHaveDisplayValue(
      'Earlier session',
    );
  });

  test('opens no second form for the session whose reflection is open', async () => {
    await playMetronome(await renderApp(), 10);
    await openFirstSession();
    await pressControls('detail-reflection-button');
    typeNote('Steady');

    await pressButton('Add reflection');

    expect(screen.getByTestId('reflection-note-input')).toHaveDisplayValue(
      'Steady',
    );
  });

  test('opens no screen above a run', async () => {
    const app = await renderApp();
    await pressControls('metronome-start-button');
    await app.advanceClock(10);

    await pressControls('tab-cadence', 'cadence-start-button');

    expect(
      within(querySnackbar()!).queryByText('Add reflection'),
    ).not.toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  test('is confirmed, as one record, when Retry succeeds', async () => {
    const app = await renderFailedSave();
    expect(screen.getByText('Couldn’t save your session')).toBeOnTheScreen();
    expect(querySnackbar()).not.toBeOnTheScreen();
    app.storage.shouldFailWrite = () => false;

    await pressButton('Retry');

    expect(querySnackbar()).toBeOnTheScreen();
    expect(screen.queryByTestId('toast-save-failed')).not.toBeOnTheScreen();
    expect(readHistory(app).sessions).toHaveLength(1);
  });

  test('says so when Retry fails too, and offers no further Retry', async () => {
    await renderFailedSave();

    await pressButton('Retry');

    expect(
      screen.getByText('Still couldn’t save your session'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('is marked in History and counts towards no total', async () => {
    await renderFailedSave();

    await pressControls('tab-history');

    expect(querySessionRows()[0]).toHaveTextContent(/Not saved/);
    expect(screen.getByTestId('history-heatmap-value')).toHaveTextContent(
      '0 min',
    );
  });

  test('loses its toast when it is retried from Session Detail', async () => {
    const app = await renderFailedSave();
    await openFirstSession();
    app.storage.shouldFailWrite = () => false;

    await pressControls('session-retry-button');

    expect(screen.queryByTestId('toast-save-failed')).not.toBeOnTheScreen();
    expect(screen.queryByText('Not saved yet')).not.toBeOnTheScreen();
  });
});

test('the launch after a kill says that the session was recovered, and lists it as interrupted', async () => {
  const app = await renderApp();
  await pressControls('metronome-start-button');
  await app.advanceClock(12);

  await relaunchApp(app);

  expect(screen.getByText('Session recovered')).toBeOnTheScreen();
  await pressControls('tab-history');
  expect(querySessionRows()[0]).toHaveTextContent(/0:10.*Interrupted/);
});

test('an audio failure is reported', async () => {
  const app = await renderApp();
  await pressControls('metronome-start-button');

  act(() => app.clickEngine.emitInterruption('outputFailure'));

  expect(screen.getByTestId('toast-audio-failed')).toBeOnTheScreen();
});

test('the launch on a store of a newer release asks for an update', async () => {
  await renderAppWithRecords({ schemaVersion: SCHEMA_VERSION + 1 });

  expect(screen.getByText('Update Corrente to keep saving')).toBeOnTheScreen();
});

it('draws the snackbar below an open sheet', async () => {
  const app = await renderApp();
  await pressControls('metronome-start-button');
  await app.advanceClock(6);
  await pressControls('metronome-stop-button');
  expect(screen.getByText('Session saved')).toBeOnTheScreen();

  await pressControls('metronome-presets-button');

  expect(screen.queryByText('Session saved')).toBeNull();
});
