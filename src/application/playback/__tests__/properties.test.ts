import type { LaunchedPlayback } from '@test/launchPlayback';
import fc from 'fast-check';

import { summarizePlan } from '@/domain/cadence/planSummary';
import { sessionSchema } from '@/domain/history/session';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';

import {
  configArbitrary,
  durationSecArbitrary,
  planArbitrary,
  PROPERTY_OPTIONS,
} from './arbitraries';
import { playCadenceFor, playMetronomeFor } from './playbackSetup';

type Command = (app: LaunchedPlayback) => void;

/** `name` is what fast-check prints for a counterexample. */
function nameCommand(name: string, command: Command) {
  return Object.assign(command, { [fc.toStringMethod]: () => name });
}

const pauseAndResume = nameCommand('pauseAndResume', app => {
  app.pause();
  app.resume();
});
const unmountRoot = nameCommand('unmountRoot', app => app.handleRootUnmount());
const rampCommands = [
  nameCommand('hold', app => app.holdRamp(true)),
  nameCommand('release', app => app.holdRamp(false)),
  nameCommand('stepBack', app => app.stepRampBack()),
];
const adjustCommands = [
  nameCommand('faster', app => app.adjustCadence(1)),
  nameCommand('slower', app => app.adjustCadence(-1)),
];

function buildScriptArbitrary(command: fc.Arbitrary<Command>) {
  return fc.array(fc.tuple(durationSecArbitrary, command), {
    maxLength: 25,
    size: 'max',
  });
}

function playScript(app: LaunchedPlayback, script: [number, Command][]) {
  for (const [durationSec, command] of script) {
    app.advanceSec(durationSec);
    command(app);
  }
}

/** Edits every field but the mode. */
function buildEditArbitrary(configs: fc.Arbitrary<MetronomeConfig>) {
  const edit = configs.map(config =>
    nameCommand(`edit ${JSON.stringify(config)}`, app => {
      const playing = app.getState().config;
      if (playing) app.updateMetronome({ ...config, mode: playing.mode });
    }),
  );
  return fc.oneof(edit, edit, fc.constantFrom(pauseAndResume, ...rampCommands));
}

function listIntervalsSec(clicks: { timeSec: number }[]) {
  return clicks
    .slice(1)
    .map((click, index) => click.timeSec - clicks[index]!.timeSec);
}

describe('a metronome under random live edits', () => {
  /** Layer A sounds on every beat. */
  const audibleConfigArbitrary = configArbitrary.map(config => ({
    ...config,
    accents: config.accents.filter(level => level !== 'mute'),
    mutedMeasureCount: 0,
    isPolyAMuted: false,
    beatsPerMeasure: Math.min(config.beatsPerMeasure, 4),
    polyA: 12,
  }));
  const audibleEditArbitrary = buildEditArbitrary(audibleConfigArbitrary);

  function assertPlayedBeats(
    check: (
      app: LaunchedPlayback,
      beats: LaunchedPlayback['clickEngine']['playedClicks'],
    ) => void,
  ) {
    fc.assert(
      fc.property(
        audibleConfigArbitrary,
        buildScriptArbitrary(audibleEditArbitrary),
        (config, script) => {
          const app = playMetronomeFor(0, config);
          playScript(app, script);
          check(
            app,
            app.clickEngine.playedClicks.filter(
              click => click.beatIndex !== null && click.layer === 'a',
            ),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  }

  it('plays each layer in strictly ascending time', () => {
    fc.assert(
      fc.property(
        configArbitrary,
        fc.integer({ min: 0, max: 2 }),
        buildScriptArbitrary(buildEditArbitrary(configArbitrary)),
        (config, countInMeasures, script) => {
          const app = playMetronomeFor(0, config, { countInMeasures });
          playScript(app, script);
          const clicks = app.clickEngine.playedClicks;
          expect(Math.min(...listIntervalsSec(clicks))).toBeGreaterThanOrEqual(
            0,
          );
          for (const layer of ['a', 'b', 'cue']) {
            const layerClicks = clicks.filter(click => click.layer === layer);
            expect(Math.min(...listIntervalsSec(layerClicks))).toBeGreaterThan(
              0.0005,
            );
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('loses and doubles no beat', () => {
    assertPlayedBeats((_app, beats) => {
      expect(beats.map(beat => beat.beatIndex)).toEqual(
        beats.map((_, index) => index),
      );
    });
  });

  it('counts the beats that it played', () => {
    assertPlayedBeats((app, beats) => {
      const { beatCount } = app.getPosition();
      if (app.getState().status !== 'idle')
        expect(beatCount).toBe(beats.length);
      app.stop();
      app
        .getSessions()
        .forEach(session => expect(session.beats).toBe(beats.length));
    });
  });
});

describe('a run', () => {
  const finitePlanArbitrary = planArbitrary.filter(
    plan => plan.mode !== 'regular',
  );
  const LONGEST_RUN_SEC = 165;

  it('plays the totals of its preview, however it is paused', () => {
    fc.assert(
      fc.property(
        finitePlanArbitrary,
        buildScriptArbitrary(fc.constant(pauseAndResume)),
        (plan, script) => {
          const app = playCadenceFor(0, plan);
          playScript(app, script);
          app.advanceSec(LONGEST_RUN_SEC);
          const { totalSec, stepCount } = summarizePlan(plan);
          expect(app.getSessions()).toMatchObject([
            { activeSec: totalSec, steps: stepCount, completed: true },
          ]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps its length and doubles no step when its cadence is adjusted', () => {
    fc.assert(
      fc.property(
        finitePlanArbitrary,
        buildScriptArbitrary(fc.constantFrom(...adjustCommands)),
        (plan, script) => {
          const app = playCadenceFor(0, plan);
          playScript(app, script);
          app.advanceSec(LONGEST_RUN_SEC);
          const steps = app.clickEngine.playedClicks.filter(
            click => click.layer === 'a',
          );
          expect(app.getSessions()).toMatchObject([
            { activeSec: summarizePlan(plan).totalSec, beats: steps.length },
          ]);
          expect(Math.min(...listIntervalsSec(steps))).toBeGreaterThan(
            60 / 231,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

it('leaves the controller in a valid state after any sequence of commands', () => {
  const commandArbitrary = fc.oneof(
    configArbitrary.map(config =>
      nameCommand(`start ${JSON.stringify(config)}`, app =>
        app.startMetronome(config),
      ),
    ),
    planArbitrary.map(plan =>
      nameCommand(`start ${JSON.stringify(plan)}`, app =>
        app.startCadence(plan),
      ),
    ),
    {
      weight: 10,
      arbitrary: fc.constantFrom(
        ...(
          [
            'pause',
            'resume',
            'resume',
            'skipPhase',
            'skipPhase',
            'stop',
            'startCalibration',
            'stopCalibration',
          ] as const
        ).map(name => nameCommand(name, app => app[name]())),
        nameCommand('call', app =>
          app.clickEngine.emitInterruption('focusLoss'),
        ),
        unmountRoot,
        ...rampCommands,
        ...adjustCommands,
      ),
    },
  );

  function expectValidState(
    app: LaunchedPlayback,
    isPausedSinceUnmount: boolean,
  ) {
    const {
      status,
      tool,
      sessionId,
      config,
      plan,
      pauseCause,
      isCalibrating,
      position,
    } = app.getState();
    expect(sessionId === null).toBe(status === 'idle');
    expect([config !== null, plan !== null]).toEqual([
      tool === 'metronome',
      tool === 'cadence',
    ]);
    expect(pauseCause !== null).toBe(status === 'paused');
    expect(app.keepAwake.isEnabled).toBe(status === 'playing');
    expect(
      Object.values(position).filter(
        value => typeof value === 'number' && !(value >= 0),
      ),
    ).toEqual([]);
    // While idle, a finished session's last sound may still play.
    if (status === 'idle') return;
    expect(app.clickEngine.isRunning).toBe(
      status === 'playing' || isCalibrating,
    );
    const { content } = app.playbackNotification;
    // Only a root unmount hides the notification of a session.
    if (isPausedSinceUnmount && content === null) return;
    expect(content?.isPlaying).toBe(status === 'playing');
  }

  fc.assert(
    fc.property(
      planArbitrary,
      fc.constantFrom(0, 400),
      buildScriptArbitrary(commandArbitrary),
      (plan, audioDelayMs, script) => {
        const app = playCadenceFor(0, plan, { audioDelayMs });
        let isPausedSinceUnmount = false;
        for (const [durationSec, command] of script) {
          playScript(app, [[durationSec, command]]);
          if (command === unmountRoot) isPausedSinceUnmount = true;
          if (app.getState().status !== 'paused') isPausedSinceUnmount = false;
          expectValidState(app, isPausedSinceUnmount);
        }
        app.stop();
        expect(app.clickEngine.hasAudioFocus).toBe(false);
        expect(app.playbackNotification.content).toBeNull();
        expect(app.relaunch().getSessions()).toEqual(
          sessionSchema.array().parse(app.getSessions()),
        );
        expect(
          app.getNotices().filter(notice => notice.type !== 'sessionSaved'),
        ).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
