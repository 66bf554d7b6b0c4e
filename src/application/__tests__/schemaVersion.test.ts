import { buildSession } from '@test/buildSession';
import exportV1 from '@test/fixtures/export-v1.json';
import storeV1 from '@test/fixtures/store-v1.json';
import {
  createStorage,
  importText,
  launchUserData,
  previewImport,
} from '@test/launchUserData';

import { parseConfigSnapshot } from '@/domain/history/configSnapshot';

// Every later release must pass these tests with the fixtures unchanged.

/** The visible state that holds every field of the fixture's presets, reflections and badges. */
function getExpectedState({
  configs,
  plans,
  reflections,
  badges,
}: typeof exportV1 | typeof storeV1) {
  return {
    configs: { current: configs[0], presets: configs.slice(1) },
    plans: { current: plans[0], presets: plans.slice(1) },
    reflections,
    badges: badges.filter(badge => badge.earnedAt),
  };
}

describe('a version 1 store', () => {
  it('opens with every record, and recovers its checkpoint', () => {
    expect(
      launchUserData(createStorage(storeV1)).getVisibleState(),
    ).toMatchObject({
      ...getExpectedState(storeV1),
      badges: storeV1.badges,
      settings: { ...storeV1.settings, lastTapTimes: [] },
      sessions: [...storeV1.sessionCheckpoints, ...storeV1.sessions],
    });
  });

  it('gives neutral defaults to the records without optional fields', () => {
    const { settings, configs, plans, sessions } = launchUserData(
      createStorage(storeV1),
    ).getVisibleState();

    expect(settings).toMatchObject({
      mixWithOtherAudio: false,
      audioDelayMs: 0,
    });
    expect(configs.presets[0]).toMatchObject({
      measureLimit: null,
      mutedMeasureCount: 0,
      swingPercent: 50,
    });
    expect(plans.presets[0]).toMatchObject({
      sets: [],
      hasRestEndTicks: true,
      startCountdownSec: 0,
    });
    expect(sessions.at(-1)?.endReason).toBeNull();
  });

  it('has readable snapshots', () => {
    const { sessions } = launchUserData(createStorage(storeV1)).getHistory();

    expect(sessions.map(parseConfigSnapshot)).not.toContain(null);
  });
});

it('imports every record of a version 1 export', async () => {
  const app = launchUserData();

  const preview = await previewImport(app, JSON.stringify(exportV1));
  app.backup.applyImport(preview);

  expect(preview.invalidRecordCount).toBe(0);
  expect(app.getVisibleState()).toMatchObject({
    ...getExpectedState(exportV1),
    settings: exportV1.settings,
    sessions: exportV1.sessions,
  });
});

it('stores the version before any data', () => {
  const app = launchUserData();

  app.settings.updateSettings({ flash: true });

  expect(app.storage.writtenKeys).toEqual(['schemaVersion', 'settings']);
  expect(app.storage.values.get('schemaVersion')).toBe('1');
});

describe('a store of a newer version', () => {
  const newerStore = {
    ...storeV1,
    schemaVersion: 2,
    reflections: { format: 'new' },
  };

  it('shows the records that this release can read', () => {
    const app = launchUserData(createStorage(newerStore));

    expect(app.isReadOnly()).toBe(true);
    expect(app.getHistory().sessions).toMatchObject(storeV1.sessions);
  });

  it('is never written', async () => {
    const app = launchUserData(createStorage(newerStore));
    const sessionId = storeV1.sessions[0]!.id;

    app.sessionRecorder.writeCheckpoint(buildSession());
    app.sessionRecorder.saveSession(buildSession());
    app.settings.updateSettings({ flash: false });
    app.metronomeConfigs.updateCurrent({ bpm: 99 });
    app.history.saveReflection(sessionId, { mood: 3, note: '', tags: [] });
    app.history.deleteSession(sessionId);
    await importText(app, JSON.stringify(exportV1));

    expect(app.storage.writtenKeys).toEqual([]);
  });

  it('becomes writable when the user deletes all data', () => {
    const app = launchUserData(createStorage(newerStore));

    app.backup.deleteAllData();

    expect(app.isReadOnly()).toBe(false);
    expect(app.sessionRecorder.saveSession(buildSession())).toBe('saved');
  });
});
