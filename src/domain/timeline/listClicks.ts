import { type ClickSound, isGapMeasure } from './clickPattern';
import { TOLERANCE } from './rounding';
import {
  getBeatAt,
  getBeatTimeSec,
  getPatternBeatAt,
  locateBeat,
  type Segment,
} from './segment';

export type Click = ClickSound & {
  timeSec: number;
  /** `null` for a click between beats and for a cue. */
  beatIndex: number | null;
};

/** The segment's clicks and cues in `[fromSec, untilSec)`, in ascending time. Requires a finite `untilSec`. */
export function listClicks(
  segment: Segment,
  fromSec: number,
  untilSec: number,
): Click[] {
  const startSec = Math.max(fromSec, segment.startSec);
  const endSec = Math.min(untilSec, segment.endSec);
  if (startSec >= endSec) return [];

  const clicks = listPatternClicks(segment, startSec, endSec);
  for (const { timeSec, soundId, gain } of segment.cues) {
    if (timeSec < startSec || timeSec >= endSec) continue;
    clicks.push({
      timeSec,
      soundId,
      gain,
      pitch: 'normal',
      layer: 'cue',
      beatIndex: null,
    });
    clicks.sort((a, b) => a.timeSec - b.timeSec);
  }
  return clicks;
}

function listPatternClicks(
  segment: Segment,
  fromSec: number,
  untilSec: number,
): Click[] {
  const { pattern, startSec } = segment;
  const fromBeat = getBeatAt(segment, fromSec);
  // A click on a boundary belongs to the later segment, whichever way its time was rounded.
  const minBeat = fromBeat - TOLERANCE;
  const maxBeat = getPatternBeatAt(segment, Infinity) - TOLERANCE;
  const first = locateBeat(segment, fromBeat);
  const last = locateBeat(segment, getBeatAt(segment, untilSec));

  const clicks: Click[] = [];
  for (let index = first.measureIndex; index <= last.measureIndex; index++) {
    if (isGapMeasure(pattern, index)) continue;
    const measureBeat =
      segment.measureStartBeat +
      (index - segment.measureIndex) * pattern.beatsPerMeasure;
    for (const click of pattern.clicks) {
      const beat = measureBeat + click.offsetBeats;
      if (beat < minBeat) continue;
      const timeSec = Math.max(startSec, getBeatTimeSec(segment, beat));
      if (timeSec >= untilSec || beat >= maxBeat) break;
      if (timeSec < fromSec) continue;
      const { soundId, gain, pitch, layer } = click;
      const beatIndex = Number.isInteger(beat) ? beat : null;
      clicks.push({ timeSec, soundId, gain, pitch, layer, beatIndex });
    }
  }
  return clicks;
}
