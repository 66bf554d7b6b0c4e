import {
  buildDailySessions,
  buildReflection,
  buildSession,
} from '@test/buildSession';
import type { InMemoryStorage } from '@test/InMemoryStorage';
import {
  createStorage,
  importText,
  launchUserData,
  type LaunchedUserData,
} from '@test/launchUserData';

import { DEFAULT_CADENCE_PLAN } from '@/domain/cadence/cadencePlan';
import { DEFAULT_METRONOME_CONFIG } from '@/domain/metronome/metronomeConfig';

const sessions = buildDailySessions('2026-01-01', 10);
const reflections = sessions.slice(1).map(session => buildReflection(session));
const unreflectedSession = sessions[0]!;
const reflectedSession = sessions[1]!;
const hourSession = buildSession({ activeSec: 3600 });

const STORED_VALUES = {
  sessions,
  reflections,
  badges: ['firstBeat', 'weekStreak'].map(id => ({
    id,
    earnedAt: '2026-01-07T12:00:00Z',
    sessionId: null,
  })),
  configs: [{ ...DEFAULT_METRONOME_CONFIG, id: 'stored', name: 'Stored' }],
};

const EXPORT_TEXT = JSON.stringify({
  schemaVersion: 1,
  settings: { flash: true },
  configs: [{ ...DEFAULT_METRONOME_CONFIG, id: 'imported', name: 'Imported' }],
  plans: [{ ...DEFAULT_CADENCE_PLAN, targetSpm: 180 }],
  sessions: [hourSession],
  reflections: [buildReflection(hourSession)],
  badges: [
    { id: 'polymath', earnedAt: '2026-06-01T12:00:00Z', sessionId: null },
  ],
});

type Workflow = {
  name: string;
  expectedWrites: string[];
  prepare?: (app: LaunchedUserData) => void;
  run: (app: LaunchedUserData) => unknown;
};

const WORKFLOWS: Workflow[] = [
  {
    name: 'saveSession',
    expectedWrites: ['sessions', 'badges', 'sessionCheckpoints'],
    prepare: app => app.sessionRecorder.writeCheckpoint(hourSession),
    run: app => app.sessionRecorder.saveSession(hourSession),
  },
  {
    name: 'saveReflection',
    expectedWrites: ['schemaVersion', 'reflections', 'badges'],
    run: app => {
      jest.spyOn(app.services, 'generateId').mockReturnValue('new-reflection');
      app.history.saveReflection(unreflectedSession.id, {
        mood: 3,
        note: '',
        tags: [],
      });
    },
  },
  {
    name: 'deleteReflection',
    expectedWrites: ['schemaVersion', 'reflections'],
    run: app => app.history.deleteReflection(reflectedSession.id),
  },
  {
    name: 'deleteSession',
    expectedWrites: ['sessionCheckpoints', 'sessions', 'reflections'],
    prepare: app => app.sessionRecorder.writeCheckpoint(reflectedSession),
    run: app => app.history.deleteSession(reflectedSession.id),
  },
  {
    name: 'applyImport',
    expectedWrites: [
      'schemaVersion',
      'sessions',
      'reflections',
      'badges',
      'configs',
      'plans',
      'settings',
      'badges',
    ],
    run: app => importText(app, EXPORT_TEXT),
  },
  {
    name: 'deleteAllData',
    expectedWrites: [
      'reflections',
      'sessionCheckpoints',
      'sessions',
      'badges',
      'configs',
      'schemaVersion',
    ],
    prepare: app => app.sessionRecorder.writeCheckpoint(reflectedSession),
    run: app => app.backup.deleteAllData(),
  },
];

/** Every entry of every list key, as JSON. */
function listStoredRecords(storage: InMemoryStorage) {
  return ['sessions', 'reflections', 'badges', 'configs', 'plans'].flatMap(
    key =>
      (JSON.parse(storage.values.get(key) ?? '[]') as unknown[]).map(record =>
        JSON.stringify(record),
      ),
  );
}

/** `shouldFail` receives the index of each write of the workflow. */
async function runWorkflow(
  workflow: Workflow,
  shouldFail: (writeIndex: number) => boolean,
) {
  const app = launchUserData(createStorage(STORED_VALUES));
  workflow.prepare?.(app);
  app.getHistory();
  const firstIndex = app.storage.writtenKeys.length;
  app.storage.shouldFailWrite = (_, writeIndex) =>
    shouldFail(writeIndex - firstIndex);
  await workflow.run(app);
  app.storage.shouldFailWrite = () => false;
  return { ...app, writtenKeys: app.storage.writtenKeys.slice(firstIndex) };
}

describe.each(WORKFLOWS)('$name', workflow => {
  const runWithoutFailure = () => runWorkflow(workflow, () => false);

  it('writes its keys in a safe order', async () => {
    expect((await runWithoutFailure()).writtenKeys).toEqual(
      workflow.expectedWrites,
    );
  });

  describe.each(workflow.expectedWrites.map((key, index) => ({ key, index })))(
    'at write $index ($key)',
    ({ index }) => {
      const runUntilFailure = () =>
        runWorkflow(workflow, writeIndex => writeIndex === index);
      // No write lands after a kill, so the next launch sees only the earlier ones.
      const runUntilKill = () =>
        runWorkflow(workflow, writeIndex => writeIndex >= index);

      it('reports a failure once', async () => {
        const notices = (await runUntilFailure()).getNotices();

        expect(notices).toMatchObject([
          { type: expect.stringMatching(/Failed$/) },
        ]);
      });

      it('shows only what is stored after a failure', async () => {
        const app = await runUntilFailure();
        const storage = app.storage.clone();
        storage.removeKey('sessionCheckpoints');

        expect({ ...app.getVisibleState(), unsavedSessions: [] }).toEqual(
          launchUserData(storage).getVisibleState(),
        );
      });

      it.each([
        ['failure', runUntilFailure],
        ['kill', runUntilKill],
      ])(
        'loses no record that it was not asked to delete in a %s',
        async (_, run) => {
          const finalRecords = listStoredRecords(
            (await runWithoutFailure()).storage,
          );
          const keptRecords = listStoredRecords(
            createStorage(STORED_VALUES),
          ).filter(record => finalRecords.includes(record));

          expect(listStoredRecords((await run()).storage)).toEqual(
            expect.arrayContaining(keptRecords),
          );
        },
      );

      it('is completed by a retry after a failure', async () => {
        const app = await runUntilFailure();

        await workflow.run(app);

        expect(app.storage.values).toEqual(
          (await runWithoutFailure()).storage.values,
        );
      });

      it('is completed by a retry after a kill', async () => {
        const app = launchUserData((await runUntilKill()).storage.clone());

        await workflow.run(app);

        expect(app.getVisibleState()).toEqual(
          (await runWithoutFailure()).getVisibleState(),
        );
      });
    },
  );
});

it.each([0, 1, 2])(
  'changes nothing when write %i of deleteSession fails',
  async failingIndex => {
    const workflow = WORKFLOWS.find(({ name }) => name === 'deleteSession')!;

    const app = await runWorkflow(
      workflow,
      writeIndex => writeIndex === failingIndex,
    );

    expect(app.getHistory()).toMatchObject({ sessions, reflections });
  },
);

it.each([0, 1, 2, 3])(
  'recovers one record and its badge after a kill at write %i of a recovery',
  killIndex => {
    const storage = createStorage({ sessionCheckpoints: [hourSession] });
    storage.shouldFailWrite = (_, writeIndex) => writeIndex >= killIndex;
    launchUserData(storage);

    const history = launchUserData(storage.clone()).getHistory();

    expect(history.sessions).toEqual([hourSession]);
    expect(history.badges.map(({ id }) => id)).toEqual([
      'firstBeat',
      'hourClub',
    ]);
  },
);
