import type { EndedSession, PlaybackState } from '@/stores/playbackStore';

// Outlives the React root, as the playback store does: a run can end while Android has destroyed the UI.
const reportedSessions = new WeakSet<EndedSession>();

export function markRunReported(endedSession: EndedSession): void {
  reportedSessions.add(endedSession);
}

/** True while a run is playing or paused, and until Run has reported how it ended. */
export function shouldShowRun({
  tool,
  lastEndedSession,
}: PlaybackState): boolean {
  return (
    tool === 'cadence' ||
    (lastEndedSession?.tool === 'cadence' &&
      !reportedSessions.has(lastEndedSession))
  );
}
