import type { AccentLevel } from '@/domain/metronome/metronomeConfig';

import { isGapMeasure } from './clickPattern';
import { floorWithTolerance, TOLERANCE } from './rounding';
import { getBeatAt, getBeatTimeSec, locateBeat, type Segment } from './segment';

/** A beat, or a click of a poly layer, as the screen shows it. */
export type Pulse = {
  lane: 'beat' | 'a' | 'b';
  /** Zero-based, within the measure. */
  index: number;
  timeSec: number;
  intervalSec: number;
  level: AccentLevel;
};

/** The last pulse of each lane at or before `timeSec`, if it lies in `segment`. */
export function findLatestPulses(segment: Segment, timeSec: number): Pulse[] {
  if (segment.rate === 0) return [];
  const { beatsPerMeasure, beatLevels, lanes } = segment.pattern;
  const beat = getBeatAt(segment, timeSec);
  const { measureIndex, beatInMeasure } = locateBeat(segment, beat);
  if (isGapMeasure(segment.pattern, measureIndex)) return [];

  function findPulse(lane: Pulse['lane'], pulseCount: number): Pulse {
    const intervalBeats = beatsPerMeasure / pulseCount;
    const index = floorWithTolerance(
      Math.max(0, beatInMeasure) / intervalBeats,
    );
    const pulseBeat = beat - beatInMeasure + index * intervalBeats;
    return {
      lane,
      index,
      timeSec: getBeatTimeSec(segment, pulseBeat),
      intervalSec: (intervalBeats * 60) / segment.rate,
      level: (lane === 'beat' ? beatLevels[index] : undefined) ?? 'normal',
    };
  }

  return [
    findPulse('beat', beatsPerMeasure),
    ...lanes.map(({ layer, clickCount }) => findPulse(layer, clickCount)),
  ].filter(
    pulse =>
      pulse.timeSec >= segment.startSec - TOLERANCE &&
      pulse.timeSec < segment.patternEndSec,
  );
}
