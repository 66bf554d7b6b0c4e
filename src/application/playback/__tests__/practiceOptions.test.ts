import { buildConfig, SHORT_RAMP_CONFIG } from '@test/playbackFixtures';

import { playMetronomeFor } from './playbackSetup';

describe('gap trainer', () => {
  it('is silent from 4 to 6 s with 2 audible measures and 1 muted, and keeps counting', () => {
    const app = playMetronomeFor(6, {
      audibleMeasureCount: 2,
      mutedMeasureCount: 1,
    });
    expect(app.getPosition().beatCount).toBe(12);

    app.advanceSec(0.1);
    expect(app.getClickTimes().slice(7)).toEqual([3.5, 6]);
  });
});

describe('swing', () => {
  it.each([
    ['eighth', [0, 0.335]],
    ['sixteenth', [0, 0.1675, 0.25, 0.4175]],
    ['triplet', [0, 1 / 6, 2 / 6]],
  ] as const)(
    'at 67%% plays a beat of %s notes at their exact times',
    (subdivision, expectedTimes) => {
      const { playedClicks } = playMetronomeFor(0.5, {
        subdivision,
        swingPercent: 67,
      }).clickEngine;
      expect(playedClicks.map(click => click.timeSec)).toEqual(
        expectedTimes.map(timeSec => expect.closeTo(timeSec, 9) as number),
      );
    },
  );
});

describe('poly layer mute', () => {
  it.each([
    [{ isPolyAMuted: true }, ['b', 'b']],
    [{ isPolyBMuted: true }, ['a', 'a', 'a']],
    [{ isPolyAMuted: true, isPolyBMuted: true }, []],
  ])('with %j plays %j and counts on', (mutes, expectedLayers) => {
    const app = playMetronomeFor(2, { mode: 'poly', ...mutes });
    expect(app.clickEngine.playedClicks.map(click => click.layer)).toEqual(
      expectedLayers,
    );
    expect(app.getPosition().beatCount).toBe(4);
  });
});

describe('ramp hold', () => {
  it('keeps the tempo past the end of its step', () => {
    const app = playMetronomeFor(1, SHORT_RAMP_CONFIG);
    app.holdRamp(true);
    app.advanceSec(30);
    expect(app.getState()).toMatchObject({
      isRampHeld: true,
      position: { rate: 100, nextRate: null },
    });
  });

  it('steps at the first measure after the release', () => {
    const app = playMetronomeFor(1, SHORT_RAMP_CONFIG);
    app.holdRamp(true);
    app.advanceSec(9);
    app.holdRamp(false);
    app.advanceSec(1.999);
    expect(app.getPosition().rate).toBe(100);

    app.advanceSec(0.001);
    expect(app.getPosition().rate).toBe(105);
  });

  it('does not carry over to the next session', () => {
    const app = playMetronomeFor(1, SHORT_RAMP_CONFIG);
    app.holdRamp(true);
    app.stop();
    app.startMetronome(SHORT_RAMP_CONFIG);
    app.advanceSec(5);
    expect(app.getState()).toMatchObject({
      isRampHeld: false,
      position: { rate: 105 },
    });
  });
});

describe('ramp step back', () => {
  it('plays a full previous step from the next measure', () => {
    const app = playMetronomeFor(5, SHORT_RAMP_CONFIG);
    app.stepRampBack();
    expect(app.getPosition()).toMatchObject({ rate: 105, nextRate: 100 });

    // The measure at 105 BPM ends at 7.086 s, and two at 100 BPM take 4.8 s.
    const rates = [2.08, 0.01, 4.79, 0.01].map(durationSec => {
      app.advanceSec(durationSec);
      return app.getPosition().rate;
    });
    expect(rates).toEqual([105, 100, 100, 105]);
  });

  it.each([
    [1, 110],
    [2, 105],
    [9, 100],
  ])(
    '%d times from a clamped end of 112 BPM gives %d BPM',
    (pressCount, expectedRate) => {
      const app = playMetronomeFor(14, {
        ...SHORT_RAMP_CONFIG,
        rampEndBpm: 112,
      });
      for (let count = 0; count < pressCount; count++) app.stepRampBack();
      app.advanceSec(2.5);
      expect(app.getPosition().rate).toBe(expectedRate);
    },
  );

  it('raises the tempo of a countdown ramp', () => {
    const app = playMetronomeFor(5, {
      ...SHORT_RAMP_CONFIG,
      mode: 'countdownRamp',
      rampEndBpm: 80,
    });
    app.stepRampBack();
    app.advanceSec(3);
    expect(app.getPosition().rate).toBe(100);
  });

  it('keeps a ramp completed that had played a measure at its end BPM', () => {
    const app = playMetronomeFor(12, SHORT_RAMP_CONFIG);
    app.stepRampBack();
    app.advanceSec(3);
    app.stop();
    expect(app.getSessions()[0]!.completed).toBe(true);
  });
});

describe('continuing a ramp', () => {
  function stopRampAt(timeSec: number) {
    const app = playMetronomeFor(timeSec, SHORT_RAMP_CONFIG);
    app.stop();
    return app;
  }

  it('starts at the tempo reached and ramps on', () => {
    const app = stopRampAt(6);
    expect(app.getState().rampReachedBpm).toBe(105);

    app.continueRamp(SHORT_RAMP_CONFIG);
    expect(app.getPosition().rate).toBe(105);

    app.advanceSec(4.6);
    expect(app.getPosition().rate).toBe(110);
  });

  it('is not offered after Stop while the edited ramp is invalid', () => {
    const app = playMetronomeFor(6, SHORT_RAMP_CONFIG);
    app.updateMetronome({ ...SHORT_RAMP_CONFIG, rampEndBpm: 90 });
    app.stop();
    expect(app.getState().rampReachedBpm).toBeNull();
  });

  it('is not offered from the start BPM', () => {
    expect(stopRampAt(2).getState().rampReachedBpm).toBeNull();
  });

  it.each([
    [{ soundId: 'bell' }, 105],
    [{ rampStartBpm: 106 }, null],
    [{ mode: 'regular' }, null],
    [{ mode: 'countdownRamp', rampStartBpm: 110, rampEndBpm: 100 }, null],
    [{ presetId: 'another-preset' }, null],
  ] as const)('after the edit %j offers %s', (edit, expectedBpm) => {
    const app = stopRampAt(6);
    app.updateMetronome(buildConfig({ ...SHORT_RAMP_CONFIG, ...edit }));
    expect(app.getState().rampReachedBpm).toBe(expectedBpm);
  });
});
