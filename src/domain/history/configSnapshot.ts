import {
  cadencePlanSchema,
  type CadencePlan,
} from '@/domain/cadence/cadencePlan';
import {
  metronomeConfigSchema,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';
import { parseJson } from '@/domain/parseJson';

import type { Session } from './session';

export type ConfigSnapshot =
  | { tool: 'metronome'; config: MetronomeConfig }
  | { tool: 'cadence'; plan: CadencePlan };

/** Returns `null` when `configSnapshot` is not a valid record of `tool`. */
export function parseConfigSnapshot({
  tool,
  configSnapshot,
}: Pick<Session, 'tool' | 'configSnapshot'>): ConfigSnapshot | null {
  const value = parseJson(configSnapshot);
  if (tool === 'metronome') {
    const config = metronomeConfigSchema.safeParse(value).data;
    return config ? { tool, config } : null;
  }
  const plan = cadencePlanSchema.safeParse(value).data;
  return plan ? { tool, plan } : null;
}
