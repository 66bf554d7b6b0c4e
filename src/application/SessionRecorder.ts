import type { Session } from '@/domain/history/session';

/** Persists what the playback controller plays. No method throws. */
export type SessionRecorder = {
  /** Stores the session's progress for recovery at the next launch. Never touches `sessions`. */
  writeCheckpoint: (session: Session) => void;
  /**
   * Inserts or replaces the session by id, awards badges and removes its checkpoint.
   * A failure publishes `sessionSaveFailed` and keeps the session for a retry.
   * Success publishes nothing.
   */
  saveSession: (session: Session) => 'saved' | 'tooShort' | 'failed';
};
