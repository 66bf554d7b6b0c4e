import { attemptSilentWrite } from '@/application/attemptWrite';
import type { WorkflowContext } from '@/application/WorkflowContext';
import { isLaterRecord, mergeSessions } from '@/domain/history/mergeRecords';

import type { HistoryRepository } from './HistoryRepository';

/** Saves the checkpoints that the previous process left. Without any, `sessions` is not read. */
export function recoverSessions(
  { database, noticeStore }: WorkflowContext,
  repository: HistoryRepository,
): void {
  const { sessions, sessionCheckpoints } = database;
  const { publishNotice } = noticeStore.getState();
  if (sessionCheckpoints.read().length === 0) return;

  const checkpoints = sessionCheckpoints.read().filter(checkpoint => {
    const savedSession = sessions.find(checkpoint.id);
    return !savedSession || isLaterRecord(checkpoint, savedSession);
  });

  if (checkpoints.length > 0) {
    const { records } = mergeSessions(sessions.read(), checkpoints);
    if (!attemptSilentWrite(() => sessions.write(records))) {
      for (const checkpoint of checkpoints) {
        repository.addUnsavedSession(checkpoint);
        publishNotice({
          type: 'sessionSaveFailed',
          sessionId: checkpoint.id,
          canRetry: true,
        });
      }
      return;
    }
    publishNotice({
      type: 'sessionsRecovered',
      sessionCount: checkpoints.length,
    });
  }

  repository.attemptWrite(() => {
    repository.awardBadges();
    sessionCheckpoints.write([]);
  });
}
