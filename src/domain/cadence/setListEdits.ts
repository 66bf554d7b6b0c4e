import {
  CADENCE_RANGES,
  type CadencePlan,
  type IntervalSet,
} from './cadencePlan';

export type SetValues = Pick<IntervalSet, 'spm' | 'durationSec'>;

// Storing the plan renumbers `order` from the array index, so these edits leave it alone.

export function canAddSet(sets: readonly IntervalSet[]): boolean {
  return sets.length < CADENCE_RANGES.setCount.max;
}

/** The new set repeats the last one. The first set takes the plan's target and work duration. */
export function appendSet(plan: CadencePlan, id: string): IntervalSet[] {
  const { sets } = plan;
  if (!canAddSet(sets)) return sets;
  const { spm, durationSec } = sets.at(-1) ?? {
    spm: plan.targetSpm,
    durationSec: plan.workSec,
  };
  return [
    ...sets,
    { id, planId: plan.id, order: sets.length, spm, durationSec },
  ];
}

export function updateSet(
  sets: readonly IntervalSet[],
  id: string,
  values: Partial<SetValues>,
): IntervalSet[] {
  return sets.map(set => (set.id === id ? { ...set, ...values } : set));
}

export function removeSet(
  sets: readonly IntervalSet[],
  id: string,
): IntervalSet[] {
  return sets.filter(set => set.id !== id);
}
