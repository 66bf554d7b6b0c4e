import {
  buildPlan,
  CADENCE_RAMP_PLAN,
  ONE_MINUTE_PLAN,
  SIX_SET_PLAN,
  TWO_SET_PLAN,
} from '@test/playbackFixtures';

import { playCadenceFor } from './playbackSetup';

describe('totals', () => {
  it.each([
    [
      'a timed run',
      ONE_MINUTE_PLAN,
      { activeSec: 60, steps: 170, avgRate: 170 },
    ],
    [
      'silent rests',
      SIX_SET_PLAN,
      { activeSec: 1530, steps: 2952, avgRate: 164 },
    ],
    [
      'cued rests',
      { ...SIX_SET_PLAN, restCueSpm: 120 },
      { activeSec: 1530, steps: 3852, avgRate: 164 },
    ],
    [
      'custom sets',
      TWO_SET_PLAN,
      { activeSec: 60, steps: 168, avgRate: 167.5, peakRate: 175 },
    ],
    [
      'a ramp',
      CADENCE_RAMP_PLAN,
      { activeSec: 360, steps: 984, avgRate: 164, peakRate: 170 },
    ],
  ])('ends %s by itself with its exact totals', (_name, plan, expected) => {
    const app = playCadenceFor(expected.activeSec, plan);
    expect(app.getSessions()).toMatchObject([
      { ...expected, completed: true, endReason: 'finished' },
    ]);
  });

  it('rounds the steps of 50 sets once', () => {
    const app = playCadenceFor(1500, {
      ...SIX_SET_PLAN,
      setCount: 50,
      workSec: 30,
      restSec: 0,
      targetSpm: 161,
    });
    expect(app.getSessions()[0]!.steps).toBe(4025);
    expect(app.getClickTimes('woodblock')).toHaveLength(4025);
  });

  it('reports the peak that was played, not the planned one', () => {
    const app = playCadenceFor(20, TWO_SET_PLAN);
    app.stop();
    expect(app.getSessions()[0]!.peakRate).toBe(160);
  });
});

describe('rate changes', () => {
  it('plays the 81st of 168 clicks on the boundary between two sets', () => {
    const clickTimes = playCadenceFor(62, TWO_SET_PLAN).getClickTimes(
      'woodblock',
    );
    expect(clickTimes).toHaveLength(168);
    expect(clickTimes[80]).toBe(30);
  });

  it('changes a ramp by 1 SPM at 15, 45 ... 345 s', () => {
    const app = playCadenceFor(0, CADENCE_RAMP_PLAN);
    const changeTimesSec: number[] = [];
    app.playbackStore.subscribe(({ position }, previous) => {
      if (position.rate === previous.position.rate + 1)
        changeTimesSec.push(position.elapsedSec);
    });
    app.advanceSec(360);
    expect(changeTimesSec).toEqual(
      Array.from({ length: 12 }, (_, index) => 15 + 30 * index),
    );
  });

  it("has no interval in a ramp shorter than the fastest rate's", () => {
    const clicks = playCadenceFor(360, CADENCE_RAMP_PLAN).clickEngine
      .playedClicks;
    const intervalsSec = clicks
      .slice(1)
      .map((click, index) => click.timeSec - clicks[index]!.timeSec);
    expect(Math.min(...intervalsSec)).toBeCloseTo(0.353, 3);
  });

  it('puts the first click after a rest on the boundary', () => {
    const app = playCadenceFor(11.1, {
      ...SIX_SET_PLAN,
      workSec: 7,
      restSec: 4,
    });
    expect(app.getClickTimes('woodblock').slice(-2)).toEqual([6.951, 11]);
  });

  const cuedPlan = { ...SIX_SET_PLAN, targetSpm: 120, workSec: 5, restSec: 2 };

  it('drops a cue click less than one work interval before the set', () => {
    const app = playCadenceFor(7.1, { ...cuedPlan, restCueSpm: 100 });
    expect(app.getClickTimes('woodblock').slice(10)).toEqual([5, 5.6, 6.2, 7]);
  });

  it('keeps a cue click exactly one work interval before the set', () => {
    const app = playCadenceFor(7.1, { ...cuedPlan, restCueSpm: 80 });
    expect(app.getClickTimes('woodblock').slice(10)).toEqual([5, 5.75, 6.5, 7]);
  });
});

describe('chimes', () => {
  it('falls into rest, rises into work and is absent at time 0', () => {
    const app = playCadenceFor(1532, SIX_SET_PLAN);
    expect(app.getClickTimes('restChime')).toEqual([180, 450, 720, 990, 1260]);
    expect(app.getClickTimes('workChime')).toEqual([270, 540, 810, 1080, 1350]);
    expect(app.getClickTimes('finishChime')).toEqual([1530]);
  });

  it('plays once per boundary without rests', () => {
    const app = playCadenceFor(182, {
      ...SIX_SET_PLAN,
      setCount: 3,
      workSec: 60,
      restSec: 0,
    });
    expect(app.getClickTimes('workChime')).toEqual([60, 120]);
    expect(app.getClickTimes('restChime')).toEqual([]);
  });

  it('does not mark the steps of a ramp', () => {
    expect(
      playCadenceFor(100, CADENCE_RAMP_PLAN).getClickTimes('workChime'),
    ).toEqual([]);
  });
});

describe('position', () => {
  it('describes a set', () => {
    expect(playCadenceFor(648.5, SIX_SET_PLAN).getPosition()).toMatchObject({
      segmentType: 'work',
      rate: 164,
      elapsedSec: 648,
      remainingSec: 882,
      phaseRemainingSec: 72,
      phaseDurationSec: 180,
      setNumber: 3,
      setCount: 6,
      stepCount: 1281,
      nextPhase: { phaseType: 'rest', rate: 0, durationSec: 90 },
      canSkip: true,
    });
  });

  it('describes a rest', () => {
    expect(playCadenceFor(768, SIX_SET_PLAN).getPosition()).toMatchObject({
      segmentType: 'rest',
      rate: 0,
      phaseRemainingSec: 42,
      setNumber: 3,
      nextPhase: { phaseType: 'work', rate: 164 },
    });
  });

  it('has no remaining time and no sets in a regular run', () => {
    expect(playCadenceFor(10, buildPlan()).getPosition()).toMatchObject({
      remainingSec: null,
      phaseRemainingSec: null,
      setNumber: null,
      canSkip: false,
    });
  });
});

describe('skip', () => {
  it('counts nothing for the skipped time', () => {
    const app = playCadenceFor(330, SIX_SET_PLAN);
    app.skipPhase();
    app.advanceSec(1200);
    expect(app.getSessions()).toMatchObject([
      { activeSec: 1410, steps: 2624, completed: true },
    ]);
  });

  it("moves to the next phase's offset in the profile", () => {
    const app = playCadenceFor(330, SIX_SET_PLAN);
    app.skipPhase();
    expect(app.getState().position).toMatchObject({
      segmentType: 'rest',
      elapsedSec: 330,
      remainingSec: 1080,
      profileOffsetSec: 450,
    });
  });

  it('starts the next set with its chime and a click', () => {
    const app = playCadenceFor(200.25, SIX_SET_PLAN);
    app.skipPhase();
    app.advanceSec(0.1);
    expect(app.getClickTimes('workChime')).toEqual([200.25]);
    expect(app.getClickTimes('woodblock').at(-1)).toBe(200.25);
  });

  it('skips several phases while paused and stays paused', () => {
    const app = playCadenceFor(10, SIX_SET_PLAN);
    app.pause();
    app.skipPhase();
    app.skipPhase();
    expect(app.getState()).toMatchObject({
      status: 'paused',
      position: { segmentType: 'work', setNumber: 2 },
    });
  });

  it('does nothing in the last set', () => {
    const app = playCadenceFor(40, TWO_SET_PLAN);
    app.skipPhase();
    expect(app.getPosition()).toMatchObject({
      isLastPhase: true,
      remainingSec: 20,
    });
  });

  it('does nothing in a mode without sets', () => {
    const app = playCadenceFor(5, CADENCE_RAMP_PLAN);
    app.skipPhase();
    expect(app.getPosition().remainingSec).toBe(355);
  });
});
