import type { PlayableSoundId } from '@/domain/sound/soundId';
import type { Program } from '@/domain/timeline/program';
import {
  ceilWithTolerance,
  floorWithTolerance,
} from '@/domain/timeline/rounding';

import { buildCadenceTimeline } from './buildCadenceTimeline';
import { type CadencePhase, listCadencePhases } from './cadencePhases';
import type { CadencePlan } from './cadencePlan';

function sumDurationsSec(phases: readonly CadencePhase[]): number {
  return phases.reduce((sumSec, phase) => sumSec + phase.durationSec, 0);
}

function ceilFiniteSec(durationSec: number): number | null {
  return durationSec === Infinity ? null : ceilWithTolerance(durationSec);
}

function createSegmentDescriber(
  phases: readonly CadencePhase[],
): Program['describeSegment'] {
  const setCount = phases.at(-1)?.setNumber ?? null;
  const entries = phases.map((planned, index) => ({
    planned,
    earlierSec: sumDurationsSec(phases.slice(0, index)),
    laterSec: sumDurationsSec(phases.slice(index + 1)),
  }));

  return ({ phase }, timeSec) => {
    const entry = entries[phase.index];
    if (!entry) return {};
    const { planned, earlierSec, laterSec } = entry;
    const nextPhase = phases[phase.index + 1] ?? null;
    const playedSec = timeSec - phase.startSec;
    const phaseRemainingSec = planned.durationSec - playedSec;
    return {
      rate: planned.rate,
      remainingSec: ceilFiniteSec(phaseRemainingSec + laterSec),
      phaseRemainingSec: ceilFiniteSec(phaseRemainingSec),
      phaseDurationSec: ceilFiniteSec(planned.durationSec),
      setNumber: planned.setNumber,
      setCount,
      nextPhase,
      isLastPhase: nextPhase === null,
      canSkip: setCount !== null && nextPhase !== null,
      profileOffsetSec: floorWithTolerance(earlierSec + playedSec),
    };
  };
}

export function buildCadenceProgram(plan: CadencePlan): Program {
  const phases = listCadencePhases(plan);
  const soundIds: PlayableSoundId[] = [plan.soundId];
  if (sumDurationsSec(phases) < Infinity) soundIds.push('finishChime');
  if (phases.some(phase => phase.setNumber === 2)) soundIds.push('workChime');
  if (phases.some(phase => phase.phaseType === 'rest')) {
    soundIds.push('restChime');
  }
  return {
    tool: 'cadence',
    source: plan,
    soundIds,
    timeline: buildCadenceTimeline(plan, phases),
    describeSegment: createSegmentDescriber(phases),
  };
}
