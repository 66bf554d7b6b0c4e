import type { StoreApi } from 'zustand/vanilla';

import type { Preset } from '@/domain/preset';

export type NamedPreset<T extends Preset> = T & { name: string };

export type PresetState<T extends Preset> = {
  /** What the tool's screen edits and plays. Its `name` is `null`. */
  current: T;
  /** In setlist order. */
  presets: NamedPreset<T>[];
};

export type PresetStore<T extends Preset> = StoreApi<PresetState<T>>;

/** The preset that the current record was loaded from or saved as. */
export function selectLoadedPreset<T extends Preset>({
  current,
  presets,
}: PresetState<T>): NamedPreset<T> | undefined {
  return presets.find(({ id }) => id === current.presetId);
}
