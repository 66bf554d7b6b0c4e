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
  /** The gap trainer: of every `cycleLength` measures, only the first `audibleCount` sound. */
  gap: { audibleCount: number; cycleLength: number } | null;
};

export const SILENT_PATTERN: ClickPattern = {
  beatsPerMeasure: 1,
  beatLevels: ['mute'],
  clicks: [],
  lanes: [],
  gap: null,
};

export function isGapMeasure(
  { gap }: ClickPattern,
  measureIndex: number,
): boolean {
  return gap !== null && measureIndex % gap.cycleLength >= gap.audibleCount;
}

/** One click per beat, such as a count-in or a run's step. */
export function buildPulsePattern(
  beatsPerMeasure: number,
  getSound: (beatInMeasure: number) => ClickSound,
): ClickPattern {
  const clicks = Array.from({ length: beatsPerMeasure }, (_, offsetBeats) => ({
    ...getSound(offsetBeats),
    offsetBeats,
  }));
  return {
    ...SILENT_PATTERN,
    beatsPerMeasure,
    beatLevels: clicks.map(({ pitch }) =>
      pitch === 'normal' ? 'normal' : 'accent',
    ),
    clicks,
  };
}

/** Every sound peaks at the same level, so these gains alone set the balance. */
export const GAINS = {
  accent: 1,
  normal: 0.65,
  subdivision: 0.35,
  /** Half of `accent`, so that two coinciding layers do not clip. */
  polyLayer: 0.5,
  countIn: 0.8,
  step: 1,
  chime: 1,
  restEndTick: 0.5,
} as const;
