import { screen } from '@testing-library/react-native';

import { DEFAULT_CADENCE_PLAN } from '@/domain/cadence/cadencePlan';
import { DEFAULT_METRONOME_CONFIG } from '@/domain/metronome/metronomeConfig';
import { buildReflection, buildRun, buildSession } from '@test/buildSession';
import {
  openFirstSession,
  querySessionRows,
  readHistory,
  renderSessionDetail,
} from '@test/historyScreens';
import { pressControls } from '@test/renderApp';

const session = buildSession({
  configSnapshot: JSON.stringify({ ...DEFAULT_METRONOME_CONFIG, bpm: 96 }),
});
const reflections = [buildReflection(session)];

test('an interrupted session says how it ended', async () => {
  await renderSessionDetail(
    buildRun({ completed: false, endReason: 'interrupted' }),
  );

  expect(screen.getByText('Run interrupted')).toBeOnTheScreen();
  expect(screen.getByTestId('detail-screen')).toHaveTextContent(
    /How it endedInterrupted/,
  );
});

test('a session with an unknown mode and a corrupt snapshot shows its figures, without Repeat', async () => {
  await renderSessionDetail(
    buildSession({ mode: 'shuffle', configSnapshot: '{"bpm":' }),
  );

  expect(screen.getByTestId('detail-beats-value')).toHaveTextContent('120');
  expect(
    screen.getByText(/settings of this session can’t be read/),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('detail-repeat-button')).not.toBeOnTheScreen();
});

describe('Repeat', () => {
  test('loads the configuration and opens Metronome', async () => {
    await renderSessionDetail(session);

    await pressControls('detail-repeat-button');

    expect(screen.getByTestId('metronome-bpm-input')).toHaveDisplayValue('96');
    expect(
      screen.queryByTestId('detail-screen', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('loads the plan and opens Cadence', async () => {
    const plan = {
      ...DEFAULT_CADENCE_PLAN,
      mode: 'fixedInterval',
      setCount: 9,
    };
    const app = await renderSessionDetail(
      buildRun({ configSnapshot: JSON.stringify(plan) }),
    );

    await pressControls('detail-repeat-button');

    expect(screen.getByTestId('tab-cadence')).toBeSelected();
    expect(app.application.cadencePlans.store.getState().current).toMatchObject(
      plan,
    );
  });

  test('opens the tool a second time too', async () => {
    await renderSessionDetail(session);
    await pressControls('detail-repeat-button');
    await openFirstSession();

    await pressControls('detail-repeat-button');

    expect(screen.getByTestId('tab-metronome')).toBeSelected();
  });
});

describe('deleting', () => {
  test('is not done when the confirmation is cancelled', async () => {
    const app = await renderSessionDetail(session);

    await pressControls('detail-delete-button', 'dialog-cancel-button');

    expect(readHistory(app).sessions).toHaveLength(1);
  });

  test('the reflection keeps the session', async () => {
    await renderSessionDetail(session, { reflections });

    await pressControls(
      'detail-delete-reflection-button',
      'dialog-confirm-button',
    );

    expect(screen.getByTestId('detail-reflection-button')).toHaveTextContent(
      'Add reflection',
    );
  });

  test.each(['detail-delete-button', 'detail-delete-reflection-button'])(
    'through %s shows an error and keeps everything when the write fails',
    async testId => {
      const app = await renderSessionDetail(session, { reflections });
      app.storage.shouldFailWrite = () => true;

      await pressControls(testId, 'dialog-confirm-button');

      expect(screen.getByText('Couldn’t save that change')).toBeOnTheScreen();
      expect(screen.getByText('Steady')).toBeOnTheScreen();
    },
  );

  test('the session succeeds when it is repeated after a failure', async () => {
    const app = await renderSessionDetail(session);
    app.storage.shouldFailWrite = () => true;
    await pressControls('detail-delete-button', 'dialog-confirm-button');
    app.storage.shouldFailWrite = () => false;

    await pressControls('detail-delete-button', 'dialog-confirm-button');

    expect(screen.getByTestId('history-screen')).toBeOnTheScreen();
    expect(querySessionRows()).toHaveLength(0);
  });
});
