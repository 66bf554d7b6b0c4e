import { createStore } from 'zustand/vanilla';

import { attemptWrite } from '@/application/attemptWrite';
import type { WorkflowContext } from '@/application/WorkflowContext';
import { findDueBadges } from '@/domain/history/badgeAwards';
import { toLocalDate } from '@/domain/history/localDate';
import { isLaterRecord, mergeBadges } from '@/domain/history/mergeRecords';
import { filterReflectionsBySessions } from '@/domain/history/reflection';
import type { Session } from '@/domain/history/session';
import { upsertSession } from '@/domain/history/sessionList';
import type { HistoryState, HistoryStore } from '@/stores/historyStore';

/** The history store, which mirrors the database and adds the sessions whose save failed. */
export class HistoryRepository {
  private store: HistoryStore | null = null;
  private unsavedSessions: Session[] = [];

  constructor(private readonly context: WorkflowContext) {}

  /** The first call reads and validates every session. */
  getStore(): HistoryStore {
    this.store ??= createStore(() => this.readState());
    return this.store;
  }

  /** Publishes the database's records, and the changes to the unsaved sessions, to the store. */
  refresh(): void {
    this.store?.setState(this.readState());
  }

  /** Runs a workflow's writes. The store then shows what was stored, also after a failure. */
  attemptWrite(write: () => void): boolean {
    const isWritten = attemptWrite(this.context.noticeStore, write);
    this.refresh();
    return isWritten;
  }

  /** Stores every badge that is due, including one whose earlier write failed. Throws on failure. */
  awardBadges(): void {
    const { database, services } = this.context;
    const badges = database.badges.read();
    const dueBadges = findDueBadges(badges, {
      sessions: database.sessions.read(),
      reflections: filterReflectionsBySessions(
        database.reflections.read(),
        database.sessions.read(),
      ),
      today: toLocalDate(services.clock.getDate()),
    });
    if (dueBadges.length > 0) {
      database.badges.write(mergeBadges(badges, dueBadges).records);
    }
  }

  addUnsavedSession(session: Session): void {
    this.unsavedSessions = upsertSession(this.unsavedSessions, session);
  }

  removeUnsavedSession(sessionId: string): void {
    this.unsavedSessions = this.unsavedSessions.filter(
      ({ id }) => id !== sessionId,
    );
  }

  /** Removes each unsaved session that the database now holds in the same or a later record. */
  removeSupersededSessions(): void {
    this.unsavedSessions = this.unsavedSessions.filter(session => {
      const savedSession = this.context.database.sessions.find(session.id);
      return !savedSession || isLaterRecord(session, savedSession);
    });
  }

  clearUnsavedSessions(): void {
    this.unsavedSessions = [];
  }

  private readState(): HistoryState {
    const { database } = this.context;
    const sessions = database.sessions.read();
    return {
      sessions,
      unsavedSessions: this.unsavedSessions,
      reflections: filterReflectionsBySessions(
        database.reflections.read(),
        sessions.concat(this.unsavedSessions),
      ),
      badges: database.badges.read(),
    };
  }
}
