import type { LaunchedPlayback } from '@test/launchPlayback';
import { SIX_SET_PLAN } from '@test/playbackFixtures';

import { playCadenceFor } from './playbackSetup';

/** Work until 30 s, rest until 50 s, work until 80 s. */
const plan = { ...SIX_SET_PLAN, setCount: 2, workSec: 30, restSec: 20 };

const states = [
  { stateName: 'work', playedSec: 14.9, isPaused: false },
  { stateName: 'rest', playedSec: 44.9, isPaused: false },
  { stateName: 'a pause', playedSec: 58.5, isPaused: true },
  { stateName: 'the final chime', playedSec: 80.5, isPaused: false },
];

const faults: Record<string, (app: LaunchedPlayback) => void> = {
  'a call': app => app.clickEngine.emitInterruption('focusLoss'),
  'a kill': () => {},
  'a root unmount': app => app.handleRootUnmount(),
  'an audio output failure': app =>
    app.clickEngine.emitInterruption('outputFailure'),
  'a write failure at Stop': app => {
    app.storage.shouldFailWrite = () => true;
    app.stop();
  },
};

describe.each(states)('during $stateName', ({ playedSec, isPaused }) => {
  function injectFault(faultName: string) {
    const app = playCadenceFor(playedSec, plan);
    if (isPaused) app.pause();
    faults[faultName]!(app);
    return app;
  }

  it.each(Object.keys(faults))(
    '%s leaves the next launch one record with at most 5 s lost',
    faultName => {
      const sessions = injectFault(faultName).relaunch().getSessions();
      expect(sessions).toHaveLength(1);
      expect(
        Math.min(playedSec, 80) - sessions[0]!.activeSec,
      ).toBeLessThanOrEqual(5);
    },
  );

  it.each(['a call', 'a root unmount', 'an audio output failure'])(
    '%s silences the output',
    faultName => {
      expect(injectFault(faultName).clickEngine.isRunning).toBe(false);
    },
  );

  it.each(['a call', 'a root unmount', 'an audio output failure'])(
    '%s and Resume give one complete record',
    faultName => {
      const app = injectFault(faultName);
      app.resume();
      app.advanceSec(80);
      expect(app.relaunch().getSessions()).toMatchObject([
        { activeSec: 80, steps: 164, completed: true },
      ]);
    },
  );
});

it('keeps playing while every checkpoint fails', () => {
  const app = playCadenceFor(0, plan);
  app.storage.shouldFailWrite = () => true;
  app.advanceSec(79.9);
  expect(app.getClickTimes('woodblock')).toHaveLength(164);
});

it('recovers a run whose save fails at the automatic end', () => {
  const app = playCadenceFor(79, plan);
  app.storage.shouldFailWrite = () => true;
  app.advanceSec(3);
  expect(app.getState().lastEndedSession?.saveResult).toBe('failed');
  expect(app.relaunch().getSessions()).toMatchObject([{ activeSec: 75 }]);
});

it('pauses and saves when a rewrite of the queue throws', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = playCadenceFor(12, plan);
  app.clickEngine.cancelClicksFrom = () => {
    throw new Error('Injected failure');
  };
  app.adjustCadence(1);
  consoleError.mockRestore();
  expect(app.getState().pauseCause).toBe('outputFailure');
  expect(app.getSessions()).toMatchObject([{ activeSec: 12 }]);
});
