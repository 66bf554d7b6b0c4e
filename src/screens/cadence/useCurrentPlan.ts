import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { useApplication } from '@/hooks/useApplication';
import { useForegroundStore } from '@/hooks/useForegroundStore';

type CurrentPlan = {
  plan: CadencePlan;
  updatePlan: (patch: Partial<CadencePlan>) => void;
};

/** The plan that the Cadence screen edits. */
export function useCurrentPlan(): CurrentPlan {
  const { store, updateCurrent } = useApplication().cadencePlans;
  const plan = useForegroundStore(store, state => state.current);
  return { plan, updatePlan: updateCurrent };
}
