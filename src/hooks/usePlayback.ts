import type { PlaybackState } from '@/stores/playbackStore';

import { useApplication } from './useApplication';
import { useForegroundStore } from './useForegroundStore';

export function usePlayback<Slice>(
  selector: (state: PlaybackState) => Slice,
): Slice {
  return useForegroundStore(useApplication().playbackStore, selector);
}
