import type { ClickPitch } from '@/domain/sound/soundId';
import {
  buildPulsePattern,
  type ClickPattern,
  GAINS,
  type PatternClick,
} from '@/domain/timeline/clickPattern';

import { getLayerBSoundId } from './getLayerBSoundId';
import type {
  AccentLevel,
  MetronomeConfig,
  Subdivision,
} from './metronomeConfig';

/** The offsets, in beats, of the clicks that follow a beat. */
const SUBDIVISION_OFFSETS: Record<Subdivision, number[]> = {
  quarter: [],
  eighth: [1 / 2],
  triplet: [1 / 3, 2 / 3],
  sixteenth: [1 / 4, 2 / 4, 3 / 4],
};

function getBeatPitch(level: AccentLevel, beatInMeasure: number): ClickPitch {
  if (level !== 'accent') return 'normal';
  return beatInMeasure === 0 ? 'downbeat' : 'accent';
}

function buildAccentPattern(config: MetronomeConfig): ClickPattern {
  const { beatsPerMeasure, accents, soundId } = config;
  const subdivisionOffsets = SUBDIVISION_OFFSETS[config.subdivision];
  const beatLevels = Array.from(
    { length: beatsPerMeasure },
    (_, beat) => accents[beat] ?? 'normal',
  );
  const clicks = beatLevels.flatMap((level, beat): PatternClick[] => {
    if (level === 'mute') return [];
    return [0, ...subdivisionOffsets].map(offset => ({
      offsetBeats: beat + offset,
      soundId,
      gain: offset === 0 ? GAINS[level] : GAINS.subdivision,
      pitch: offset === 0 ? getBeatPitch(level, beat) : 'normal',
      layer: 'a',
    }));
  });
  return { beatsPerMeasure, beatLevels, clicks, lanes: [] };
}

function buildPolyPattern(config: MetronomeConfig): ClickPattern {
  const { beatsPerMeasure } = config;
  const lanes = [
    { layer: 'a', clickCount: config.polyA, soundId: config.soundId },
    { layer: 'b', clickCount: config.polyB, soundId: getLayerBSoundId(config) },
  ] as const;
  const clicks = lanes
    .flatMap(({ layer, clickCount, soundId }) =>
      Array.from({ length: clickCount }, (_, index): PatternClick => ({
        offsetBeats: (index * beatsPerMeasure) / clickCount,
        soundId,
        gain: GAINS.polyLayer,
        pitch: 'normal',
        layer,
      })),
    )
    .sort((a, b) => a.offsetBeats - b.offsetBeats);
  // A flash on a base beat that neither layer plays would add a third rhythm.
  const beatLevels = Array.from({ length: beatsPerMeasure }, (_, beat) =>
    clicks.some(click => click.offsetBeats === beat) ? 'normal' : 'mute',
  );
  return { beatsPerMeasure, beatLevels, clicks, lanes };
}

export function buildMeasurePattern(config: MetronomeConfig): ClickPattern {
  return config.mode === 'poly'
    ? buildPolyPattern(config)
    : buildAccentPattern(config);
}

export function buildCountInPattern(config: MetronomeConfig): ClickPattern {
  return buildPulsePattern(config.beatsPerMeasure, beat => ({
    soundId: 'countIn',
    gain: GAINS.countIn,
    pitch: beat === 0 ? 'downbeat' : 'normal',
    layer: 'cue',
  }));
}
