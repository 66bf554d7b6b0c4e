import type { Session } from './session';

export const BEST_TYPES = [
  'longestSession',
  'highestCadence',
  'mostBeats',
] as const;

export type BestType = (typeof BEST_TYPES)[number];

/** `value` is in seconds, SPM or beats, according to the BestType. */
export type Best = { value: number; session: Session };

export type NewBest = {
  type: BestType;
  value: number;
  /** The difference to the previous best; `null` when there was none. */
  margin: number | null;
};

/** A session that does not compete for a best has the value 0. */
const VALUE_GETTERS: Record<BestType, (session: Session) => number> = {
  longestSession: session => session.activeSec,
  highestCadence: session =>
    session.tool === 'cadence' ? session.peakRate : 0,
  mostBeats: session => (session.tool === 'metronome' ? session.beats : 0),
};

/** `sessions` is newest first, and the oldest of equal sessions holds the best. */
function findBest(sessions: Session[], type: BestType): Best | null {
  const getValue = VALUE_GETTERS[type];
  let best: Best | null = null;
  for (const session of sessions) {
    const value = getValue(session);
    if (value > 0 && (!best || value >= best.value)) best = { value, session };
  }
  return best;
}

export function findBests(sessions: Session[]): Record<BestType, Best | null> {
  return {
    longestSession: findBest(sessions, 'longestSession'),
    highestCadence: findBest(sessions, 'highestCadence'),
    mostBeats: findBest(sessions, 'mostBeats'),
  };
}

/** The bests in which `session` strictly exceeds every other one of `sessions`. */
export function findNewBests(session: Session, sessions: Session[]): NewBest[] {
  const otherBests = findBests(sessions.filter(({ id }) => id !== session.id));
  return BEST_TYPES.flatMap(type => {
    const value = VALUE_GETTERS[type](session);
    const otherBest = otherBests[type];
    if (value <= (otherBest?.value ?? 0)) return [];
    return [
      { type, value, margin: otherBest ? value - otherBest.value : null },
    ];
  });
}
