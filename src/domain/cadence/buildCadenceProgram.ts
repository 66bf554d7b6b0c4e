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
    // The start countdown shows the first phase, not yet begun.
    const isCountdown = phase.index < 0;
    const index = isCountdown ? 0 : phase.index;
    const entry = entries[index];
    if (!entry) return {};
    const { planned, earlierSec, laterSec } = entry;
    const nextPhase = phases[index + 1] ?? null;
    const playedSec = isCountdown ? 0 : timeSec - phase.startSec;
    const phaseRemainingSec = planned.durationSec - playedSec;
    return {
      rate: planned.rate,
      countInRemaining: isCountdown
        ? ceilWithTolerance(phase.endSec - timeSec)
        : 0,
      remainingSec: ceilFiniteSec(phaseRemainingSec + laterSec),
      phaseRemainingSec: ceilFiniteSec(phaseRemainingSec),
      phaseDurationSec: ceilFiniteSec(planned.durationSec),
      setNumber: planned.setNumber,
      setCount,
      nextPhase,
      isLastPhase: nextPhase === null,
      canSkip: !isCountdown && setCount !== null && nextPhase !== null,
      profileOffsetSec: floorWithTolerance(earlierSec + playedSec),
    };
  };
}

export function buildCadenceProgram(
  plan: CadencePlan,
  spmOffset: number,
): Program {
  const phases = listCadencePhases(plan, spmOffset);
  const isEndless = sumDurationsSec(phases) === Infinity;
  const soundIds: PlayableSoundId[] = [plan.soundId];
  if (!isEndless) soundIds.push('finishChime');
  if (phases.some(phase => phase.setNumber === 2)) soundIds.push('workChime');
  if (phases.some(phase => phase.phaseType === 'rest')) {
    soundIds.push('restChime', 'restEndTick');
  }
  if (plan.startCountdownSec > 0) soundIds.push('countIn');
  return {
    tool: 'cadence',
    source: plan,
    soundIds,
    timeline: buildCadenceTimeline(plan, phases),
    describeSegment: createSegmentDescriber(phases),
    isCompletedByStop: () => isEndless,
  };
}
