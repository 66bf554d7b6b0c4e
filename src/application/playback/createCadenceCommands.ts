import { buildCadenceProgram } from '@/domain/cadence/buildCadenceProgram';
import { CADENCE_RANGES, type CadencePlan } from '@/domain/cadence/cadencePlan';
import { validateCadencePlan } from '@/domain/cadence/validateCadencePlan';
import { clampToRange } from '@/domain/integerRange';

import type {
  PlaybackController,
  PlaybackDependencies,
} from './PlaybackController';
import type { SessionMachine } from './SessionMachine';

type CadenceCommands = Pick<
  PlaybackController,
  'startCadence' | 'updateCadence' | 'adjustCadence'
>;

export function createCadenceCommands(
  { playbackStore }: PlaybackDependencies,
  machine: SessionMachine,
): CadenceCommands {
  function startCadence(plan: CadencePlan): void {
    if (validateCadencePlan(plan).length > 0) return;
    machine.start(buildCadenceProgram(plan, 0), { plan });
  }

  function replaceRun(plan: CadencePlan, spmOffset: number): void {
    machine.replaceProgram(buildCadenceProgram(plan, spmOffset), {
      plan,
      spmOffset,
    });
  }

  function updateCadence({ soundId, volume }: CadencePlan): void {
    const { plan, spmOffset } = playbackStore.getState();
    if (plan) replaceRun({ ...plan, soundId, volume }, spmOffset);
  }

  function adjustCadence(deltaSpm: 1 | -1): void {
    const { plan, spmOffset, position } = playbackStore.getState();
    const work =
      position.segmentType === 'rest' ? position.nextPhase : position;
    if (!plan || !work) return;
    const spm = work.rate + deltaSpm;
    if (spm === clampToRange(spm, CADENCE_RANGES.spm)) {
      replaceRun(plan, spmOffset + deltaSpm);
    }
  }

  return { startCadence, updateCadence, adjustCadence };
}
