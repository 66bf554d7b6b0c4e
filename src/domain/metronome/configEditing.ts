import { clampToRange } from '@/domain/integerRange';

import {
  METRONOME_RANGES,
  type MetronomeConfig,
  type MetronomeMode,
} from './metronomeConfig';
import { isTempoRampMode } from './tempoRamp';

/** How far apart a mode change moves a start and an end that are equal. */
const FALLBACK_RAMP_SPAN_BPM = 20;

/** The field that the dial and Tap Tempo set. */
export function getTempoField(mode: MetronomeMode): 'bpm' | 'rampStartBpm' {
  return isTempoRampMode(mode) ? 'rampStartBpm' : 'bpm';
}

/** The two ramp modes share their fields, so entering one orders the start and the end for its direction. */
export function buildModePatch(
  { rampStartBpm, rampEndBpm }: MetronomeConfig,
  mode: MetronomeMode,
): Partial<MetronomeConfig> {
  if (!isTempoRampMode(mode)) return { mode };
  const marginBpm =
    rampStartBpm === rampEndBpm ? FALLBACK_RAMP_SPAN_BPM / 2 : 0;
  const range = METRONOME_RANGES.bpm;
  const lowBpm = clampToRange(
    Math.min(rampStartBpm, rampEndBpm) - marginBpm,
    range,
  );
  const highBpm = clampToRange(
    Math.max(rampStartBpm, rampEndBpm) + marginBpm,
    range,
  );
  return mode === 'practiceRamp'
    ? { mode, rampStartBpm: lowBpm, rampEndBpm: highBpm }
    : { mode, rampStartBpm: highBpm, rampEndBpm: lowBpm };
}
