import { max } from 'date-fns/max';

import type { WorkflowContext } from '@/application/WorkflowContext';
import {
  reflectionInputSchema,
  type ReflectionInput,
} from '@/domain/history/reflection';
import { selectSession, type HistoryStore } from '@/stores/historyStore';

import type { HistoryRepository } from './HistoryRepository';

/** A failed write publishes `writeFailed` and returns false; the same call then completes it. */
export type HistoryWorkflow = {
  /** The first call loads the history, so only a screen that shows it calls this. Safe in a render. */
  getStore: () => HistoryStore;
  /** Adds or replaces the reflection. Also returns false for an unknown session or invalid input. */
  saveReflection: (sessionId: string, input: ReflectionInput) => boolean;
  deleteReflection: (sessionId: string) => boolean;
  /** Deletes a saved or unsaved session with its reflection. Badges stay. */
  deleteSession: (sessionId: string) => boolean;
};

export function createHistoryWorkflow(
  { database, services }: WorkflowContext,
  repository: HistoryRepository,
): HistoryWorkflow {
  const { sessions, sessionCheckpoints, reflections } = database;

  return {
    getStore: () => repository.getStore(),

    saveReflection: (sessionId, input) => {
      const fields = reflectionInputSchema.safeParse(input).data;
      const session = selectSession(
        repository.getStore().getState(),
        sessionId,
      );
      if (!fields || !session) return false;
      const now = services.clock.getDate().toISOString();
      const existing = reflections.find(sessionId) ?? {
        id: services.generateId(),
        sessionId,
        createdAt: now,
        updatedAt: now,
      };
      // An import keeps the later `updatedAt`, so a clock that was set back must not lower it.
      const updatedAt = max([existing.updatedAt, now]).toISOString();
      return repository.attemptWrite(() => {
        reflections.upsert({ ...existing, ...fields, updatedAt });
        repository.awardBadges();
      });
    },

    deleteReflection: sessionId =>
      repository.attemptWrite(() => reflections.remove(sessionId)),

    // A checkpoint would restore the session, so it is deleted first. The reflection is deleted last,
    // so that no session that stays has lost its reflection.
    deleteSession: sessionId =>
      repository.attemptWrite(() => {
        const previousCheckpoints = sessionCheckpoints.read();
        const previousSessions = sessions.read();
        sessionCheckpoints.remove(sessionId);
        try {
          sessions.remove(sessionId);
          reflections.remove(sessionId);
        } catch (error) {
          // Restore the records, so that the user can repeat the deletion.
          if (sessions.read() !== previousSessions)
            sessions.write(previousSessions);
          if (sessionCheckpoints.read() !== previousCheckpoints) {
            sessionCheckpoints.write(previousCheckpoints);
          }
          throw error;
        }
        repository.removeUnsavedSession(sessionId);
      }),
  };
}
