import { attemptSilentWrite } from '@/application/attemptWrite';
import type { SessionRecorder } from '@/application/SessionRecorder';
import type { WorkflowContext } from '@/application/WorkflowContext';
import { isLaterRecord } from '@/domain/history/mergeRecords';
import { MIN_SESSION_SEC, type Session } from '@/domain/history/session';
import { upsertSession } from '@/domain/history/sessionList';
import { selectUnsavedSession } from '@/stores/historyStore';

import type { HistoryRepository } from './HistoryRepository';

export type RetryingSessionRecorder = SessionRecorder & {
  /**
   * Saves an unsaved session and publishes `sessionSaved`, or `sessionSaveFailed` without a
   * further retry. Returns false, and does nothing, when `sessionId` is not unsaved.
   */
  retrySave: (sessionId: string) => boolean;
};

export function createSessionRecorder(
  { database, noticeStore }: WorkflowContext,
  repository: HistoryRepository,
): RetryingSessionRecorder {
  const { sessions, sessionCheckpoints } = database;
  const { publishNotice } = noticeStore.getState();

  function storeSession(session: Session, canRetry: boolean): boolean {
    const isSaved =
      sessions.isValid(session) &&
      attemptSilentWrite(() =>
        sessions.write(upsertSession(sessions.read(), session)),
      );
    if (isSaved) {
      repository.removeUnsavedSession(session.id);
      // The checkpoint goes last: while it exists, the next launch completes these writes.
      repository.attemptWrite(() => {
        repository.awardBadges();
        sessionCheckpoints.remove(session.id);
      });
    } else {
      // This small write can succeed where the whole list did not fit.
      storeCheckpoint(session);
      repository.addUnsavedSession(session);
      repository.refresh();
      publishNotice({
        type: 'sessionSaveFailed',
        sessionId: session.id,
        canRetry,
      });
    }
    return isSaved;
  }

  /** A failure is not reported: the previous checkpoint stays, and the session's save reports its own. */
  function storeCheckpoint(session: Session): void {
    if (sessionCheckpoints.isValid(session)) {
      attemptSilentWrite(() => sessionCheckpoints.upsert(session));
    }
  }

  return {
    writeCheckpoint: session => {
      if (session.activeSec < MIN_SESSION_SEC) return;
      storeCheckpoint({
        ...session,
        completed: false,
        endReason: 'interrupted',
      });
    },

    saveSession: session => {
      if (session.activeSec < MIN_SESSION_SEC) return 'tooShort';
      return storeSession(session, true) ? 'saved' : 'failed';
    },

    retrySave: sessionId => {
      const session = selectUnsavedSession(
        repository.getStore().getState(),
        sessionId,
      );
      if (!session) return false;
      // A session that was resumed after its failed save has a later checkpoint.
      const checkpoint = sessionCheckpoints.find(sessionId);
      const latest =
        checkpoint && isLaterRecord(checkpoint, session) ? checkpoint : session;
      const isSaved = storeSession(latest, false);
      if (isSaved) publishNotice({ type: 'sessionSaved', sessionId });
      return isSaved;
    },
  };
}
