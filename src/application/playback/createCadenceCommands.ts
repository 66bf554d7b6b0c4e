import { buildCadenceProgram } from '@/domain/cadence/buildCadenceProgram';
import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { validateCadencePlan } from '@/domain/cadence/validateCadencePlan';

import type {
  PlaybackController,
  PlaybackDependencies,
} from './PlaybackController';
import type { SessionMachine } from './SessionMachine';

type CadenceCommands = Pick<
  PlaybackController,
  'startCadence' | 'updateCadence'
>;

export function createCadenceCommands(
  { playbackStore }: PlaybackDependencies,
  machine: SessionMachine,
): CadenceCommands {
  function startCadence(plan: CadencePlan): void {
    if (validateCadencePlan(plan).length > 0) return;
    machine.start(buildCadenceProgram(plan), { config: null, plan });
  }

  function updateCadence({ soundId, volume }: CadencePlan): void {
    const playing = playbackStore.getState().plan;
    if (!playing) return;
    const plan = { ...playing, soundId, volume };
    machine.replaceProgram(buildCadenceProgram(plan), { plan });
  }

  return { startCadence, updateCadence };
}
