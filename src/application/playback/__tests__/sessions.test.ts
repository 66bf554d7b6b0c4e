import { flushPromises } from '@test/flushPromises';
import { launchPlayback } from '@test/launchPlayback';
import {
  buildConfig,
  ONE_MINUTE_PLAN,
  SIX_SET_PLAN,
} from '@test/playbackFixtures';

import { playCadenceFor, playMetronomeFor } from './playbackSetup';

describe('saving', () => {
  it.each([
    [4.999, 'tooShort', 0],
    [5, 'saved', 1],
  ])('a session of %d s is %s', (durationSec, saveResult, sessionCount) => {
    const app = playMetronomeFor(durationSec);
    app.stop();
    expect(app.getState().lastEndedSession?.saveResult).toBe(saveResult);
    expect(app.getSessions()).toHaveLength(sessionCount);
  });

  it('keeps the local date of the start past midnight', () => {
    const app = launchPlayback();
    app.clock.setDate(new Date(2027, 0, 13, 23, 59, 30));
    app.startCadence(ONE_MINUTE_PLAN);
    app.advanceSec(60);
    expect(app.getSessions()).toMatchObject([
      {
        localDate: '2027-01-13',
        startedAt: new Date(2027, 0, 13, 23, 59, 30).toISOString(),
        endedAt: new Date(2027, 0, 14, 0, 0, 30).toISOString(),
      },
    ]);
  });

  it('ends no earlier than its start plus its duration when the clock is set back', () => {
    const app = playMetronomeFor(30);
    app.clock.setDate(new Date(2027, 0, 12));
    app.stop();
    expect(app.getSessions()).toMatchObject([
      { activeSec: 30, endedAt: new Date(2027, 0, 13, 9, 0, 30).toISOString() },
    ]);
  });

  it('keeps its duration and its day when the clock is set forward', () => {
    const app = playMetronomeFor(30);
    app.clock.setDate(new Date(2027, 0, 15));
    app.stop();
    expect(app.getSessions()).toMatchObject([
      { activeSec: 30, localDate: '2027-01-13' },
    ]);
  });

  it('excludes paused time', () => {
    const app = playMetronomeFor(4);
    app.pause();
    app.advanceSec(100);
    app.resume();
    app.advanceSec(4);
    app.stop();
    expect(app.getSessions()).toMatchObject([
      { activeSec: 8, beats: 16, steps: null },
    ]);
  });

  it('silences the output before it writes', () => {
    const app = playMetronomeFor(10);
    const runningStates = new Set<boolean>();
    app.storage.shouldFailWrite = () => {
      runningStates.add(app.clickEngine.isRunning);
      return false;
    };
    app.stop();
    expect([...runningStates]).toEqual([false]);
  });

  it('writes nothing after stopWithoutSaving', () => {
    const app = playMetronomeFor(20);
    app.storage.writtenKeys.length = 0;
    app.stopWithoutSaving();
    app.advanceSec(10);
    expect(app.storage.writtenKeys).toEqual([]);
    expect(app.getState()).toMatchObject({
      status: 'idle',
      lastEndedSession: null,
    });
    expect(app.clickEngine.hasAudioFocus).toBe(false);
  });
});

describe('interruption', () => {
  function interruptRunAt600Sec() {
    const app = playCadenceFor(600, SIX_SET_PLAN);
    app.clickEngine.emitInterruption('focusLoss');
    return app;
  }

  it('pauses and saves the session as incomplete', () => {
    const app = interruptRunAt600Sec();
    expect(app.getState()).toMatchObject({
      status: 'paused',
      pauseCause: 'focusLoss',
    });
    expect(app.getSessions()).toMatchObject([
      { steps: 1148, completed: false, endReason: 'interrupted' },
    ]);
  });

  it('continues the same record after Resume', () => {
    const app = interruptRunAt600Sec();
    const { sessionId } = app.getState();
    app.resume();
    app.advanceSec(930);
    expect(app.getSessions()).toMatchObject([
      { id: sessionId, activeSec: 1530, completed: true },
    ]);
  });

  it('stays an interruption, with its time, when the user stops instead', () => {
    const app = playMetronomeFor(10);
    app.clickEngine.emitInterruption('headphonesDisconnected');
    const [interrupted] = app.getSessions();
    app.advanceSec(60);
    app.stop();
    expect(app.getSessions()).toEqual([interrupted]);
  });

  it('hides the media notification when the root unmounts', () => {
    const app = playMetronomeFor(10);
    app.handleRootUnmount();
    expect(app.playbackNotification.content).toBeNull();
  });

  it('can resume after React mounts again', () => {
    const app = playMetronomeFor(10);
    app.handleRootUnmount();
    expect(app.getState().pauseCause).toBe('appClosed');

    app.resume();
    app.advanceSec(10);
    expect(app.getPosition().beatCount).toBe(40);
  });
});

describe('a failed start', () => {
  async function failStart() {
    const app = launchPlayback();
    app.clickEngine.failNextStart();
    app.startMetronome(buildConfig());
    await flushPromises();
    return app;
  }

  it('pauses and reports the failure', async () => {
    const app = await failStart();
    expect(app.getState()).toMatchObject({
      status: 'paused',
      pauseCause: 'outputFailure',
    });
    expect(app.getNotices()).toEqual([{ type: 'audioFailed' }]);
  });

  it('plays from the first click on Resume', async () => {
    const app = await failStart();
    app.resume();
    app.advanceSec(1);
    expect(app.getClickTimes()).toEqual([0, 0.5]);
  });

  it('loses nothing of a resumed session', async () => {
    const app = playMetronomeFor(12);
    app.pause();
    app.clickEngine.failNextStart();
    app.resume();
    await flushPromises();
    expect(app.getSessions()).toMatchObject([{ activeSec: 12, beats: 24 }]);
  });
});

describe('checkpoints', () => {
  it('recover 600 s of a run that is killed at 604 s', () => {
    expect(
      playCadenceFor(604, SIX_SET_PLAN).relaunch().getSessions(),
    ).toMatchObject([
      { activeSec: 600, steps: 1148, endReason: 'interrupted' },
    ]);
  });

  it('are the only writes, one per 5 s', () => {
    const { writtenKeys } = playMetronomeFor(21).storage;
    expect(writtenKeys.filter(key => key.startsWith('session'))).toEqual(
      Array(4).fill('sessionCheckpoints'),
    );
  });

  it('include each pause', () => {
    const app = playMetronomeFor(8);
    app.pause();
    expect(app.relaunch().getSessions()).toMatchObject([{ activeSec: 8 }]);
  });
});

describe('one engine', () => {
  it('saves and stops the metronome when a run starts', () => {
    const app = playMetronomeFor(10);
    app.startCadence(ONE_MINUTE_PLAN);
    expect(app.getSessions()).toMatchObject([
      { tool: 'metronome', activeSec: 10 },
    ]);
    expect(app.getState()).toMatchObject({
      status: 'playing',
      tool: 'cadence',
      config: null,
    });
  });

  it('makes one record of a double tap on Start and on Stop', () => {
    const app = playMetronomeFor(6);
    app.startMetronome(buildConfig());
    app.advanceSec(6);
    app.stop();
    app.stop();
    expect(app.getSessions()).toMatchObject([{ activeSec: 12 }]);
  });

  it('keeps playing a session that starts during the finish chime', () => {
    const app = playCadenceFor(60.2, ONE_MINUTE_PLAN);
    app.startMetronome(buildConfig());
    app.advanceSec(100);
    expect(app.getPosition().beatCount).toBe(200);
  });
});

describe('the sessionSaved notice', () => {
  type App = ReturnType<typeof playMetronomeFor>;

  it.each([
    ['Stop', (app: App) => app.stop()],
    ['an automatic end', (app: App) => app.advanceSec(10)],
    ['the start of a run', (app: App) => app.startCadence(ONE_MINUTE_PLAN)],
  ])('follows %s', (_name, endSession) => {
    const app = playMetronomeFor(10, { measureLimit: 8 });
    const { sessionId } = app.getState();
    endSession(app);
    expect(app.getNotices()).toEqual([{ type: 'sessionSaved', sessionId }]);
  });

  it('does not follow a run', () => {
    expect(playCadenceFor(60, ONE_MINUTE_PLAN).getNotices()).toEqual([]);
  });
});
