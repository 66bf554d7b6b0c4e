import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { Tool } from '@/domain/history/session';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import type { PlayableSoundId } from '@/domain/sound/soundId';

import type { SegmentWindow } from './createSegmentWindow';
import { IDLE_POSITION, type PlaybackPosition } from './playbackPosition';
import { floorWithTolerance, roundWithTolerance } from './rounding';
import type { Segment, Timeline } from './segment';

/** A configuration or a plan in the one form that playback knows. */
export type Program = {
  tool: Tool;
  source: MetronomeConfig | CadencePlan;
  /** Every sound that the timeline can play. */
  soundIds: readonly PlayableSoundId[];
  timeline: Timeline;
  /** The position's fields that depend on the tool and the mode. */
  describeSegment: (
    segment: Segment,
    timeSec: number,
  ) => Partial<PlaybackPosition>;
  /** Whether a session that the user stops at `timeSec` in `segment` is completed. */
  isCompletedByStop: (segment: Segment, timeSec: number) => boolean;
};

export function getPositionAt(
  program: Program,
  segments: SegmentWindow,
  timeSec: number,
): PlaybackPosition {
  const segment = segments.getSegmentAt(timeSec);
  const totals = segments.getTotalsAt(timeSec);
  return {
    ...IDLE_POSITION,
    segmentType: segment.segmentType,
    beatCount: totals.beatCount,
    stepCount:
      program.tool === 'cadence' ? roundWithTolerance(totals.stepCount) : 0,
    elapsedSec: floorWithTolerance(totals.activeSec),
    ...program.describeSegment(segment, timeSec),
  };
}
