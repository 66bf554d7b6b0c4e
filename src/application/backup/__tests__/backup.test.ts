import {
  buildDailySessions,
  buildReflection,
  buildSession,
} from '@test/buildSession';
import { InMemoryStorage } from '@test/InMemoryStorage';
import {
  createStorage,
  importText,
  launchUserData,
  previewImport,
} from '@test/launchUserData';

import { DEFAULT_METRONOME_CONFIG } from '@/domain/metronome/metronomeConfig';

const session = buildSession();

/** An app in which every kind of record differs from a fresh install. */
function launchUsedApp() {
  const app = launchUserData();
  app.settings.updateSettings({ defaultSoundId: 'bell', flash: true });
  app.metronomeConfigs.saveAsNew('Scales');
  app.metronomeConfigs.saveAsNew('Étude');
  app.metronomeConfigs.updateCurrent({ bpm: 173 });
  app.cadencePlans.saveAsNew('Hills');
  app.sessionRecorder.saveSession(session);
  app.history.saveReflection(session.id, {
    mood: 5,
    note: 'Schön 🥁\n"\uFFFD"',
    tags: ['Calm'],
  });
  return app;
}

function exportValues(values: Record<string, unknown>) {
  return launchUserData(createStorage(values)).exportText();
}

describe('export', () => {
  it('shares one dated file with the version and all six keys', async () => {
    const app = launchUserData();

    const file = JSON.parse(await app.exportText());

    expect(app.fileTransfer.cachedFiles).toMatchObject([
      { fileName: 'corrente-2027-01-13.json' },
    ]);
    expect(file).toMatchObject({
      schemaVersion: 1,
      settings: { keepAwake: true },
      configs: [],
      plans: [],
      sessions: [],
      reflections: [],
      badges: [],
    });
  });

  it('resolves to false when the file cannot be shared', async () => {
    const app = launchUserData();
    app.fileTransfer.shareJsonFile = () =>
      Promise.reject(new Error('No space left'));

    expect(await app.backup.exportData()).toBe(false);
  });

  it('includes a session that could not be stored', async () => {
    const app = launchUserData();
    app.storage.shouldFailWrite = () => true;
    app.sessionRecorder.saveSession(session);

    expect(JSON.parse(await app.exportText()).sessions).toEqual([session]);
  });
});

describe('import', () => {
  it('restores everything after an export and the deletion of all data', async () => {
    const app = launchUsedApp();
    const stateBefore = app.getVisibleState();
    const text = await app.exportText();
    app.backup.deleteAllData();

    await importText(app, text);

    expect(app.getVisibleState()).toEqual(stateBefore);
    expect(launchUserData(app.storage.clone()).getVisibleState()).toEqual(
      stateBefore,
    );
  });

  it('previews what it will add, and writes nothing', async () => {
    const app = launchUserData();

    const preview = await previewImport(
      app,
      await launchUsedApp().exportText(),
    );

    expect(preview).toMatchObject({
      hasChanges: true,
      sessionCount: 1,
      reflectionCount: 1,
      badgeCount: 1,
      presetCount: 2,
      planCount: 1,
      restoresSettings: true,
      invalidRecordCount: 0,
    });
    expect(app.storage.writtenKeys).toEqual([]);
  });

  it('merges 12 sessions into 2 others as 14, also when repeated', async () => {
    const text = await exportValues({
      sessions: buildDailySessions('2026-12-01', 12),
    });
    const app = launchUserData(
      createStorage({ sessions: buildDailySessions('2026-12-05', 2) }),
    );

    await importText(app, text);
    expect(app.getHistory().sessions).toHaveLength(14);
    await importText(app, text);
    expect(app.getHistory().sessions).toHaveLength(14);
  });

  it("previews no change for the phone's own export", async () => {
    const app = launchUsedApp();

    expect((await previewImport(app, await app.exportText())).hasChanges).toBe(
      false,
    );
  });

  it('keeps the settings and current records of a phone in use', async () => {
    const app = launchUserData();
    app.settings.updateSettings({ vibrate: true });
    app.metronomeConfigs.updateCurrent({ bpm: 60 });
    app.cadencePlans.updateCurrent({ targetSpm: 150 });
    const { settings, configs, plans } = app.getVisibleState();

    await importText(app, await launchUsedApp().exportText());

    expect(app.getVisibleState()).toMatchObject({
      settings,
      configs: { current: configs.current },
      plans: { current: plans.current },
    });
  });

  it('restores the settings of a phone on which only the tempo was tapped', async () => {
    const app = launchUserData();
    app.settings.updateSettings({ lastTapTimes: [0, 500] });

    await importText(app, await launchUsedApp().exportText());

    expect(app.settings.store.getState().flash).toBe(true);
  });

  it("keeps the phone's version of a preset, and appends the missing ones", async () => {
    const app = launchUsedApp();
    const text = await app.exportText();
    const [scales, etude] = app.metronomeConfigs.store.getState().presets;
    app.metronomeConfigs.deletePreset(scales!.id);
    app.metronomeConfigs.renamePreset(etude!.id, 'Sonata');

    await importText(app, text);

    expect(
      app.metronomeConfigs.store.getState().presets.map(({ name }) => name),
    ).toEqual(['Sonata', 'Scales']);
  });

  describe.each([
    ['the phone', 0, 1],
    ['the file', 1, 0],
  ])('when %s has the earlier record', (_, phoneIndex, fileIndex) => {
    async function importVersions(key: string, versions: object[]) {
      const app = launchUserData(
        createStorage({ sessions: [session], [key]: [versions[phoneIndex]] }),
      );
      await importText(
        app,
        await exportValues({
          sessions: [session],
          [key]: [versions[fileIndex]],
        }),
      );
      return app.getHistory();
    }

    it('keeps the earlier award of a badge', async () => {
      const versions = [
        {
          id: 'firstBeat',
          earnedAt: '2026-05-01T10:00:00+05:00',
          sessionId: 'a',
        },
        { id: 'firstBeat', earnedAt: '2026-05-01T08:00:00Z', sessionId: 'b' },
      ];

      expect((await importVersions('badges', versions)).badges).toEqual([
        versions[0],
      ]);
    });

    it('keeps the newer reflection of a session', async () => {
      const versions = [
        buildReflection(session, {
          id: 'a',
          updatedAt: '2027-01-14T08:00:00Z',
        }),
        buildReflection(session, {
          id: 'b',
          updatedAt: '2027-01-15T08:00:00Z',
        }),
      ];

      expect(
        (await importVersions('reflections', versions)).reflections,
      ).toEqual([versions[1]]);
    });

    it('keeps the later record of a resumed session', async () => {
      const versions = [
        { ...session, activeSec: 30, endReason: 'interrupted' },
        session,
      ];

      expect((await importVersions('sessions', versions)).sessions).toEqual([
        session,
      ]);
    });
  });

  it('awards a badge that only the merged history earns', async () => {
    const app = launchUserData(
      createStorage({ sessions: buildDailySessions('2027-01-01', 4) }),
    );

    await importText(
      app,
      await exportValues({ sessions: buildDailySessions('2027-01-05', 3) }),
    );

    expect(app.getHistory().badges.map(({ id }) => id)).toContain('weekStreak');
  });

  it('counts invalid records with their reflections, and imports the rest', async () => {
    const corruptSession = { ...buildSession(), beats: 'many' };
    const text = JSON.stringify({
      ...JSON.parse(await exportValues({})),
      sessions: [session, corruptSession],
      reflections: [buildReflection(session, { sessionId: corruptSession.id })],
      configs: [null, { ...DEFAULT_METRONOME_CONFIG, id: 'blank', name: ' ' }],
    });
    const app = launchUserData();

    const preview = await previewImport(app, text);
    app.backup.applyImport(preview);

    expect(preview.invalidRecordCount).toBe(4);
    expect(app.getHistory()).toMatchObject({
      sessions: [session],
      reflections: [],
    });
  });

  it('keeps a session that was saved while the preview was shown', async () => {
    const app = launchUserData();
    const preview = await previewImport(
      app,
      await exportValues({ sessions: [session] }),
    );
    app.sessionRecorder.saveSession(buildSession());

    app.backup.applyImport(preview);

    expect(app.getHistory().sessions).toHaveLength(2);
  });

  it('carries unknown fields through an export and an import', async () => {
    const extendedSession = { ...session, heartRate: 140 };
    const app = launchUserData();

    await importText(app, await exportValues({ sessions: [extendedSession] }));

    expect(app.getHistory().sessions).toEqual([extendedSession]);
  });

  it('stops listing a session as unsaved once it is imported', async () => {
    const app = launchUserData();
    app.storage.shouldFailWrite = () => true;
    app.sessionRecorder.saveSession(session);
    app.storage.shouldFailWrite = () => false;

    await importText(app, await app.exportText());

    expect(app.getHistory()).toMatchObject({
      sessions: [session],
      unsavedSessions: [],
    });
  });
});

describe('deleteAllData', () => {
  it('removes every key, including checkpoints and corrupt copies', () => {
    const app = launchUserData(
      new InMemoryStorage({ sessions: '[', unknownKey: '1' }),
    );
    app.sessionRecorder.saveSession(session);
    app.sessionRecorder.writeCheckpoint(buildSession({ activeSec: 20 }));

    expect(app.backup.deleteAllData()).toBe(true);
    expect(app.storage.getAllKeys()).toEqual([]);
  });

  it('returns every store to that of a fresh install', () => {
    const app = launchUsedApp();

    app.backup.deleteAllData();

    expect(app.getVisibleState()).toEqual(launchUserData().getVisibleState());
  });

  it('cancels the pending retry', () => {
    const app = launchUserData();
    app.storage.shouldFailWrite = () => true;
    app.sessionRecorder.saveSession(session);
    app.storage.shouldFailWrite = () => false;

    app.backup.deleteAllData();
    app.sessionRecorder.retrySave(session.id);

    expect(app.getHistory()).toMatchObject({
      sessions: [],
      unsavedSessions: [],
    });
    expect(app.getNotices()).toEqual([]);
  });

  it('leaves no hidden record for a later write to store again', () => {
    const app = launchUserData(createStorage({ sessions: ['private'] }));
    app.getHistory();

    app.backup.deleteAllData();
    app.sessionRecorder.saveSession(session);

    expect(app.storage.values.get('sessions')).not.toContain('private');
  });

  it('deletes cached exports', async () => {
    const app = launchUsedApp();
    await app.backup.exportData();

    app.backup.deleteAllData();

    expect(app.fileTransfer.cachedFiles).toEqual([]);
  });

  it('reports cached exports that it cannot delete', () => {
    const app = launchUsedApp();
    app.fileTransfer.deleteCachedFiles = () => {
      throw new Error('Permission denied');
    };

    expect(app.backup.deleteAllData()).toBe(false);
    expect(app.getNotices()).toEqual([{ type: 'writeFailed' }]);
  });
});
