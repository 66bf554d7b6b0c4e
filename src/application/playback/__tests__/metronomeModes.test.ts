import { launchPlayback } from '@test/launchPlayback';
import { buildConfig, SHORT_RAMP_CONFIG } from '@test/playbackFixtures';

import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';

import { playMetronomeFor } from './playbackSetup';

describe('Regular', () => {
  it('plays 10,380 beats in one hour at 173 BPM and the next at 3600 s', () => {
    const app = playMetronomeFor(3600, { bpm: 173 });
    expect(app.getPosition().beatCount).toBe(10_380);

    app.advanceSec(0.1);
    expect(app.clickEngine.playedClicks[10_380]!.timeSec).toBe(3600);
  });

  it('plays 100,080 sixteenths in one hour at 417 BPM', () => {
    const app = playMetronomeFor(3600, { bpm: 417, subdivision: 'sixteenth' });
    expect(app.clickEngine.playedClicks).toHaveLength(100_080);
  });

  it('plays 30 clicks and counts 10 beats in 10 s of triplets at 60 BPM', () => {
    const app = playMetronomeFor(10, { bpm: 60, subdivision: 'triplet' });
    expect(app.getClickTimes()).toHaveLength(30);
    expect(app.getPosition()).toMatchObject({
      beatCount: 10,
      measureNumber: 3,
      elapsedSec: 10,
    });
  });

  it('silences a muted beat with its subdivisions and still counts it', () => {
    const app = playMetronomeFor(2, {
      subdivision: 'eighth',
      accents: ['accent', 'mute', 'normal', 'normal'],
    });
    expect(app.getClickTimes()).toEqual([0, 0.25, 1, 1.25, 1.5, 1.75]);
    expect(app.getPosition().beatCount).toBe(4);
  });

  it('raises the pitch of an accent, and most on beat 1', () => {
    const app = playMetronomeFor(2, {
      accents: ['accent', 'normal', 'accent'],
    });
    expect(app.clickEngine.playedClicks.map(click => click.pitch)).toEqual([
      'downbeat',
      'normal',
      'accent',
      'normal',
    ]);
  });

  it('plays an accent louder than a beat, and a beat louder than a subdivision', () => {
    const app = playMetronomeFor(1, { subdivision: 'eighth' });
    const [accent, subdivision, beat] = app.clickEngine.playedClicks;
    expect(accent!.gain).toBeGreaterThan(beat!.gain);
    expect(beat!.gain).toBeGreaterThan(subdivision!.gain);
  });

  it.each(['regular', 'poly'] as const)(
    'ends %s after 8 measures, at 16 s with 32 beats',
    mode => {
      const app = playMetronomeFor(15.9, { mode, measureLimit: 8 });
      expect(app.getState().status).toBe('playing');

      app.advanceSec(0.1);
      expect(app.getSessions()).toMatchObject([
        { activeSec: 16, beats: 32, completed: true, endReason: 'finished' },
      ]);
    },
  );
});

describe('tempo ramps', () => {
  function listRates(config: MetronomeConfig) {
    const app = launchPlayback();
    const rates = new Set<number>();
    app.playbackStore.subscribe(state => rates.add(state.position.rate));
    app.startMetronome(config);
    app.advanceSec(60);
    return [...rates];
  }

  it('clamps the last step to the end BPM and holds it', () => {
    expect(listRates({ ...SHORT_RAMP_CONFIG, rampEndBpm: 112 })).toEqual([
      100, 105, 110, 112,
    ]);
  });

  it('steps down in a countdown ramp', () => {
    expect(
      listRates({
        ...SHORT_RAMP_CONFIG,
        mode: 'countdownRamp',
        rampEndBpm: 88,
      }),
    ).toEqual([100, 95, 90, 88]);
  });

  it.each([
    [4.799, 100, 105],
    [4.8, 105, 110],
    [9.371, 105, 110],
    [9.372, 110, null],
  ])('at %d s plays %d BPM and announces %s', (timeSec, rate, nextRate) => {
    const app = playMetronomeFor(timeSec, SHORT_RAMP_CONFIG);
    expect(app.getPosition()).toMatchObject({ rate, nextRate });
  });

  it('does not start a reversed ramp', () => {
    const app = playMetronomeFor(1, {
      mode: 'countdownRamp',
      rampStartBpm: 80,
      rampEndBpm: 100,
    });
    expect(app.getState().status).toBe('idle');
  });
});

describe('Poly Rhythm', () => {
  const threeAgainstTwo = {
    mode: 'poly',
    bpm: 60,
    beatsPerMeasure: 2,
    polyA: 3,
    polyB: 2,
  } as const;

  it('spaces each layer evenly and plays both at the start of a cycle', () => {
    const app = playMetronomeFor(2.1, threeAgainstTwo);
    expect(app.getClickTimes('woodblock')).toEqual([0, 0.667, 1.333, 2]);
    expect(app.getClickTimes('cowbell')).toEqual([0, 1, 2]);
  });

  it('counts base beats and ignores accents and subdivision', () => {
    const app = playMetronomeFor(10, {
      ...threeAgainstTwo,
      subdivision: 'sixteenth',
      accents: ['mute', 'mute'],
    });
    expect(app.getClickTimes('woodblock')).toHaveLength(15);
    expect(app.getClickTimes('cowbell')).toHaveLength(10);
    expect(app.getPosition().beatCount).toBe(10);
  });

  it('gives layer B another sound when layer A has its default', () => {
    const app = playMetronomeFor(0.1, {
      ...threeAgainstTwo,
      soundId: 'cowbell',
    });
    expect(app.clickEngine.playedClicks.map(click => click.soundId)).toEqual([
      'cowbell',
      'woodblock',
    ]);
  });
});

describe('Loop/Fermata', () => {
  const loop = {
    mode: 'loopFermata',
    loopMeasures: 2,
    fermataSec: 3,
    loopRepeats: 3,
  } as const;

  it('starts the repeats at 0, 7 and 14 s', () => {
    const clickTimes = playMetronomeFor(30, loop).getClickTimes();
    expect(clickTimes.filter((_, index) => index % 8 === 0)).toEqual([
      0, 7, 14,
    ]);
  });

  it('ends without a fermata after the last repeat', () => {
    expect(playMetronomeFor(18, loop).getSessions()).toMatchObject([
      { activeSec: 18, beats: 24, avgRate: 120, completed: true },
    ]);
  });

  it('counts the fermata down and keeps the tempo and counters', () => {
    expect(playMetronomeFor(12.5, loop).getPosition()).toMatchObject({
      segmentType: 'fermata',
      phaseRemainingSec: 2,
      phaseDurationSec: 3,
      repeatNumber: 2,
      repeatCount: 3,
      rate: 120,
      measureNumber: 4,
      beatCount: 16,
    });
  });

  it('repeats an endless loop past 99 plays', () => {
    expect(
      playMetronomeFor(701, { ...loop, loopRepeats: null }).getPosition(),
    ).toMatchObject({ repeatNumber: 101, repeatCount: null });
  });
});

describe('count-in', () => {
  function startWithCountIn(config = buildConfig()) {
    const app = launchPlayback({ settings: { countInMeasures: 2 } });
    app.startMetronome(config);
    return app;
  }

  it('is excluded from the totals', () => {
    const app = startWithCountIn();
    app.advanceSec(14);
    app.stop();
    expect(app.getSessions()).toMatchObject([{ activeSec: 10, beats: 20 }]);
  });

  it('counts its beats down', () => {
    const app = startWithCountIn();
    app.advanceSec(2.6);
    expect(app.getPosition()).toMatchObject({
      segmentType: 'countIn',
      countInRemaining: 3,
      beatCount: 0,
      measureNumber: 0,
    });
  });

  it.each([
    ['regular', 4],
    ['practiceRamp', 4.8],
    ['poly', 4],
    ['loopFermata', 4],
  ] as const)(
    'precedes %s with its own sound at the first tempo',
    (mode, expectedStartSec) => {
      const app = startWithCountIn(buildConfig({ mode }));
      app.advanceSec(5);
      expect(app.getClickTimes('countIn')).toHaveLength(8);
      expect(app.getClickTimes('woodblock')[0]).toBe(expectedStartSec);
    },
  );
});
