import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';

import type { HistoryRepository } from './history/HistoryRepository';
import type { PresetRepository } from './presets/PresetRepository';
import type { SettingsRepository } from './settings/SettingsRepository';

export type Repositories = {
  settings: SettingsRepository;
  configs: PresetRepository<MetronomeConfig>;
  plans: PresetRepository<CadencePlan>;
  history: HistoryRepository;
};
