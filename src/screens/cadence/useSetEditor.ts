import { reorderItems } from 'react-native-reorderable-list';

import type { CadencePlan, IntervalSet } from '@/domain/cadence/cadencePlan';
import {
  appendSet,
  removeSet,
  updateSet,
  type SetValues,
} from '@/domain/cadence/setListEdits';
import { useApplication } from '@/hooks/useApplication';
import { useServices } from '@/services/ServicesContext';

type SetEditor = {
  addSet: () => void;
  changeSet: (id: string, values: Partial<SetValues>) => void;
  deleteSet: (id: string) => void;
  moveSet: (fromIndex: number, toIndex: number) => void;
};

/** Each edit reads the plan at the call, so it includes a number committed by the same press. */
export function useSetEditor(): SetEditor {
  const { store, updateCurrent } = useApplication().cadencePlans;
  const { generateId } = useServices();
  const editSets = (getSets: (plan: CadencePlan) => IntervalSet[]): void => {
    updateCurrent({ sets: getSets(store.getState().current) });
  };
  return {
    addSet: () => editSets(plan => appendSet(plan, generateId())),
    changeSet: (id, values) =>
      editSets(({ sets }) => updateSet(sets, id, values)),
    deleteSet: id => editSets(({ sets }) => removeSet(sets, id)),
    moveSet: (fromIndex, toIndex) =>
      editSets(({ sets }) => reorderItems(sets, fromIndex, toIndex)),
  };
}
