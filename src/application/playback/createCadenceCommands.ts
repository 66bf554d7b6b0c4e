import { buildCadenceProgram } from '@/domain/cadence/buildCadenceProgram';
import { listCadencePhases } from '@/domain/cadence/cadencePhases';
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
    const { plan, spmOffset } = playbackStore.getState();
    const player = machine.getPlayer();
    if (!plan || !player) return;
    const { phase } = player.segments.getSegmentAt(player.getPositionSec());
    // In a rest or the start countdown, this is the work that follows.
    const work = listCadencePhases(plan).find(
      ({ phaseType }, index) => index >= phase.index && phaseType === 'work',
    );
    if (!work) return;
    // An earlier set's offset can exceed this set's limit, so the step starts from the clamped rate.
    const spm =
      clampToRange(work.rate + spmOffset, CADENCE_RANGES.spm) + deltaSpm;
    if (spm === clampToRange(spm, CADENCE_RANGES.spm)) {
      replaceRun(plan, spm - work.rate);
    }
  }

  return { startCadence, updateCadence, adjustCadence };
}
