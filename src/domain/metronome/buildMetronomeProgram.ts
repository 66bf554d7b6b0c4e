import type { PlayableSoundId } from '@/domain/sound/soundId';
import type { PlaybackPosition } from '@/domain/timeline/playbackPosition';
import type { Program } from '@/domain/timeline/program';
import {
  ceilWithTolerance,
  floorWithTolerance,
  TOLERANCE,
} from '@/domain/timeline/rounding';
import { getBeatAt, locateBeat, type Segment } from '@/domain/timeline/segment';

import {
  buildMetronomeTimeline,
  type MetronomeOptions,
} from './buildMetronomeTimeline';
import { getLayerBSoundId } from './getLayerBSoundId';
import type { MetronomeConfig } from './metronomeConfig';
import { getNextRampBpm, isTempoRampMode, type RampControl } from './tempoRamp';

type PositionFields = Partial<PlaybackPosition>;

function describeMeasure(segment: Segment, timeSec: number): PositionFields {
  const beat = getBeatAt(segment, timeSec);
  if (segment.segmentType === 'countIn') {
    const { measureIndex, beatInMeasure } = locateBeat(segment, beat);
    const beatCount = -measureIndex * segment.pattern.beatsPerMeasure;
    return { countInRemaining: beatCount - floorWithTolerance(beatInMeasure) };
  }
  const lastPlayedBeat = ceilWithTolerance(beat) - 1;
  return {
    measureNumber: locateBeat(segment, lastPlayedBeat).measureIndex + 1,
  };
}

function describeFermata(segment: Segment, timeSec: number): PositionFields {
  if (segment.segmentType !== 'fermata') return {};
  return {
    phaseRemainingSec: ceilWithTolerance(segment.endSec - timeSec),
    phaseDurationSec: Math.round(segment.endSec - segment.startSec),
  };
}

function describeMode(
  config: MetronomeConfig,
  { isHeld, restart }: RampControl,
  segment: Segment,
): PositionFields {
  const { rate, phase, measureIndex, segmentType } = segment;
  if (config.mode === 'loopFermata') {
    return { repeatNumber: phase.index + 1, repeatCount: config.loopRepeats };
  }
  if (!isTempoRampMode(config.mode)) return {};
  if (
    restart &&
    restart.measureIndex > measureIndex &&
    segmentType === 'work'
  ) {
    return { nextRate: restart.bpm };
  }
  const isSteady = isHeld || rate === config.rampEndBpm;
  return { nextRate: isSteady ? null : getNextRampBpm(config, rate) };
}

function isCompletedByStop(
  config: MetronomeConfig,
  { rampCompletion }: Segment,
  timeSec: number,
): boolean {
  switch (config.mode) {
    case 'regular':
    case 'poly':
      return config.measureLimit === null;
    case 'loopFermata':
      return config.loopRepeats === null;
    case 'practiceRamp':
    case 'countdownRamp':
      return (
        rampCompletion?.bpm === config.rampEndBpm &&
        timeSec + TOLERANCE >= rampCompletion.timeSec
      );
  }
}

export function buildMetronomeProgram(
  config: MetronomeConfig,
  options: MetronomeOptions,
): Program {
  const soundIds: PlayableSoundId[] = [config.soundId];
  if (config.mode === 'poly') soundIds.push(getLayerBSoundId(config));
  if (options.countInMeasures > 0) soundIds.push('countIn');
  return {
    tool: 'metronome',
    source: config,
    soundIds,
    timeline: buildMetronomeTimeline(config, options),
    describeSegment: (segment, timeSec) => ({
      rate: segment.rate === 0 ? config.bpm : segment.rate,
      ...describeMeasure(segment, timeSec),
      ...describeFermata(segment, timeSec),
      ...describeMode(config, options.ramp, segment),
    }),
    isCompletedByStop: (segment, timeSec) =>
      isCompletedByStop(config, segment, timeSec),
  };
}
