import {
  buildConfig,
  buildPlan,
  ONE_MINUTE_PLAN,
  SHORT_RAMP_CONFIG,
} from '@test/playbackFixtures';

import { playCadenceFor, playMetronomeFor } from './playbackSetup';

describe('completed, after Stop', () => {
  it.each([
    ['Regular', 10, {}, true],
    [
      'an endless loop in its fermata',
      9,
      { mode: 'loopFermata', loopRepeats: null },
      true,
    ],
    ['a finite loop', 10, { mode: 'loopFermata' }, false],
    ['"Stop after"', 10, { measureLimit: 8 }, false],
    ['a ramp', 11.553, SHORT_RAMP_CONFIG, false],
    ['a ramp', 11.554, SHORT_RAMP_CONFIG, true],
  ] as const)('%s at %d s', (_name, timeSec, fields, completed) => {
    const app = playMetronomeFor(timeSec, fields);
    app.stop();
    expect(app.getSessions()).toMatchObject([
      { completed, endReason: 'stopped' },
    ]);
  });

  it.each([
    [{ measureLimit: 99 }, 'Regular', {}, false],
    [{ measureLimit: null }, '"Stop after"', { measureLimit: 99 }, true],
    [
      { loopRepeats: null },
      'a loop in its fermata',
      { mode: 'loopFermata', fermataSec: 30 },
      true,
    ],
    [{ rampEndBpm: 200 }, 'a ramp at its end BPM', SHORT_RAMP_CONFIG, false],
    [{ soundId: 'bell' }, 'a ramp at its end BPM', SHORT_RAMP_CONFIG, true],
  ] as const)('follows the edit %j of %s', (edit, _name, fields, completed) => {
    const app = playMetronomeFor(12.1, fields);
    app.updateMetronome(buildConfig({ ...fields, ...edit }));
    app.advanceSec(1);
    app.stop();
    expect(app.getSessions()).toMatchObject([{ completed }]);
  });

  it('is true for a ramp that plays a measure at its raised end BPM', () => {
    const app = playMetronomeFor(12, SHORT_RAMP_CONFIG);
    app.updateMetronome({ ...SHORT_RAMP_CONFIG, rampEndBpm: 115 });
    app.advanceSec(4);
    app.stop();
    expect(app.getSessions()).toMatchObject([
      { peakRate: 115, completed: true },
    ]);
  });

  it.each([
    ['a regular run', buildPlan(), true],
    ['a timed run', ONE_MINUTE_PLAN, false],
  ])('%s', (_name, plan, completed) => {
    const app = playCadenceFor(59, plan);
    app.stop();
    expect(app.getSessions()).toMatchObject([
      { completed, endReason: 'stopped' },
    ]);
  });
});

describe('automatic end', () => {
  it('saves at once and lets the finish chime play out', () => {
    const app = playCadenceFor(61.1, ONE_MINUTE_PLAN);
    expect(app.getState()).toMatchObject({
      status: 'idle',
      lastEndedSession: {
        tool: 'cadence',
        endReason: 'finished',
        saveResult: 'saved',
      },
    });
    expect(app.clickEngine.isRunning).toBe(true);
  });

  it('then releases the audio focus and hides the notification', () => {
    const app = playCadenceFor(61.6, ONE_MINUTE_PLAN);
    expect(app.clickEngine.hasAudioFocus).toBe(false);
    expect(app.playbackNotification.content).toBeNull();
  });

  it.each(['stop', 'pause'] as const)(
    'wins over a %s that comes before the next chunk event',
    command => {
      const app = playMetronomeFor(6.19, { bpm: 78, measureLimit: 2 });
      app[command]();
      expect(app.getState().status).toBe('idle');
      expect(app.getSessions()).toMatchObject([
        { endReason: 'finished', beats: 8 },
      ]);
    },
  );
});

describe('automatic end with an audio delay', () => {
  const settings = { audioDelayMs: 400 };

  it('waits until the end is heard', () => {
    const app = playCadenceFor(60.3, ONE_MINUTE_PLAN, settings);
    expect(app.getState().status).toBe('playing');
  });

  it.each(['stop', 'pause', 'handleRootUnmount', 'skipPhase'] as const)(
    'saves the exact totals after a %s within the delay',
    command => {
      const app = playCadenceFor(60.2, ONE_MINUTE_PLAN, settings);
      app[command]();
      app.advanceSec(1);
      expect(app.getSessions()).toMatchObject([
        { activeSec: 60, steps: 170, endReason: 'finished' },
      ]);
    },
  );
});
