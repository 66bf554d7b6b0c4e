import { act, screen } from '@testing-library/react-native';

import { BPM_INPUT, pressInSheet, START, STOP } from '@test/metronomeScreens';
import {
  pressControls,
  readStoredSessions,
  renderApp,
  typeNumber,
} from '@test/renderApp';

it('does not read the sessions for its first render', async () => {
  const { storage } = await renderApp();
  expect(storage.readKeys).toContain('configs');
  expect(storage.readKeys).not.toContain('sessions');
});

it('restores the configuration after a restart', async () => {
  const { storage } = await renderApp();
  await pressControls('metronome-mode-loopFermata', 'metronome-beat-2-button');
  typeNumber(BPM_INPUT, '173');
  await pressInSheet('metronome-sound-button', 'sound-option-clave');
  screen.unmount();

  await renderApp({ storage: storage.clone() });

  expect(screen.getByTestId('metronome-mode-loopFermata')).toBeChecked();
  expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('173');
  expect(
    screen.getByRole('button', { name: 'Beat 2, muted' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Sound, Clave' }),
  ).toBeOnTheScreen();
});

it('counts measures, beats and time from the audio clock', async () => {
  const app = await renderApp();
  await pressControls(START);
  await app.advanceClock(61.2);
  expect(screen.getByTestId('metronome-measure-value')).toHaveTextContent('31');
  expect(screen.getByTestId('metronome-beats-value')).toHaveTextContent('123');
  expect(screen.getByTestId('metronome-time-value')).toHaveTextContent('1:01');
});

it('counts down the count-in, and hides it at the first beat', async () => {
  const app = await renderApp();
  act(
    () => void app.application.settings.updateSettings({ countInMeasures: 1 }),
  );
  await pressControls(START);
  await app.advanceClock(0.7);
  expect(screen.getByTestId('metronome-countdown-value')).toHaveTextContent(
    '3',
  );
  await app.advanceClock(1.4);
  expect(screen.queryByTestId('metronome-countdown')).toBeNull();
});

describe('a double tap', () => {
  it('on Start keeps playing', async () => {
    const app = await renderApp();
    await pressControls(START);
    await app.advanceClock(0.2);
    await pressControls(STOP);
    expect(app.clickEngine.isRunning).toBe(true);
  });

  it('on Stop saves one session and does not start another', async () => {
    const app = await renderApp();
    await pressControls(START);
    await app.advanceClock(6);
    await pressControls(STOP, START);
    expect(app.clickEngine.isRunning).toBe(false);
    expect(readStoredSessions(app)).toHaveLength(1);
  });
});

describe('after an interruption', () => {
  async function playUntilInterrupted() {
    const app = await renderApp();
    await pressControls(START);
    await app.advanceClock(6);
    act(() => app.clickEngine.emitInterruption('headphonesDisconnected'));
    return app;
  }

  it('says what happened', async () => {
    await playUntilInterrupted();
    expect(
      screen.getByText('Paused because your headphones disconnected.'),
    ).toBeOnTheScreen();
  });

  it('resumes the same session', async () => {
    const app = await playUntilInterrupted();
    await pressControls('metronome-resume-button');
    await app.advanceClock(4);
    await pressControls(STOP);
    expect(readStoredSessions(app)).toMatchObject([
      { activeSec: 10, completed: true },
    ]);
  });

  it('can stop without resuming', async () => {
    const app = await playUntilInterrupted();
    await pressControls(STOP);
    expect(screen.getByTestId(START)).toBeOnTheScreen();
    expect(readStoredSessions(app)).toMatchObject([
      { activeSec: 6, completed: false },
    ]);
  });
});

it('shows a hint until it is dismissed when the notification permission is refused', async () => {
  const app = await renderApp();
  app.localNotifications.permission = 'denied';
  await pressControls(START);
  expect(screen.getByTestId('notification-hint')).toBeOnTheScreen();
  await pressControls('notification-hint-dismiss-button');
  expect(screen.queryByTestId('notification-hint')).toBeNull();
});

describe('the setlist', () => {
  const PREVIOUS = 'metronome-previous-preset-button';
  const NEXT = 'metronome-next-preset-button';

  /** Leaves the second preset loaded. */
  async function renderSetlist() {
    const app = await renderApp();
    const { saveAsNew, updateCurrent } = app.application.metronomeConfigs;
    act(() => {
      saveAsNew('Scales');
      updateCurrent({ bpm: 72, mode: 'poly' });
      saveAsNew('Etude');
    });
    return app;
  }

  it('steps to the previous and the next preset', async () => {
    await renderSetlist();
    await pressControls(PREVIOUS);
    expect(screen.getByTestId('metronome-preset-name-value')).toHaveTextContent(
      'Scales',
    );
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('120');
    await pressControls(NEXT);
    expect(screen.getByTestId(BPM_INPUT)).toHaveDisplayValue('72');
  });

  it('disables the step past its end', async () => {
    await renderSetlist();
    expect(screen.getByTestId(NEXT)).toBeDisabled();
  });

  it('describes each preset by its mode', async () => {
    await renderSetlist();
    await pressControls('metronome-presets-button');
    expect(screen.getByText('Regular · 4 beats · Quarter')).toBeOnTheScreen();
    expect(screen.getByText('Poly Rhythm · 3:2')).toBeOnTheScreen();
  });
});

it('does not show a dismissed notification hint after a restart', async () => {
  const firstApp = await renderApp();
  firstApp.localNotifications.permission = 'denied';
  await pressControls(START, 'notification-hint-dismiss-button');
  screen.unmount();

  const app = await renderApp({ storage: firstApp.storage.clone() });
  app.localNotifications.permission = 'denied';
  await pressControls(START);

  expect(screen.queryByTestId('notification-hint')).toBeNull();
});
