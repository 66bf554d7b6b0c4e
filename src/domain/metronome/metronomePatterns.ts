import type { ClickPitch } from '@/domain/sound/soundId';
import {
  buildPulsePattern,
  type ClickPattern,
  GAINS,
  type PatternClick,
} from '@/domain/timeline/clickPattern';

import { resizeAccents } from './accentEditing';
import { getLayerBSoundId } from './getLayerBSoundId';
import type { AccentLevel, MetronomeConfig } from './metronomeConfig';

type MeasureClicks = Omit<ClickPattern, 'gap'>;

/** The offsets, in beats, of the clicks that follow a beat. Swing delays the second click of each pair. */
function listSubdivisionOffsets(config: MetronomeConfig): number[] {
  const swing = config.swingPercent / 100;
  switch (config.subdivision) {
    case 'quarter':
      return [];
    case 'eighth':
      return [swing];
    case 'triplet':
      return [1 / 3, 2 / 3];
    case 'sixteenth':
      return [swing / 2, 1 / 2, (1 + swing) / 2];
  }
}

function getBeatPitch(level: AccentLevel, beatInMeasure: number): ClickPitch {
  if (level !== 'accent') return 'normal';
  return beatInMeasure === 0 ? 'downbeat' : 'accent';
}

function buildAccentClicks(config: MetronomeConfig): MeasureClicks {
  const { beatsPerMeasure, soundId } = config;
  const subdivisionOffsets = listSubdivisionOffsets(config);
  const beatLevels = resizeAccents(config);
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

function buildPolyClicks(config: MetronomeConfig): MeasureClicks {
  const { beatsPerMeasure } = config;
  const layers = [
    { layer: 'a', clickCount: config.polyA, soundId: config.soundId },
    { layer: 'b', clickCount: config.polyB, soundId: getLayerBSoundId(config) },
  ] as const;
  const lanes = layers.filter(({ layer }) =>
    layer === 'a' ? !config.isPolyAMuted : !config.isPolyBMuted,
  );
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
  const { audibleMeasureCount: audibleCount, mutedMeasureCount } = config;
  const cycleLength = audibleCount + mutedMeasureCount;
  return {
    ...(config.mode === 'poly'
      ? buildPolyClicks(config)
      : buildAccentClicks(config)),
    gap: mutedMeasureCount > 0 ? { audibleCount, cycleLength } : null,
  };
}

export function buildCountInPattern(config: MetronomeConfig): ClickPattern {
  return buildPulsePattern(config.beatsPerMeasure, beat => ({
    soundId: 'countIn',
    gain: GAINS.countIn,
    pitch: beat === 0 ? 'downbeat' : 'normal',
    layer: 'cue',
  }));
}
