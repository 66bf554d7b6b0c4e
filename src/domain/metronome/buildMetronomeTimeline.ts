import {
  BASE_SEGMENT,
  getBeatAt,
  locateBeat,
  type Segment,
  type Timeline,
} from '@/domain/timeline/segment';

import type { MetronomeConfig } from './metronomeConfig';
import { buildCountInPattern, buildMeasurePattern } from './metronomePatterns';
import { MODE_SEGMENT_BUILDERS, playUntilMeasure } from './modeSegments';
import { isTempoRampMode, type RampControl } from './tempoRamp';

export type MetronomeOptions = { countInMeasures: number; ramp: RampControl };

/** An endless segment that starts where `previous` ends, which is always on a beat. */
function continueSegment(previous: Segment): Segment {
  const startBeat = Math.round(getBeatAt(previous, previous.endSec));
  const { measureIndex, beatInMeasure } = locateBeat(previous, startBeat);
  return {
    ...previous,
    startSec: previous.endSec,
    endSec: Infinity,
    startBeat,
    measureIndex,
    measureStartBeat: startBeat - beatInMeasure,
  };
}

export function buildMetronomeTimeline(
  config: MetronomeConfig,
  { countInMeasures, ramp }: MetronomeOptions,
): Timeline {
  const firstSegment: Segment = {
    ...BASE_SEGMENT,
    rate: ramp.restart?.bpm ?? config.rampStartBpm,
    measureIndex: 0 - countInMeasures,
  };

  return previous => {
    const start = previous ? continueSegment(previous) : firstSegment;
    const isCountIn = start.measureIndex < 0;
    const isMidMeasure = start.startBeat > start.measureStartBeat;
    // An edit within a measure keeps that measure's beat count.
    const { beatsPerMeasure } = isMidMeasure ? start.pattern : config;
    const buildPattern = isCountIn ? buildCountInPattern : buildMeasurePattern;
    const segment: Segment = {
      ...start,
      segmentType: isCountIn ? 'countIn' : 'work',
      rate: isTempoRampMode(config.mode) ? start.rate : config.bpm,
      pattern: buildPattern({ ...config, beatsPerMeasure }),
    };

    if (isMidMeasure) return playUntilMeasure(segment, start.measureIndex + 1);
    if (isCountIn) return playUntilMeasure(segment, 0);
    return MODE_SEGMENT_BUILDERS[config.mode](config, segment, ramp);
  };
}
