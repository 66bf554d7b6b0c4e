import { SILENT_PATTERN } from '@/domain/timeline/clickPattern';
import { getBeatTimeSec, type Segment } from '@/domain/timeline/segment';

import type { MetronomeConfig, MetronomeMode } from './metronomeConfig';
import { getNextRampBpm, type RampControl } from './tempoRamp';

/**
 * Decides what a mode plays from a measure boundary on. `start` is an endless work segment
 * at that boundary, with the phase of the segment before it, and in a ramp also with its rate.
 */
type ModeSegmentBuilder = (
  config: MetronomeConfig,
  start: Segment,
  ramp: RampControl,
) => Segment;

/** Ends the segment where the measure `endMeasure` begins. */
export function playUntilMeasure(start: Segment, endMeasure: number): Segment {
  const measureCount = endMeasure - start.measureIndex;
  const endBeat =
    start.measureStartBeat + measureCount * start.pattern.beatsPerMeasure;
  return { ...start, endSec: getBeatTimeSec(start, endBeat) };
}

function beginNextPhase(start: Segment): Segment {
  const phase = {
    index: start.phase.index + 1,
    startMeasure: start.measureIndex,
    startSec: start.startSec,
    endSec: Infinity,
  };
  return { ...start, phase };
}

function buildSilence(start: Segment, segmentType: 'fermata' | 'end'): Segment {
  return { ...start, segmentType, rate: 0, pattern: SILENT_PATTERN };
}

function buildSteadySegment(config: MetronomeConfig, start: Segment): Segment {
  const { measureLimit } = config;
  if (measureLimit === null) return start;
  if (start.measureIndex >= measureLimit) return buildSilence(start, 'end');
  return playUntilMeasure(start, measureLimit);
}

/** Begins another step if one is due at `start`. */
function selectRampStep(
  config: MetronomeConfig,
  start: Segment,
  { isHeld, restart }: RampControl,
): Segment {
  if (restart?.measureIndex === start.measureIndex) {
    return { ...beginNextPhase(start), rate: restart.bpm };
  }
  const isStepDue =
    start.measureIndex >= start.phase.startMeasure + config.rampEveryMeasures;
  return isStepDue && !isHeld
    ? { ...beginNextPhase(start), rate: getNextRampBpm(config, start.rate) }
    : start;
}

function buildRampSegment(
  config: MetronomeConfig,
  start: Segment,
  ramp: RampControl,
): Segment {
  const step = selectRampStep(config, start, ramp);
  if (step.rate !== config.rampEndBpm) {
    const endMeasure = step.phase.startMeasure + config.rampEveryMeasures;
    return ramp.isHeld ? step : playUntilMeasure(step, endMeasure);
  }
  if (step.rampCompletion?.bpm === step.rate) return step;
  const timeSec = playUntilMeasure(step, step.measureIndex + 1).endSec;
  return { ...step, rampCompletion: { bpm: step.rate, timeSec } };
}

function buildLoopSegment(config: MetronomeConfig, start: Segment): Segment {
  const { loopMeasures, loopRepeats, fermataSec } = config;
  // Only a fermata has an end time.
  const followsFermata = start.phase.endSec !== Infinity;
  const repeat = followsFermata ? beginNextPhase(start) : start;
  const endMeasure = repeat.phase.startMeasure + loopMeasures;
  const playedRepeatCount = start.phase.index + 1;
  const isRepeatOver = followsFermata || start.measureIndex >= endMeasure;

  if (isRepeatOver && playedRepeatCount >= (loopRepeats ?? Infinity)) {
    return buildSilence(start, 'end');
  }
  if (start.measureIndex < endMeasure) {
    return playUntilMeasure(repeat, endMeasure);
  }
  const { startSec } = start;
  const endSec = startSec + fermataSec;
  return {
    ...buildSilence(start, 'fermata'),
    endSec,
    phase: { ...start.phase, startSec, endSec },
  };
}

export const MODE_SEGMENT_BUILDERS: Record<MetronomeMode, ModeSegmentBuilder> =
  {
    regular: buildSteadySegment,
    practiceRamp: buildRampSegment,
    countdownRamp: buildRampSegment,
    poly: buildSteadySegment,
    loopFermata: buildLoopSegment,
  };
