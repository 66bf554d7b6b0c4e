import type { HistoryState } from '@/stores/historyStore';

import { useApplication } from './useApplication';
import { useForegroundStore } from './useForegroundStore';

/** The first call loads every session, so the Metronome and Cadence screens never use it. */
export function useHistory<Slice>(
  selector: (state: HistoryState) => Slice,
): Slice {
  return useForegroundStore(useApplication().history.getStore(), selector);
}
