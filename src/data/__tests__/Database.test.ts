import { buildDailySessions, buildSession } from '@test/buildSession';
import { InMemoryStorage } from '@test/InMemoryStorage';
import { createStorage, readStoredJson } from '@test/launchUserData';

import { DEFAULT_APP_SETTINGS } from '@/domain/settings/appSettings';

import { openDatabase } from '../Database';

describe('a corrupt record', () => {
  it.each([{ id: 'broken', activeSec: 'long' }, null, 'text'])(
    '%j is hidden, and kept by the next write',
    corrupt => {
      const [newer, older] = buildDailySessions('2027-01-01', 2);
      const storage = createStorage({ sessions: [newer, corrupt, older] });

      openDatabase(storage).sessions.upsert(buildSession());

      expect(openDatabase(storage).sessions.read()).toHaveLength(3);
      expect(readStoredJson(storage, 'sessions')).toHaveLength(4);
      expect(readStoredJson(storage, 'sessions')).toContainEqual(corrupt);
    },
  );
});

describe('a repeated id', () => {
  const session = buildSession();
  const duplicate = { ...session, beats: 1 };

  it('is shown once, and kept by the next write', () => {
    const storage = createStorage({ sessions: [session, duplicate] });
    const { sessions } = openDatabase(storage);

    sessions.write(sessions.read());

    expect(sessions.read()).toEqual([session]);
    expect(readStoredJson(storage, 'sessions')).toEqual([session, duplicate]);
  });

  it('does not bring a removed record back', () => {
    const storage = createStorage({ sessions: [session, duplicate] });

    openDatabase(storage).sessions.remove(session.id);

    expect(openDatabase(storage).sessions.read()).toEqual([]);
  });
});

describe('an unparsable key', () => {
  it.each(['[{"id":"a"', '', '{"not":"a list"}'])(
    '%j is copied before it is overwritten',
    text => {
      const storage = new InMemoryStorage({ sessions: text });

      openDatabase(storage).sessions.upsert(buildSession());

      expect(storage.values.get('sessions.corrupt')).toBe(text);
      expect(readStoredJson(storage, 'sessions')).toHaveLength(1);
    },
  );

  it('is not changed by a read', () => {
    const storage = new InMemoryStorage({ sessions: '[' });

    expect(openDatabase(storage).sessions.read()).toEqual([]);
    expect(storage.writtenKeys).toEqual([]);
  });

  it('is not overwritten when the copy fails', () => {
    const storage = new InMemoryStorage({ sessions: '[' });
    storage.shouldFailWrite = key => key === 'sessions.corrupt';

    expect(() => openDatabase(storage).sessions.write([])).toThrow();
    expect(storage.values.get('sessions')).toBe('[');
  });

  it('does not replace an earlier copy', () => {
    const storage = new InMemoryStorage({
      settings: '{2',
      'settings.corrupt': '{1',
    });

    openDatabase(storage).settings.write(DEFAULT_APP_SETTINGS);

    expect(storage.values.get('settings.corrupt')).toBe('{1');
    expect(storage.values.get('settings.corrupt.corrupt')).toBe('{2');
  });
});

it('falls back field by field in the settings', () => {
  const storage = createStorage({
    settings: { flash: true, countInMeasures: 9, defaultSoundId: 'kazoo' },
  });

  expect(openDatabase(storage).settings.read()).toEqual({
    ...DEFAULT_APP_SETTINGS,
    flash: true,
  });
});

it('gives a missing optional field its default', () => {
  const { endReason, ...session } = buildSession();

  expect(
    openDatabase(createStorage({ sessions: [session] })).sessions.read(),
  ).toEqual([{ ...session, endReason: null }]);
});

it('reads sessions newest first, whatever their stored order', () => {
  const sessions = buildDailySessions('2027-01-01', 3);
  const storage = createStorage({ sessions: [...sessions].reverse() });

  expect(openDatabase(storage).sessions.read()).toEqual(sessions);
});
