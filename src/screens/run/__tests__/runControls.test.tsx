import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderCadence, renderRun } from '@test/cadenceScreens';
import {
  buildPlan,
  CADENCE_RAMP_PLAN,
  ONE_MINUTE_PLAN,
  SIX_SET_PLAN,
  TWO_SET_PLAN,
} from '@test/playbackFixtures';
import {
  advanceTimers,
  expectTexts,
  pressButton,
  pressControls,
} from '@test/renderApp';

describe('display', () => {
  it('shows the set, times, steps and next phase during work', async () => {
    const app = await renderRun(SIX_SET_PLAN);

    await app.advanceClock(600);

    expectTexts({
      'run-title': 'Set 3/6',
      'run-spm-value': '164',
      'run-caption': '2:00 left in set',
      'run-banner': 'Next: 1:30 rest',
      'run-elapsed-value': '10:00',
      'run-remaining-value': '15:30',
      'run-steps-value': '1,148',
    });
  });

  it.each([
    ['silent', null, 'REST'],
    ['cued', 120, 'REST120 SPM cue'],
  ])(
    'shows the banner and the time left in a %s rest',
    async (_title, restCueSpm, expectedBanner) => {
      const app = await renderRun({ ...SIX_SET_PLAN, restCueSpm });

      await app.advanceClock(228);

      expectTexts({
        'run-banner': expectedBanner,
        'run-rest-value': '0:42',
        'run-caption': 'Next: 164 SPM',
      });
    },
  );

  it('shows no REST banner between sets with a rest of 0', async () => {
    const app = await renderRun({ ...SIX_SET_PLAN, restSec: 0 });

    await app.advanceClock(180);

    expectTexts({
      'run-title': 'Set 2/6',
      'run-banner': 'Next: 3:00 at 164 SPM',
    });
  });

  it('follows the steps of a ramp', async () => {
    const app = await renderRun(CADENCE_RAMP_PLAN);

    await app.advanceClock(15);

    expectTexts({
      'run-spm-value': '159',
      'run-caption': 'Changes in 0:30',
      'run-banner': 'Next: 160 SPM',
    });
  });

  it('shows no remaining time and no Skip in a Regular run', async () => {
    await renderRun(buildPlan());

    expect(screen.queryByTestId('run-remaining-value')).toBeNull();
    expect(screen.queryByTestId('run-skip-button')).toBeNull();
  });

  it('shows a hint when the notification permission is refused', async () => {
    const app = await renderCadence();
    app.localNotifications.permission = 'denied';

    await pressControls('cadence-start-button');

    expect(screen.getByTestId('notification-hint')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  it('counts no time between Pause and Resume', async () => {
    const app = await renderRun(ONE_MINUTE_PLAN);
    await app.advanceClock(10);

    await pressButton('Pause');
    await app.advanceClock(20);
    expectTexts({ 'run-banner': 'Paused' });
    await pressButton('Resume');
    await app.advanceClock(5);

    expectTexts({ 'run-elapsed-value': '0:15' });
  });

  it.each([
    ['focusLoss', /call or another app/],
    ['headphonesDisconnected', /headphones disconnected/],
  ] as const)(
    'names the cause of a %s interruption and offers Resume',
    async (cause, expectedBanner) => {
      const app = await renderRun(SIX_SET_PLAN);

      act(() => app.clickEngine.emitInterruption(cause));

      expectTexts({ 'run-banner': expectedBanner });
      expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
    },
  );

  it('plays on Resume after the audio output failed to start', async () => {
    const app = await renderCadence();
    app.clickEngine.failNextStart();
    await pressControls('cadence-start-button');
    expectTexts({ 'run-banner': /the sound could not play/ });

    await pressButton('Resume');

    expect(app.clickEngine.isRunning).toBe(true);
  });

  it('skips a set and a rest without counting their time', async () => {
    const app = await renderRun(SIX_SET_PLAN);
    await app.advanceClock(60);

    await pressButton('Skip set');
    app.clock.advanceMs(1000);
    await pressButton('Skip rest');

    expectTexts({
      'run-title': 'Set 2/6',
      'run-elapsed-value': '1:00',
      'run-remaining-value': '21:00',
    });
  });

  it('skips one phase on a double tap', async () => {
    const app = await renderRun(SIX_SET_PLAN);

    await pressButton('Skip set');
    await app.advanceClock(0.15);
    await pressButton('Skip rest');

    expectTexts({ 'run-banner': 'REST' });
  });

  it('asks like Stop when the last set is skipped', async () => {
    const app = await renderRun(TWO_SET_PLAN);
    await app.advanceClock(40);

    await pressButton('Skip set');

    expect(screen.getByText('Stop this run?')).toBeOnTheScreen();
  });

  it('changes the current and the remaining sets by 1 SPM a press', async () => {
    const app = await renderRun(TWO_SET_PLAN);

    await pressButton('Increase SPM');
    await pressButton('Increase SPM');
    await pressButton('Decrease SPM');
    await app.advanceClock(1);

    expectTexts({
      'run-spm-value': '161',
      'run-banner': 'Next: 0:30 at 176 SPM',
    });
  });
});

describe('touch lock', () => {
  async function renderLockedRun() {
    await renderRun(SIX_SET_PLAN);
    await pressButton('Lock');
    return screen.getByRole('button', { name: 'Unlock' });
  }

  it('leaves Unlock as the only enabled control', async () => {
    const unlockButton = await renderLockedRun();

    expect(
      screen
        .getAllByRole('button', { disabled: false })
        .map(button => button === unlockButton),
    ).toEqual([true]);
  });

  it.each([
    [1100, false],
    [1200, true],
  ])('after a hold of %i ms, unlocked is %s', async (holdMs, isUnlocked) => {
    const unlockButton = await renderLockedRun();

    fireEvent(unlockButton, 'pressIn');
    await advanceTimers(holdMs);
    fireEvent(unlockButton, 'pressOut');
    await advanceTimers(2000);

    expect(screen.queryByTestId('run-pause-button') !== null).toBe(isUnlocked);
  });

  it.each(['accessibilityAction', 'accessibilityTap'])(
    "unlocks on a screen reader's %s",
    async eventName => {
      fireEvent(await renderLockedRun(), eventName);

      expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    },
  );
});
