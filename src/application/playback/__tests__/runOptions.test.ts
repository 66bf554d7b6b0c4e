import {
  buildCustomPlan,
  buildPlan,
  SIX_SET_PLAN,
  TWO_SET_PLAN,
} from '@test/playbackFixtures';

import { playCadenceFor } from './playbackSetup';

describe('adjusting the cadence', () => {
  it('shows the new rate at once', () => {
    const app = playCadenceFor(10, TWO_SET_PLAN);
    app.adjustCadence(1);
    expect(app.getState()).toMatchObject({
      spmOffset: 1,
      position: { rate: 161, nextPhase: { rate: 176 } },
    });
  });

  it('counts the steps at the rates played', () => {
    const app = playCadenceFor(
      59.7,
      buildPlan({ mode: 'timed', targetSpm: 120, durationSec: 180 }),
    );
    for (let count = 0; count < 6; count++) app.adjustCadence(1);
    app.advanceSec(120.3);
    expect(app.getSessions()).toMatchObject([
      { activeSec: 180, steps: 120 + 2 * 126, avgRate: 124, peakRate: 126 },
    ]);
  });

  it('changes the next set and not the cue during a rest', () => {
    const app = playCadenceFor(200, { ...SIX_SET_PLAN, restCueSpm: 120 });
    app.adjustCadence(-1);
    expect(app.getPosition()).toMatchObject({
      rate: 120,
      nextPhase: { rate: 163 },
    });
  });

  it('stops at 230 SPM, so that one step back is audible', () => {
    const app = playCadenceFor(1, buildPlan({ targetSpm: 229 }));
    ([1, 1, 1, -1] as const).forEach(deltaSpm => app.adjustCadence(deltaSpm));
    expect(app.getPosition().rate).toBe(229);
  });

  it('steps down at once in a set that earlier steps pushed past 230 SPM', () => {
    const app = playCadenceFor(
      1,
      buildCustomPlan([
        { spm: 200, durationSec: 30 },
        { spm: 229, durationSec: 30 },
      ]),
    );
    ([1, 1, 1] as const).forEach(deltaSpm => app.adjustCadence(deltaSpm));
    app.advanceSec(35);
    app.adjustCadence(-1);
    expect(app.getPosition().rate).toBe(229);
  });

  it('does not repeat the chime of the current set', () => {
    const app = playCadenceFor(31, TWO_SET_PLAN);
    app.adjustCadence(1);
    app.advanceSec(5);
    expect(app.getClickTimes('workChime')).toEqual([30]);
  });
});

describe('ticks before the end of a rest', () => {
  it('are three, and are not steps', () => {
    const app = playCadenceFor(270, SIX_SET_PLAN);
    expect(app.getClickTimes('restEndTick')).toEqual([267, 268, 269]);
    expect(app.getPosition().stepCount).toBe(492);
  });

  it('leave the chime of a short rest alone', () => {
    expect(
      playCadenceFor(190, { ...SIX_SET_PLAN, restSec: 2 }).getClickTimes(
        'restEndTick',
      ),
    ).toEqual([181]);
  });

  it('can be turned off', () => {
    expect(
      playCadenceFor(270, {
        ...SIX_SET_PLAN,
        hasRestEndTicks: false,
      }).getClickTimes('restEndTick'),
    ).toEqual([]);
  });
});

describe('start countdown', () => {
  const plan = { ...TWO_SET_PLAN, startCountdownSec: 5 } as const;

  it('ticks each second, and the first step follows without a chime', () => {
    const app = playCadenceFor(5.1, plan);
    expect(app.getClickTimes('countIn')).toEqual([0, 1, 2, 3, 4]);
    expect(app.getClickTimes().slice(5)).toEqual([5]);
  });

  it('shows the seconds left and the first set', () => {
    expect(playCadenceFor(2.5, plan).getPosition()).toMatchObject({
      segmentType: 'countIn',
      countInRemaining: 3,
      rate: 160,
      elapsedSec: 0,
      remainingSec: 60,
      canSkip: false,
    });
  });

  it('is excluded from the totals', () => {
    expect(playCadenceFor(65, plan).getSessions()).toMatchObject([
      { activeSec: 60, steps: 168 },
    ]);
  });

  it('keeps its length when the cadence is adjusted', () => {
    const app = playCadenceFor(1.2, plan);
    app.adjustCadence(1);
    app.advanceSec(3.9);
    expect(app.getClickTimes()).toEqual([0, 1, 2, 3, 4, 5]);
  });
});
