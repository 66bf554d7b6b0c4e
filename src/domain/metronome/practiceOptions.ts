import { clampToRange } from '@/domain/integerRange';

import { METRONOME_RANGES, type MetronomeConfig } from './metronomeConfig';

const PHRASE_MEASURE_COUNT = 16;

export const STRAIGHT_SWING_PERCENT = METRONOME_RANGES.swingPercent.min;

export function supportsMeasureLimit({ mode }: MetronomeConfig): boolean {
  return mode === 'regular' || mode === 'poly';
}

/** The limit that "Stop after" is switched on with. It lies past `measureNumber`, so that a playing session goes on. */
export function suggestMeasureLimit(measureNumber: number): number {
  const phraseCount = Math.floor(measureNumber / PHRASE_MEASURE_COUNT) + 1;
  return clampToRange(
    phraseCount * PHRASE_MEASURE_COUNT,
    METRONOME_RANGES.measureLimit,
  );
}

export function supportsSwing({ mode, subdivision }: MetronomeConfig): boolean {
  return (
    mode !== 'poly' && (subdivision === 'eighth' || subdivision === 'sixteenth')
  );
}

export type PracticeOption = 'measureLimit' | 'gapTrainer' | 'swing';

/** The options that are switched on and affect what `config` plays. */
export function listActiveOptions(config: MetronomeConfig): PracticeOption[] {
  const options: PracticeOption[] = [];
  if (config.measureLimit !== null && supportsMeasureLimit(config))
    options.push('measureLimit');
  if (config.mutedMeasureCount > 0) options.push('gapTrainer');
  if (config.swingPercent > STRAIGHT_SWING_PERCENT && supportsSwing(config))
    options.push('swing');
  return options;
}
