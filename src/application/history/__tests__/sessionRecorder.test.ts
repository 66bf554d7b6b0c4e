import { buildDailySessions, buildRun, buildSession } from '@test/buildSession';
import { createStorage, launchUserData } from '@test/launchUserData';

const finishedRun = buildRun({ activeSec: 1530, endReason: 'finished' });

function getRunAt(activeSec: number) {
  return {
    ...finishedRun,
    activeSec,
    completed: false,
    endReason: 'interrupted',
  } as const;
}

/** An app that cannot write `sessions` until `repairStorage` is called. */
function launchWithFailingSaves(storage = createStorage()) {
  storage.shouldFailWrite = key => key === 'sessions';
  const repairStorage = () => {
    storage.shouldFailWrite = () => false;
  };
  return { ...launchUserData(storage), repairStorage };
}

describe('lazy loading', () => {
  it('neither reads `sessions` nor writes at launch', () => {
    const storage = createStorage({
      sessions: [buildSession()],
      sessionCheckpoints: [],
    });

    launchUserData(storage);

    expect(storage.readKeys).not.toContain('sessions');
    expect(storage.writtenKeys).toEqual([]);
  });

  it('does not touch `sessions` for a checkpoint or an edit', () => {
    const app = launchUserData();

    app.sessionRecorder.writeCheckpoint(getRunAt(5));
    app.metronomeConfigs.updateCurrent({ bpm: 90 });

    expect([...app.storage.readKeys, ...app.storage.writtenKeys]).not.toContain(
      'sessions',
    );
  });

  it('reads `sessions` once', () => {
    const app = launchUserData();

    app.getHistory();
    app.sessionRecorder.saveSession(buildSession());

    expect(app.storage.readKeys.filter(key => key === 'sessions')).toHaveLength(
      1,
    );
  });
});

describe('saveSession', () => {
  it.each([
    [4, 'tooShort', 0],
    [5, 'saved', 1],
  ])(
    'reports a session of %i s as %s',
    (activeSec, expectedResult, expectedCount) => {
      const app = launchUserData();

      expect(app.sessionRecorder.saveSession(buildSession({ activeSec }))).toBe(
        expectedResult,
      );
      expect(app.getHistory().sessions).toHaveLength(expectedCount);
      expect(app.getNotices()).toEqual([]);
    },
  );

  it('updates a loaded store, newest first', () => {
    const sessions = buildDailySessions('2027-01-01', 2);
    const app = launchUserData(createStorage({ sessions }));
    const store = app.history.getStore();

    app.sessionRecorder.saveSession(finishedRun);

    expect(store.getState().sessions).toEqual([finishedRun, ...sessions]);
  });

  it('replaces the interrupted record of a resumed session', () => {
    const app = launchUserData();
    app.sessionRecorder.saveSession(getRunAt(600));

    app.sessionRecorder.saveSession(finishedRun);

    expect(launchUserData(app.storage.clone()).getHistory().sessions).toEqual([
      finishedRun,
    ]);
  });

  it('awards a badge once', () => {
    const app = launchUserData();

    app.sessionRecorder.saveSession(finishedRun);
    app.sessionRecorder.saveSession(buildSession({ localDate: '2026-01-01' }));

    expect(app.getHistory().badges).toEqual([
      {
        id: 'firstBeat',
        earnedAt: finishedRun.endedAt,
        sessionId: finishedRun.id,
      },
    ]);
  });

  it('does not report a record as saved that the next launch would hide', () => {
    expect(
      launchUserData().sessionRecorder.saveSession(
        buildSession({ avgRate: NaN }),
      ),
    ).toBe('failed');
  });
});

describe('a failed save', () => {
  const failure = { type: 'sessionSaveFailed', sessionId: finishedRun.id };

  it('keeps the session as unsaved and offers a retry', () => {
    const app = launchWithFailingSaves();

    expect(app.sessionRecorder.saveSession(finishedRun)).toBe('failed');
    expect(app.getHistory()).toMatchObject({
      sessions: [],
      badges: [],
      unsavedSessions: [finishedRun],
    });
    expect(app.getNotices()).toEqual([{ ...failure, canRetry: true }]);
  });

  it('gives one record, however often it is retried', () => {
    const app = launchWithFailingSaves();
    app.sessionRecorder.saveSession(finishedRun);
    app.repairStorage();

    app.sessionRecorder.retrySave(finishedRun.id);
    app.sessionRecorder.retrySave(finishedRun.id);

    expect(app.getHistory()).toMatchObject({
      sessions: [finishedRun],
      unsavedSessions: [],
    });
    expect(app.getNotices().slice(1)).toEqual([
      { type: 'sessionSaved', sessionId: finishedRun.id },
    ]);
  });

  it('offers no retry after the second failure', () => {
    const app = launchWithFailingSaves();
    app.sessionRecorder.saveSession(finishedRun);

    expect(app.sessionRecorder.retrySave(finishedRun.id)).toBe(false);
    expect(app.getNotices().at(-1)).toEqual({ ...failure, canRetry: false });
  });

  it('is saved in full by the next launch', () => {
    const app = launchWithFailingSaves();
    app.sessionRecorder.writeCheckpoint(getRunAt(1525));
    app.sessionRecorder.saveSession(finishedRun);
    app.sessionRecorder.retrySave(finishedRun.id);

    expect(launchUserData(app.storage.clone()).getHistory().sessions).toEqual([
      finishedRun,
    ]);
  });

  it('is not displaced by the checkpoints of the next session', () => {
    const app = launchWithFailingSaves();
    app.sessionRecorder.saveSession(finishedRun);

    app.sessionRecorder.writeCheckpoint(buildSession());

    expect(
      launchUserData(app.storage.clone()).getHistory().sessions,
    ).toHaveLength(2);
  });

  it('is retried with the progress made since a resume', () => {
    const app = launchWithFailingSaves();
    app.sessionRecorder.saveSession(getRunAt(600));
    app.sessionRecorder.writeCheckpoint(getRunAt(900));
    app.repairStorage();

    app.sessionRecorder.retrySave(finishedRun.id);

    expect(app.getHistory().sessions).toEqual([getRunAt(900)]);
  });

  it('cannot be retried over a later save', () => {
    const app = launchWithFailingSaves();
    app.sessionRecorder.saveSession(getRunAt(600));
    app.repairStorage();
    app.sessionRecorder.saveSession(finishedRun);

    app.sessionRecorder.retrySave(finishedRun.id);

    expect(app.getHistory()).toMatchObject({
      sessions: [finishedRun],
      unsavedSessions: [],
    });
  });
});

describe('recovery', () => {
  it('saves the last checkpoint as interrupted and says so', () => {
    const app = launchUserData();
    app.sessionRecorder.writeCheckpoint({ ...finishedRun, activeSec: 595 });
    app.sessionRecorder.writeCheckpoint({ ...finishedRun, activeSec: 600 });

    const relaunched = launchUserData(app.storage.clone());

    expect(relaunched.getHistory().sessions).toEqual([getRunAt(600)]);
    expect(relaunched.getNotices()).toEqual([
      { type: 'sessionsRecovered', sessionCount: 1 },
    ]);
  });

  it('happens once', () => {
    const app = launchUserData(
      createStorage({ sessionCheckpoints: [getRunAt(600)] }),
    );

    const relaunched = launchUserData(app.storage.clone());

    expect(relaunched.storage.readKeys).not.toContain('sessions');
    expect(relaunched.getNotices()).toEqual([]);
  });

  it('finds nothing after a save', () => {
    const app = launchUserData();
    app.sessionRecorder.writeCheckpoint(getRunAt(600));
    app.sessionRecorder.saveSession(finishedRun);

    expect(launchUserData(app.storage.clone()).storage.readKeys).not.toContain(
      'sessions',
    );
  });

  it('finds nothing for a session under 5 s', () => {
    const app = launchUserData();

    app.sessionRecorder.writeCheckpoint(getRunAt(4));

    expect(launchUserData(app.storage.clone()).getHistory().sessions).toEqual(
      [],
    );
  });

  it.each([600, 1530])(
    'keeps the finished record over a checkpoint at %i s',
    activeSec => {
      const app = launchUserData(
        createStorage({
          sessions: [finishedRun],
          sessionCheckpoints: [getRunAt(activeSec)],
        }),
      );

      expect(app.getHistory().sessions).toEqual([finishedRun]);
      expect(app.getNotices()).toEqual([]);
    },
  );

  it('replaces the record of an interruption with a later checkpoint', () => {
    const app = launchUserData(
      createStorage({
        sessions: [getRunAt(600)],
        sessionCheckpoints: [getRunAt(900)],
      }),
    );

    expect(app.getHistory().sessions).toEqual([getRunAt(900)]);
  });

  it('offers a retry when it cannot write', () => {
    const app = launchWithFailingSaves(
      createStorage({ sessionCheckpoints: [getRunAt(600)] }),
    );

    expect(app.getHistory().unsavedSessions).toEqual([getRunAt(600)]);
    expect(app.getNotices()).toEqual([
      { type: 'sessionSaveFailed', sessionId: finishedRun.id, canRetry: true },
    ]);
  });

  it('uses the previous checkpoint when one fails, which is not reported', () => {
    const app = launchUserData();
    app.sessionRecorder.writeCheckpoint(getRunAt(595));
    app.storage.shouldFailWrite = () => true;

    app.sessionRecorder.writeCheckpoint(getRunAt(600));

    expect(app.getNotices()).toEqual([]);
    expect(launchUserData(app.storage.clone()).getHistory().sessions).toEqual([
      getRunAt(595),
    ]);
  });
});
