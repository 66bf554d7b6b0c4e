import type { Session } from './session';

export type SessionOutcome = 'completed' | 'endedEarly' | 'interrupted';

export function getSessionOutcome({
  completed,
  endReason,
}: Session): SessionOutcome {
  if (completed) return 'completed';
  return endReason === 'interrupted' ? 'interrupted' : 'endedEarly';
}
