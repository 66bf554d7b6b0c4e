import { launchPlayback } from '@test/launchPlayback';
import { buildConfig } from '@test/playbackFixtures';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import type { AppSettings } from '@/domain/settings/appSettings';

export function playMetronomeFor(
  durationSec: number,
  fields: Partial<MetronomeConfig> = {},
  settings: Partial<AppSettings> = {},
) {
  const app = launchPlayback({ settings });
  app.startMetronome(buildConfig(fields));
  app.advanceSec(durationSec);
  return app;
}

export function playCadenceFor(
  durationSec: number,
  plan: CadencePlan,
  settings: Partial<AppSettings> = {},
) {
  const app = launchPlayback({ settings });
  app.startCadence(plan);
  app.advanceSec(durationSec);
  return app;
}
