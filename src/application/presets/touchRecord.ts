import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';

/** Updates the derived fields of a record that was edited or copied at `now`. */
export type TouchRecord<T> = (record: T, now: Date) => T;

export const touchMetronomeConfig: TouchRecord<MetronomeConfig> = (
  config,
  now,
) => ({
  ...config,
  updatedAt: now.toISOString(),
});

/** Keeps the `sets` array when it is already right, so that the set list does not render again. */
export const touchCadencePlan: TouchRecord<CadencePlan> = plan => {
  const { id: planId, sets } = plan;
  if (
    sets.every((set, index) => set.planId === planId && set.order === index)
  ) {
    return plan;
  }
  return {
    ...plan,
    sets: sets.map((set, order) => ({ ...set, planId, order })),
  };
};
