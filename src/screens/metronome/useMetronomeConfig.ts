import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useForegroundStore } from '@/hooks/useForegroundStore';

/** Select single fields where you can: a dial drag replaces the configuration at every step. */
export function useMetronomeConfig<Slice>(
  selector: (config: MetronomeConfig) => Slice,
): Slice {
  const { store } = useApplication().metronomeConfigs;
  return useForegroundStore(store, ({ current }) => selector(current));
}
