import type { AccentLevel } from '@/domain/metronome/metronomeConfig';
import type { ClickPitch, PlayableSoundId } from '@/domain/sound/soundId';

export type ClickSound = {
  soundId: PlayableSoundId;
  gain: number;
  pitch: ClickPitch;
  layer: 'a' | 'b' | 'cue';
};

export type PatternClick = ClickSound & {
  /** From the start of the measure. */
  offsetBeats: number;
};

/** One measure, which a segment repeats. */
export type ClickPattern = {
  beatsPerMeasure: number;
  /** One level per beat. */
  beatLevels: readonly AccentLevel[];
  /** The audible clicks, in ascending `offsetBeats`. */
  clicks: readonly PatternClick[];
  /** The layers that the screen shows as lanes of evenly spaced clicks. */
  lanes: readonly { layer: 'a' | 'b'; clickCount: number }[];
};

export const SILENT_PATTERN: ClickPattern = {
  beatsPerMeasure: 1,
  beatLevels: ['mute'],
  clicks: [],
  lanes: [],
};
