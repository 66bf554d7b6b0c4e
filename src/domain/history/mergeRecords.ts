import type { Badge } from './badge';
import type { Reflection } from './reflection';
import type { Session } from './session';
import { sortSessionsNewestFirst } from './sessionList';

export type MergeResult<T> = {
  records: T[];
  /** The number of incoming records that were added or replaced an existing one. */
  changeCount: number;
};

/** Adds each incoming record with a new key, and replaces an existing one if `shouldReplace`. */
export function mergeRecords<T extends object>(
  existingRecords: T[],
  incomingRecords: T[],
  getKey: (record: T) => string,
  shouldReplace: (incoming: T, existing: T) => boolean,
): MergeResult<T> {
  const recordsByKey = new Map(
    existingRecords.map(record => [getKey(record), record]),
  );
  let changeCount = 0;
  for (const incoming of incomingRecords) {
    const existing = recordsByKey.get(getKey(incoming));
    if (existing && !shouldReplace(incoming, existing)) continue;
    recordsByKey.set(
      getKey(incoming),
      existing ? { ...existing, ...incoming } : incoming,
    );
    changeCount += 1;
  }
  return { records: [...recordsByKey.values()], changeCount };
}

/** Compares two records of one session, which is recorded again after each resume. */
export function isLaterRecord(session: Session, other: Session): boolean {
  if (session.activeSec !== other.activeSec) {
    return session.activeSec > other.activeSec;
  }
  return (
    other.endReason === 'interrupted' && session.endReason !== 'interrupted'
  );
}

/** Keeps the later record of each session. The result is newest first. */
export function mergeSessions(
  existing: Session[],
  incoming: Session[],
): MergeResult<Session> {
  const result = mergeRecords(
    existing,
    incoming,
    ({ id }) => id,
    isLaterRecord,
  );
  return { ...result, records: sortSessionsNewestFirst(result.records) };
}

/** Keeps each session's most recently edited reflection. */
export function mergeReflections(
  existing: Reflection[],
  incoming: Reflection[],
): MergeResult<Reflection> {
  return mergeRecords(
    existing,
    incoming,
    ({ sessionId }) => sessionId,
    (a, b) => Date.parse(a.updatedAt) > Date.parse(b.updatedAt),
  );
}

function getEarnedMs({ earnedAt }: Badge): number {
  return earnedAt ? Date.parse(earnedAt) : Infinity;
}

/** Keeps each badge's earlier award. */
export function mergeBadges(
  existing: Badge[],
  incoming: Badge[],
): MergeResult<Badge> {
  return mergeRecords(
    existing,
    incoming.filter(badge => badge.earnedAt),
    ({ id }) => id,
    (a, b) => getEarnedMs(a) < getEarnedMs(b),
  );
}
