import { flushPromises } from '@test/flushPromises';
import { launchPlayback } from '@test/launchPlayback';
import { ONE_MINUTE_PLAN } from '@test/playbackFixtures';

import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import type { AppSettings } from '@/domain/settings/appSettings';

import { playCadenceFor, playMetronomeFor } from './playbackSetup';

function playFramesFor(
  durationSec: number,
  fields: Partial<MetronomeConfig> = {},
  settings: Partial<AppSettings> = {},
) {
  const app = playMetronomeFor(0, fields, {
    flash: true,
    vibrate: true,
    ...settings,
  });
  app.advanceFramesSec(durationSec);
  return app;
}

describe('the beat row', () => {
  it('lights every beat once, and no subdivision', () => {
    const { beatEvents } = playFramesFor(2.4, { subdivision: 'sixteenth' });
    expect(beatEvents.map(event => event.index)).toEqual([0, 1, 2, 3, 0]);
    expect(beatEvents[0]).toMatchObject({
      lane: 'beat',
      intervalSec: 0.5,
      level: 'accent',
    });
  });

  it('lights a muted beat without a flash or a vibration', () => {
    const app = playFramesFor(0.9, { accents: ['normal', 'mute'] });
    expect(app.beatEvents[1]).toMatchObject({
      level: 'mute',
      shouldFlash: false,
    });
    expect(app.haptics.beats).toHaveLength(1);
  });

  it("goes dark, with the vibration, in the gap trainer's muted measure", () => {
    const app = playFramesFor(6, { mutedMeasureCount: 1 });
    expect(app.beatEvents.map(event => event.clockSec).slice(7)).toEqual([
      3.5, 6,
    ]);
    expect(app.haptics.beats).toHaveLength(9);
  });

  it('marks the count-in', () => {
    const { beatEvents } = playFramesFor(2, {}, { countInMeasures: 1 });
    expect(beatEvents.map(event => event.isCountIn)).toEqual([
      true,
      true,
      true,
      true,
      false,
    ]);
  });

  it('does not repeat a beat after a resume', () => {
    const app = playFramesFor(0.6);
    app.pause();
    app.resume();
    app.advanceFramesSec(0.5);
    expect(app.beatEvents.map(event => event.index)).toEqual([0, 1, 2]);
  });
});

describe('the poly lanes', () => {
  it.each([
    ['a', {}, [0, 1, 2]],
    ['b', {}, [0, 1]],
    ['b', { isPolyBMuted: true }, []],
  ])('light layer %s with %j at %j', (lane, mutes, expectedIndexes) => {
    const { beatEvents } = playFramesFor(1.9, { mode: 'poly', ...mutes });
    expect(
      beatEvents.filter(event => event.lane === lane).map(event => event.index),
    ).toEqual(expectedIndexes);
  });
});

describe('the flash', () => {
  it.each([
    [180, 1],
    [181, 2],
    [360, 2],
    [420, 3],
  ])('at %d BPM is on one beat in %d', (bpm, stride) => {
    const { beatEvents } = playFramesFor(3, { bpm });
    expect(beatEvents.length).toBeGreaterThanOrEqual(bpm / 20);
    expect(beatEvents.map(event => event.shouldFlash)).toEqual(
      beatEvents.map((_, index) => index % stride === 0),
    );
  });

  it('is off without its setting', () => {
    expect(playFramesFor(0.1, {}, { flash: false }).beatEvents).toMatchObject([
      { shouldFlash: false },
    ]);
  });
});

describe('vibration', () => {
  it('marks accents and skips subdivisions', () => {
    expect(playFramesFor(0.9, { subdivision: 'eighth' }).haptics.beats).toEqual(
      [{ isAccented: true }, { isAccented: false }],
    );
  });

  it('follows the base beats that a poly layer plays', () => {
    expect(playFramesFor(1.9, { mode: 'poly' }).haptics.beats).toHaveLength(2);
  });

  it('follows the steps of a run', () => {
    const app = playCadenceFor(0, ONE_MINUTE_PLAN, { vibrate: true });
    app.advanceFramesSec(1);
    expect(app.haptics.beats).toHaveLength(3);
  });

  it('is off without its setting', () => {
    expect(playFramesFor(1, {}, { vibrate: false }).haptics.beats).toEqual([]);
  });

  it('is off in the background', () => {
    const app = playMetronomeFor(0, {}, { vibrate: true });
    app.appLifecycle.setActive(false);
    app.advanceFramesSec(1);
    expect(app.haptics.beats).toEqual([]);
  });

  it('skips a stale beat, as does the flash', () => {
    const app = playMetronomeFor(10.3, {}, { vibrate: true, flash: true });
    app.updatePosition();
    expect(app.haptics.beats).toEqual([]);
    expect(app.beatEvents).toMatchObject([{ shouldFlash: false }]);
  });
});

describe('an audio delay of 200 ms', () => {
  it('lights the click at 1.000 s at 1.200 s', () => {
    const { beatEvents } = playFramesFor(
      1.3,
      { bpm: 60 },
      { audioDelayMs: 200 },
    );
    expect(beatEvents.map(event => event.clockSec)).toEqual([0.2, 1.2]);
  });

  it('delays the counters and the vibration', () => {
    const app = playFramesFor(1.18, { bpm: 60 }, { audioDelayMs: 200 });
    expect(app.getPosition()).toMatchObject({ beatCount: 1, elapsedSec: 0 });
    expect(app.haptics.beats).toHaveLength(1);
  });

  it('does not change the totals', () => {
    expect(
      playCadenceFor(61, ONE_MINUTE_PLAN, { audioDelayMs: 200 }).getSessions(),
    ).toMatchObject([{ activeSec: 60, steps: 170 }]);
  });
});

describe('the calibration beat', () => {
  function calibrateFor(durationSec: number, app = launchPlayback()) {
    app.startCalibration();
    app.advanceFramesSec(durationSec);
    return app;
  }

  it('sounds and lights', () => {
    const app = calibrateFor(2.5);
    expect(app.getClickTimes()).toEqual([0, 1, 2]);
    expect(app.beatEvents).toHaveLength(3);
  });

  it('creates no session, checkpoint or notification', () => {
    const app = calibrateFor(12);
    expect(app.getState()).toMatchObject({
      status: 'idle',
      isCalibrating: true,
    });
    expect(app.playbackNotification.content).toBeNull();
    expect(app.localNotifications.permissionRequestCount).toBe(0);
    expect(app.relaunch().getSessions()).toEqual([]);
  });

  it('leaves a playing session alone', () => {
    const app = calibrateFor(1, playMetronomeFor(1));
    app.stopCalibration();
    app.advanceSec(1);
    expect(app.getPosition().beatCount).toBe(6);
  });

  it('yields to a paused session that resumes', () => {
    const app = playMetronomeFor(10);
    app.pause();
    calibrateFor(3, app).resume();
    app.advanceSec(1);
    expect(app.getState()).toMatchObject({
      isCalibrating: false,
      position: { beatCount: 22 },
    });
  });

  it('stops in the background', () => {
    const app = calibrateFor(1);
    app.appLifecycle.setActive(false);
    expect(app.clickEngine.hasAudioFocus).toBe(false);
  });

  it('reports a failed start', async () => {
    const app = launchPlayback();
    app.clickEngine.failNextStart();
    app.startCalibration();
    await flushPromises();
    expect(app.getState().isCalibrating).toBe(false);
    expect(app.getNotices()).toEqual([{ type: 'audioFailed' }]);
  });
});
