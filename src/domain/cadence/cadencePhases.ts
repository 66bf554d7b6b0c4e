import { clampToRange } from '@/domain/integerRange';
import type { PlannedPhase } from '@/domain/timeline/segment';

import {
  CADENCE_RANGES,
  type CadenceMode,
  type CadencePlan,
} from './cadencePlan';

export type CadencePhase = PlannedPhase & {
  /** One-based; `null` in modes without sets. A rest has the number of the set before it. */
  setNumber: number | null;
};

function createWorkPhase(
  rate: number,
  durationSec: number,
  setNumber: number | null = null,
): CadencePhase {
  return { phaseType: 'work', rate, durationSec, setNumber };
}

function listFixedIntervalPhases(plan: CadencePlan): CadencePhase[] {
  const phases: CadencePhase[] = [];
  for (let setNumber = 1; setNumber <= plan.setCount; setNumber++) {
    phases.push(createWorkPhase(plan.targetSpm, plan.workSec, setNumber));
    if (plan.restSec > 0 && setNumber < plan.setCount) {
      phases.push({
        phaseType: 'rest',
        rate: plan.restCueSpm ?? 0,
        durationSec: plan.restSec,
        setNumber,
      });
    }
  }
  return phases;
}

function listCustomIntervalPhases(plan: CadencePlan): CadencePhase[] {
  return [...plan.sets]
    .sort((a, b) => a.order - b.order)
    .map((set, index) => createWorkPhase(set.spm, set.durationSec, index + 1));
}

/** Rounding `start + (end - start) * t / duration` gives equal steps, with a half step at each end. */
function listRampPhases(plan: CadencePlan): CadencePhase[] {
  const { rampStartSpm, rampEndSpm } = plan;
  const durationSec = plan.durationSec ?? Infinity;
  const changeCount = Math.abs(rampEndSpm - rampStartSpm);
  if (changeCount === 0) return [createWorkPhase(rampStartSpm, durationSec)];

  const direction = Math.sign(rampEndSpm - rampStartSpm);
  const stepSec = durationSec / changeCount;
  return Array.from({ length: changeCount + 1 }, (_, index) =>
    createWorkPhase(
      rampStartSpm + direction * index,
      index === 0 || index === changeCount ? stepSec / 2 : stepSec,
    ),
  );
}

const PHASE_LISTS: Record<CadenceMode, (plan: CadencePlan) => CadencePhase[]> =
  {
    regular: plan => [createWorkPhase(plan.targetSpm, Infinity)],
    timed: plan => [
      createWorkPhase(plan.targetSpm, plan.durationSec ?? Infinity),
    ],
    fixedInterval: listFixedIntervalPhases,
    customInterval: listCustomIntervalPhases,
    ramp: listRampPhases,
  };

/** Adds `spmOffset` to the rate of all work. Also accepts an invalid plan, so that a screen can preview it. */
export function listCadencePhases(
  plan: CadencePlan,
  spmOffset = 0,
): CadencePhase[] {
  return PHASE_LISTS[plan.mode](plan).map(phase =>
    phase.phaseType === 'work'
      ? {
          ...phase,
          rate: clampToRange(phase.rate + spmOffset, CADENCE_RANGES.spm),
        }
      : phase,
  );
}
