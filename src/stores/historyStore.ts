import type { StoreApi } from 'zustand/vanilla';

import type { Badge } from '@/domain/history/badge';
import type { Reflection } from '@/domain/history/reflection';
import type { Session } from '@/domain/history/session';

export type HistoryState = {
  /** The stored sessions, newest first. */
  sessions: Session[];
  /**
   * The sessions whose save failed, newest first. They count towards nothing.
   * `sessions` can hold an earlier record with the same id, from an interruption.
   */
  unsavedSessions: Session[];
  /** At most one for each saved or unsaved session. */
  reflections: Reflection[];
  badges: Badge[];
};

export type HistoryStore = StoreApi<HistoryState>;

export function selectUnsavedSession(
  state: HistoryState,
  sessionId: string,
): Session | undefined {
  return state.unsavedSessions.find(({ id }) => id === sessionId);
}

/** The latest record of the session, whether saved or not. */
export function selectSession(
  state: HistoryState,
  sessionId: string,
): Session | undefined {
  return (
    selectUnsavedSession(state, sessionId) ??
    state.sessions.find(({ id }) => id === sessionId)
  );
}

export function selectReflection(
  state: HistoryState,
  sessionId: string,
): Reflection | undefined {
  return state.reflections.find(
    reflection => reflection.sessionId === sessionId,
  );
}
