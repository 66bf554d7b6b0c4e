import { buildSession } from '@test/buildSession';
import {
  launchApplication,
  type LaunchedApplication,
} from '@test/launchApplication';
import { createStorage, launchUserData } from '@test/launchUserData';

import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';

type Step = (app: LaunchedApplication) => void;

const interruptSession: Step = app =>
  app.clickEngine.emitInterruption('focusLoss');

const STATE_STEPS = {
  playing: () => {},
  paused: app => app.playback.pause(),
  interrupted: interruptSession,
  resumed: app => {
    interruptSession(app);
    app.playback.resume();
  },
} satisfies Record<string, Step>;

type StateName = keyof typeof STATE_STEPS;

const STATE_NAMES = Object.keys(STATE_STEPS) as StateName[];

/** A metronome session of 20 s in the given state. */
function launchSession(stateName: StateName, storage = createStorage()) {
  const app = launchApplication(storage);
  app.startMetronome();
  app.advanceSec(20);
  STATE_STEPS[stateName](app);
  return app;
}

describe('Delete all data', () => {
  it.each(STATE_NAMES)('leaves no key while a session is %s', stateName => {
    const app = launchSession(stateName);
    app.backup.deleteAllData();
    app.playback.resume();
    app.advanceSec(10);
    app.playback.handleRootUnmount();
    expect(app.storage.getAllKeys()).toEqual([]);
  });
});

describe('deleting the record of an interrupted session', () => {
  function deleteCurrentSession(app: LaunchedApplication) {
    app.history.deleteSession(app.getPlayback().sessionId!);
  }

  it('ends its playback', () => {
    const app = launchSession('interrupted');
    deleteCurrentSession(app);
    expect(app.getPlayback().status).toBe('idle');
    expect(app.clickEngine.hasAudioFocus).toBe(false);
  });

  it.each<[string, Step]>([
    ['Stop', app => app.playback.stop()],
    ['Resume', app => app.playback.resume()],
    ['a root unmount', app => app.playback.handleRootUnmount()],
  ])('is not undone by %s', (_name, step) => {
    const app = launchSession('interrupted');
    deleteCurrentSession(app);
    step(app);
    app.advanceSec(10);
    expect(launchApplication(app.storage.clone()).getSessions()).toEqual([]);
  });

  it.each(['playing', 'paused'] as const)(
    'loses nothing of a session that was resumed and is %s',
    stateName => {
      const app = launchSession('resumed');
      app.advanceSec(40);
      STATE_STEPS[stateName](app);
      deleteCurrentSession(app);
      app.playback.stop();
      expect(app.getSessions()).toMatchObject([{ activeSec: 60 }]);
    },
  );

  it('keeps the session when the deletion fails', () => {
    const app = launchSession('interrupted');
    app.storage.shouldFailWrite = () => true;
    deleteCurrentSession(app);
    expect(app.getPlayback().status).toBe('paused');
  });
});

test('deleting another session keeps the current one and its checkpoint', () => {
  const other = buildSession();
  const app = launchSession('playing', createStorage({ sessions: [other] }));
  app.history.deleteSession(other.id);
  expect(app.getPlayback().status).toBe('playing');
  expect(launchApplication(app.storage.clone()).getSessions()).toMatchObject([
    { activeSec: 20 },
  ]);
});

describe('an import', () => {
  /** Imports one session of 60 s, from a phone whose current configuration has `edit`. */
  async function importFile(
    app: LaunchedApplication,
    edit: Partial<MetronomeConfig> = {},
  ) {
    const source = launchUserData(
      createStorage({ sessions: [buildSession()] }),
    );
    source.metronomeConfigs.updateCurrent(edit);
    app.fileTransfer.setPickedText(await source.exportText());
    const result = await app.backup.pickImportFile();
    if (result.status === 'ready') app.backup.applyImport(result.preview);
  }

  it.each(STATE_NAMES)('loses nothing of a session that is %s', async name => {
    const app = launchSession(name);
    await importFile(app);
    app.playback.resume();
    app.advanceSec(10);
    app.playback.stop();
    expect(app.getSessions()).toMatchObject([
      { activeSec: 30 },
      { activeSec: 60 },
    ]);
  });

  it('saves the playing session when it restores another mode', async () => {
    const app = launchSession('playing');
    await importFile(app, { mode: 'poly' });
    expect(launchApplication(app.storage.clone()).getSessions()).toMatchObject([
      { mode: 'regular', activeSec: 20 },
      { activeSec: 60 },
    ]);
  });

  it('leaves a playing ramp unchanged', async () => {
    const app = launchApplication();
    app.metronomeConfigs.updateCurrent({ mode: 'practiceRamp' });
    app.startMetronome();
    await importFile(app, { mode: 'practiceRamp', rampStartBpm: 60 });
    expect(app.getPlayback().config?.rampStartBpm).toBe(100);
  });
});
