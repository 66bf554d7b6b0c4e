import {
  buildDailySessions,
  buildReflection,
  buildSession,
} from '@test/buildSession';
import {
  createStorage,
  launchUserData,
  readStoredJson,
} from '@test/launchUserData';

import { MAX_NOTE_LENGTH } from '@/domain/history/reflection';
import { selectReflection, selectSession } from '@/stores/historyStore';

const session = buildSession();
const input = { mood: 4, note: 'Steady', tags: [] };

function launchWithSession(values = {}) {
  return launchUserData(createStorage({ sessions: [session], ...values }));
}

function launchWithUnsavedSession() {
  const app = launchUserData();
  app.storage.shouldFailWrite = key => key === 'sessions';
  app.sessionRecorder.saveSession(session);
  app.storage.shouldFailWrite = () => false;
  return app;
}

describe('saveReflection', () => {
  it('attaches the reflection with normalized tags', () => {
    const app = launchWithSession();

    app.history.saveReflection(session.id, {
      ...input,
      tags: [' Calm', 'calm'],
    });

    expect(selectReflection(app.getHistory(), session.id)).toMatchObject({
      ...input,
      tags: ['Calm'],
    });
  });

  it('keeps `id`, `createdAt` and unknown fields in an edit', () => {
    const reflection = { ...buildReflection(session), weather: 'rain' };
    const app = launchWithSession({ reflections: [reflection] });

    app.history.saveReflection(session.id, { ...input, mood: 2 });

    expect(readStoredJson(app.storage, 'reflections')).toEqual([
      { ...reflection, mood: 2, updatedAt: app.clock.getDate().toISOString() },
    ]);
  });

  it('does not move `updatedAt` back with the clock', () => {
    const reflection = buildReflection(session);
    const app = launchWithSession({ reflections: [reflection] });
    app.clock.setDate(new Date(2026, 0, 1));

    app.history.saveReflection(session.id, { ...input, mood: 2 });

    expect(selectReflection(app.getHistory(), session.id)).toMatchObject({
      mood: 2,
      updatedAt: reflection.updatedAt,
    });
  });

  it('restores a note of emoji that fills the field', () => {
    const app = launchWithSession();
    const note = '🥁'.repeat(MAX_NOTE_LENGTH / 2);

    app.history.saveReflection(session.id, { ...input, note });

    expect(
      launchUserData(app.storage.clone()).getHistory().reflections[0]?.note,
    ).toBe(note);
  });

  it.each([
    ['an invalid mood', session.id, { ...input, mood: 0 }],
    ['an unknown session', 'deleted', input],
  ])('refuses %s', (_, sessionId, values) => {
    const app = launchWithSession();

    expect(app.history.saveReflection(sessionId, values)).toBe(false);
    expect(app.storage.writtenKeys).toEqual([]);
  });

  it('awards Reflective for the tenth reflection', () => {
    const others = buildDailySessions('2026-01-01', 9);
    const app = launchWithSession({
      sessions: [session, ...others],
      reflections: others.map(other => buildReflection(other)),
    });

    app.history.saveReflection(session.id, input);

    expect(app.getHistory().badges).toContainEqual({
      id: 'reflective',
      earnedAt: app.clock.getDate().toISOString(),
      sessionId: session.id,
    });
  });

  it('keeps the reflection of an unsaved session until that is recovered', () => {
    const app = launchWithUnsavedSession();

    app.history.saveReflection(session.id, input);

    expect(app.getHistory().reflections).toMatchObject([input]);
    expect(
      launchUserData(app.storage.clone()).getHistory().reflections,
    ).toMatchObject([input]);
  });
});

it('hides the reflection of a corrupt session, and keeps it stored', () => {
  const corruptSession = { ...buildSession(), beats: -1 };
  const app = launchWithSession({
    sessions: [session, corruptSession],
    reflections: [buildReflection(corruptSession)],
  });

  app.history.saveReflection(session.id, input);

  expect(app.getHistory().reflections).toHaveLength(1);
  expect(readStoredJson(app.storage, 'reflections')).toHaveLength(2);
});

it('deletes a reflection and keeps its session', () => {
  const app = launchWithSession({ reflections: [buildReflection(session)] });

  app.history.deleteReflection(session.id);

  expect(app.getHistory()).toMatchObject({
    sessions: [session],
    reflections: [],
  });
});

describe('deleteSession', () => {
  it('removes the session and its reflection only', () => {
    const other = buildSession();
    const app = launchWithSession({
      sessions: [session, other],
      reflections: [buildReflection(session), buildReflection(other)],
    });

    app.history.deleteSession(session.id);

    expect(app.getHistory().sessions).toEqual([other]);
    expect(readStoredJson(app.storage, 'reflections')).toEqual([
      buildReflection(other),
    ]);
  });

  it('keeps the badges that the session earned', () => {
    const app = launchUserData();
    app.sessionRecorder.saveSession(session);

    app.history.deleteSession(session.id);

    expect(app.getHistory().badges).toMatchObject([{ id: 'firstBeat' }]);
  });

  it('removes an unsaved session, which the next launch does not recover', () => {
    const app = launchWithUnsavedSession();

    app.history.deleteSession(session.id);

    expect(selectSession(app.getHistory(), session.id)).toBeUndefined();
    expect(launchUserData(app.storage.clone()).getHistory().sessions).toEqual(
      [],
    );
  });
});
