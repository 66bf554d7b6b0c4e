import {
  buildPulsePattern,
  GAINS,
  SILENT_PATTERN,
} from '@/domain/timeline/clickPattern';
import { ceilWithTolerance, TOLERANCE } from '@/domain/timeline/rounding';
import {
  BASE_SEGMENT,
  type Cue,
  getBeatAt,
  type Segment,
  type Timeline,
} from '@/domain/timeline/segment';

import type { CadencePhase } from './cadencePhases';
import type { CadencePlan } from './cadencePlan';

const REST_END_TICK_LEADS_SEC = [3, 2, 1];

/** The phase that is current where `previous` ends. */
function getPhaseAfter(
  previous: Segment | null,
  phases: readonly CadencePhase[],
): Segment['phase'] {
  if (previous && previous.endSec < previous.phase.endSec) {
    return previous.phase;
  }
  const index = previous ? previous.phase.index + 1 : 0;
  const startSec = previous?.endSec ?? 0;
  const endSec = startSec + (phases[index]?.durationSec ?? Infinity);
  return { index, startMeasure: 0, startSec, endSec };
}

/** The beat phase carries over, except that the first step after a rest is on the boundary. */
function getStartBeat(previous: Segment | null, planned: CadencePhase): number {
  if (!previous) return 0;
  const beat = getBeatAt(previous, previous.endSec);
  const isStartingToRun =
    planned.phaseType === 'work' && previous.segmentType !== 'work';
  return isStartingToRun ? ceilWithTolerance(beat) : beat;
}

function listChimes(planned: CadencePhase, phase: Segment['phase']): Cue[] {
  if (planned.setNumber === null || phase.index === 0) return [];
  const soundId = planned.phaseType === 'work' ? 'workChime' : 'restChime';
  return [{ timeSec: phase.startSec, soundId, gain: GAINS.chime }];
}

/** A short rest has fewer ticks, so that none cuts off its chime. */
function listRestEndTicks(rest: CadencePhase, endSec: number): Cue[] {
  return REST_END_TICK_LEADS_SEC.filter(
    leadSec => leadSec < rest.durationSec,
  ).map(leadSec => ({
    timeSec: endSec - leadSec,
    soundId: 'restEndTick',
    gain: GAINS.restEndTick,
  }));
}

/** One tick a second, as the phase before the first. */
function buildCountdownSegment(endSec: number): Segment {
  return {
    ...BASE_SEGMENT,
    segmentType: 'countIn',
    rate: 60,
    endSec,
    pattern: buildPulsePattern(1, () => ({
      soundId: 'countIn',
      gain: GAINS.countIn,
      pitch: 'normal',
      layer: 'cue',
    })),
    phase: { ...BASE_SEGMENT.phase, index: -1, endSec },
  };
}

function buildEndSegment(phase: Segment['phase']): Segment {
  const { startSec } = phase;
  return {
    ...BASE_SEGMENT,
    segmentType: 'end',
    startSec,
    phase,
    cues: [{ timeSec: startSec, soundId: 'finishChime', gain: GAINS.chime }],
  };
}

export function buildCadenceTimeline(
  plan: CadencePlan,
  phases: readonly CadencePhase[],
): Timeline {
  const stepPattern = buildPulsePattern(1, () => ({
    soundId: plan.soundId,
    gain: GAINS.step,
    pitch: 'normal',
    layer: 'a',
  }));

  function buildPhaseSegment(
    planned: CadencePhase,
    phase: Segment['phase'],
    previous: Segment | null,
  ): Segment {
    const isRest = planned.phaseType === 'rest';
    const ticks =
      isRest && plan.hasRestEndTicks
        ? listRestEndTicks(planned, phase.endSec)
        : [];
    // A rest's cue click is dropped if it is less than one work interval before the next set.
    const nextWork = isRest ? phases[phase.index + 1] : undefined;
    return {
      ...BASE_SEGMENT,
      segmentType: planned.phaseType,
      rate: planned.rate,
      startSec: previous?.endSec ?? 0,
      endSec: phase.endSec,
      startBeat: getStartBeat(previous, planned),
      pattern: planned.rate > 0 ? stepPattern : SILENT_PATTERN,
      patternEndSec: nextWork
        ? phase.endSec - 60 / nextWork.rate + 2 * TOLERANCE
        : Infinity,
      cues: [...listChimes(planned, phase), ...ticks],
      phase,
    };
  }

  const countdown = buildCountdownSegment(plan.startCountdownSec);

  return previous => {
    if (!previous && countdown.endSec > 0) return countdown;
    const phase = getPhaseAfter(previous, phases);
    if (previous && phase.index < 0) {
      // An edit has cut the countdown, whose beats are seconds.
      return {
        ...countdown,
        startSec: previous.endSec,
        startBeat: previous.endSec,
      };
    }
    const planned = phases[phase.index];
    return planned
      ? buildPhaseSegment(planned, phase, previous)
      : buildEndSegment(phase);
  };
}
