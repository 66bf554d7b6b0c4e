import { render, screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';

import { App } from '@/App';
import { renderRun } from '@test/cadenceScreens';
import { ONE_MINUTE_PLAN, SIX_SET_PLAN } from '@test/playbackFixtures';
import { pressBackButton } from '@test/pressBackButton';
import {
  advanceTimers,
  expectTexts,
  pressButton,
  pressControls,
  readStoredSessions,
  type RenderedApp,
} from '@test/renderApp';

const stopRun = () => pressControls('run-stop-button', 'dialog-confirm-button');

const listStatusBarStyles = () =>
  screen.UNSAFE_getAllByType(StatusBar).map(bar => String(bar.props.barStyle));

async function unmountDuringRun() {
  const app = await renderRun(ONE_MINUTE_PLAN);
  await app.advanceClock(20);
  screen.unmount();
  return app;
}

async function mountRootAgain({ services }: RenderedApp) {
  render(<App services={services} />);
  await advanceTimers(17);
}

it('keeps playing under the stop dialog and after it is cancelled', async () => {
  const app = await renderRun(SIX_SET_PLAN);

  await pressButton('Stop');
  await app.advanceClock(10);
  await pressButton('Keep going');
  await app.advanceClock(10);

  expectTexts({ 'run-elapsed-value': '0:20' });
});

it('replaces Run with Summary after Stop', async () => {
  const app = await renderRun(SIX_SET_PLAN);
  await app.advanceClock(60);

  await stopRun();

  expectTexts({ 'summary-steps-value': '164' });
  expect(
    screen.queryByTestId('run-screen', { includeHiddenElements: true }),
  ).toBeNull();
});

it('closes the stop dialog when the run finishes under it', async () => {
  const app = await renderRun(ONE_MINUTE_PLAN);

  await pressButton('Stop');
  await app.advanceClock(60);

  expect(screen.queryByText('Stop this run?')).toBeNull();
  expectTexts({ 'summary-steps-value': '170' });
});

it('opens Summary for a run that could not be saved', async () => {
  const app = await renderRun(ONE_MINUTE_PLAN);
  app.storage.shouldFailWrite = key => key === 'sessions';

  await app.advanceClock(60);

  expect(readStoredSessions(app)).toEqual([]);
  expectTexts({ 'summary-steps-value': '170' });
});

it('returns to Cadence and says why after a run under 5 s', async () => {
  const app = await renderRun(SIX_SET_PLAN);
  await app.advanceClock(4.9);

  await stopRun();

  expect(screen.getByTestId('cadence-start-button')).toBeOnTheScreen();
  expectTexts({ 'toast-run-too-short': /shorter than 5 seconds/ });
});

it('starts a second run after the first has ended', async () => {
  await renderRun(SIX_SET_PLAN);
  await stopRun();

  await pressControls('cadence-start-button');

  expectTexts({ 'run-title': 'Set 1/6' });
  expect(screen.queryByTestId('toast-run-too-short')).toBeNull();
});

it('sets a light status bar only while Run is shown', async () => {
  await renderRun(SIX_SET_PLAN);
  expect(listStatusBarStyles()).toContain('light-content');

  await stopRun();

  expect(listStatusBarStyles()).not.toContain('light-content');
});

describe('when the root mounts again', () => {
  it('shows the paused run and says why it paused', async () => {
    await mountRootAgain(await unmountDuringRun());

    expectTexts({
      'run-banner': /when the app was closed/,
      'run-elapsed-value': '0:20',
    });
  });

  it('shows a run that was resumed from the notification', async () => {
    const app = await unmountDuringRun();
    app.playbackNotification.emitCommand('resume');

    await mountRootAgain(app);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('shows the Summary of a run that ended without the root, once', async () => {
    const app = await unmountDuringRun();
    app.playbackNotification.emitCommand('resume');
    app.clickEngine.advanceSec(45);

    await mountRootAgain(app);
    expectTexts({ 'summary-steps-value': '170' });
    screen.unmount();
    await mountRootAgain(app);

    expect(screen.queryByTestId('summary-steps-value')).toBeNull();
  });
});

if (Platform.OS === 'android') {
  it('asks like Stop on the back button', async () => {
    await renderRun(SIX_SET_PLAN);

    pressBackButton();

    expect(screen.getByText('Stop this run?')).toBeOnTheScreen();
  });

  it('ignores the back button while locked', async () => {
    await renderRun(SIX_SET_PLAN);
    await pressButton('Lock');

    pressBackButton();

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  it('still asks on the back button after the root has mounted again', async () => {
    await mountRootAgain(await unmountDuringRun());

    pressBackButton();

    expect(screen.getByText('Stop this run?')).toBeOnTheScreen();
  });
}
