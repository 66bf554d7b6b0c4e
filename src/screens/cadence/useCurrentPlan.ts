import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import {
  validateCadencePlan,
  type CadencePlanError,
} from '@/domain/cadence/validateCadencePlan';
import { useApplication } from '@/hooks/useApplication';
import { useForegroundStore } from '@/hooks/useForegroundStore';

type CurrentPlan = {
  plan: CadencePlan;
  updatePlan: (patch: Partial<CadencePlan>) => void;
  isFieldInvalid: (field: CadencePlanError['field']) => boolean;
};

/** The plan that the Cadence screen edits. */
export function useCurrentPlan(): CurrentPlan {
  const { store, updateCurrent } = useApplication().cadencePlans;
  const plan = useForegroundStore(store, state => state.current);
  return {
    plan,
    updatePlan: updateCurrent,
    isFieldInvalid: field =>
      validateCadencePlan(plan).some(error => error.field === field),
  };
}
