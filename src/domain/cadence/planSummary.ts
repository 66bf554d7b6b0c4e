import { parseConfigSnapshot } from '@/domain/history/configSnapshot';
import { roundWithTolerance } from '@/domain/timeline/rounding';
import type { PlannedPhase } from '@/domain/timeline/segment';

import { listCadencePhases } from './cadencePhases';
import type { CadencePlan } from './cadencePlan';

export type PlanSummary = {
  /** `null` for a run without an end, as is `stepCount`. */
  totalSec: number | null;
  stepCount: number | null;
  /** The phases in playing order; empty for a run without an end. A ramp has one phase per SPM. */
  profile: PlannedPhase[];
};

/** Sums the phases that the timeline plays. Also accepts an invalid plan. */
export function summarizePlan(plan: CadencePlan): PlanSummary {
  const profile = listCadencePhases(plan);
  let totalSec = 0;
  let stepCount = 0;
  for (const { rate, durationSec } of profile) {
    totalSec += durationSec;
    stepCount += (rate * durationSec) / 60;
  }
  if (totalSec === Infinity) {
    return { totalSec: null, stepCount: null, profile: [] };
  }
  return {
    totalSec: roundWithTolerance(totalSec),
    stepCount: roundWithTolerance(stepCount),
    profile,
  };
}

/** Returns `null` if a session's `configSnapshot` is not a cadence plan. */
export function summarizePlanSnapshot(
  configSnapshot: string,
): PlanSummary | null {
  const snapshot = parseConfigSnapshot({ tool: 'cadence', configSnapshot });
  return snapshot?.tool === 'cadence' ? summarizePlan(snapshot.plan) : null;
}
