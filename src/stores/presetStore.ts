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
