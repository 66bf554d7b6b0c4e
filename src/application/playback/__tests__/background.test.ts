import { flushPromises } from '@test/flushPromises';
import { launchPlayback } from '@test/launchPlayback';
import {
  buildConfig,
  ONE_MINUTE_PLAN,
  SIX_SET_PLAN,
  TWO_SET_PLAN,
} from '@test/playbackFixtures';

import { playCadenceFor, playMetronomeFor } from './playbackSetup';

function runInBackground(plan = SIX_SET_PLAN) {
  const app = playCadenceFor(0, plan);
  app.appLifecycle.setActive(false);
  return app;
}

describe('with all timers stopped', () => {
  // Fake timers that are never advanced, which includes requestAnimationFrame where it exists.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('plays every set around a 600 s silent rest, ends and saves', () => {
    const app = runInBackground({ ...SIX_SET_PLAN, setCount: 2, restSec: 600 });
    app.advanceSec(962);
    expect(app.getClickTimes('woodblock')).toHaveLength(984);
    expect(app.getSessions()).toMatchObject([
      { activeSec: 960, completed: true },
    ]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('writes checkpoints', () => {
    const app = runInBackground();
    app.advanceSec(32);
    expect(app.relaunch().getSessions()).toMatchObject([{ activeSec: 30 }]);
  });
});

describe('the store', () => {
  it('is not written in the background', () => {
    const app = runInBackground();
    const listener = jest.fn();
    app.playbackStore.subscribe(listener);
    app.advanceSec(300);
    expect(listener).not.toHaveBeenCalled();
  });

  it('is current on return to the foreground', () => {
    const app = runInBackground();
    app.advanceSec(300);
    app.appLifecycle.setActive(true);
    expect(app.getState().position).toMatchObject({
      elapsedSec: 300,
      setNumber: 2,
    });
  });

  it('is not written by a frame that changes nothing', () => {
    const app = playMetronomeFor(0.1);
    const listener = jest.fn();
    app.playbackStore.subscribe(listener);
    app.advanceFramesSec(0.3);
    expect(listener).not.toHaveBeenCalled();
  });
});

it('verifies the output on return to the foreground', () => {
  const app = runInBackground();
  const verifyOutput = jest.spyOn(app.clickEngine, 'verifyOutput');
  app.appLifecycle.setActive(true);
  expect(verifyOutput).toHaveBeenCalledTimes(1);
});

describe('the media notification', () => {
  it('changes once per phase, with the set and the SPM', () => {
    const app = launchPlayback();
    const show = jest.spyOn(app.playbackNotification, 'show');
    app.startCadence({ ...SIX_SET_PLAN, setCount: 2 });
    app.appLifecycle.setActive(false);
    app.advanceSec(450);
    expect(
      show.mock.calls.map(([{ subtitle, canSkip }]) => [subtitle, canSkip]),
    ).toEqual([
      ['Set 1/2 · 164 SPM', true],
      ['Rest after set 1/2 · Next: 164 SPM', true],
      ['Set 2/2 · 164 SPM', false],
    ]);
  });

  it.each([
    [{}, 'Metronome'],
    [{ mode: 'poly' }, 'Poly Rhythm'],
    [{ name: 'Etude {{rate}} <1>' }, 'Etude {{rate}} <1>'],
  ] as const)('for %j has the title %s', (fields, title) => {
    expect(
      playMetronomeFor(0, fields).playbackNotification.content,
    ).toMatchObject({
      title,
      subtitle: '120 BPM',
    });
  });

  it('stays through a pause', () => {
    const app = playMetronomeFor(1);
    app.pause();
    expect(app.playbackNotification.content).toMatchObject({
      subtitle: 'Paused · 120 BPM',
      isPlaying: false,
    });
  });

  it('pauses, skips and resumes', () => {
    const app = runInBackground(TWO_SET_PLAN);
    app.playbackNotification.emitCommand('pause');
    expect(app.clickEngine.isRunning).toBe(false);

    app.playbackNotification.emitCommand('skip');
    app.playbackNotification.emitCommand('resume');
    expect(app.playbackNotification.content).toMatchObject({
      subtitle: 'Set 2/2 · 175 SPM',
      isPlaying: true,
    });
    expect(app.clickEngine.isRunning).toBe(true);
  });
});

describe('local notifications', () => {
  it('announce an interruption until playback resumes', () => {
    const app = runInBackground();
    app.clickEngine.emitInterruption('focusLoss');
    expect(app.localNotifications.content?.title).toBe('Paused by another app');

    app.resume();
    expect(app.localNotifications.content).toBeNull();
  });

  it('announce the end of a run until the app returns', () => {
    const app = runInBackground(ONE_MINUTE_PLAN);
    app.advanceSec(62);
    expect(app.localNotifications.content?.title).toBe('Run complete');

    app.appLifecycle.setActive(true);
    expect(app.localNotifications.content).toBeNull();
  });

  it('are not posted in the foreground', () => {
    const app = playCadenceFor(10, ONE_MINUTE_PLAN);
    app.clickEngine.emitInterruption('focusLoss');
    expect(app.localNotifications.content).toBeNull();
  });
});

describe('the notification permission', () => {
  it('does not delay the sound while the user decides', () => {
    const app = launchPlayback();
    app.localNotifications.requestPermission = () => new Promise(() => {});
    app.startMetronome(buildConfig());
    expect(app.clickEngine.isRunning).toBe(true);
  });

  it('is requested at the first Start only', async () => {
    const app = playMetronomeFor(1);
    await flushPromises();
    app.startCadence(ONE_MINUTE_PLAN);
    expect(app.localNotifications.permissionRequestCount).toBe(1);
  });

  it('is reported as denied until a later Start finds it granted', async () => {
    const app = launchPlayback();
    app.localNotifications.permission = 'denied';
    app.startMetronome(buildConfig());
    await flushPromises();
    expect(app.getState()).toMatchObject({
      status: 'playing',
      isNotificationDenied: true,
    });

    app.localNotifications.permission = 'granted';
    app.startCadence(ONE_MINUTE_PLAN);
    await flushPromises();
    expect(app.getState().isNotificationDenied).toBe(false);
  });
});

describe('settings during a session', () => {
  it('keep the screen awake only while playing', () => {
    const app = playMetronomeFor(1);
    expect(app.keepAwake.isEnabled).toBe(true);

    app.pause();
    expect(app.keepAwake.isEnabled).toBe(false);
  });

  it('release the screen at once', () => {
    const app = playMetronomeFor(1);
    app.updateSettings({ keepAwake: false });
    expect(app.keepAwake.isEnabled).toBe(false);
  });

  it('restart the output to play over other audio, and lose no click', () => {
    const app = playMetronomeFor(1);
    app.updateSettings({ mixWithOtherAudio: true });
    app.advanceSec(1);
    expect(app.clickEngine.lastStartOptions).toEqual({
      fromSec: 1,
      mixWithOtherAudio: true,
    });
    expect(app.getClickTimes()).toEqual([0, 0.5, 1, 1.5]);
  });
});
