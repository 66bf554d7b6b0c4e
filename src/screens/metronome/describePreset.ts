import type { TFunction } from 'i18next';

import { getTempoField } from '@/domain/metronome/configEditing';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import type { PresetDescription } from '@/features/presets/PresetRow';

function listDetails(t: TFunction, preset: MetronomeConfig): string[] {
  const { rampStartBpm, rampEndBpm, loopMeasures, loopRepeats } = preset;
  switch (preset.mode) {
    case 'regular':
      return [
        t('metronome.beats.count', { count: preset.beatsPerMeasure }),
        t(`common.subdivisions.${preset.subdivision}`),
      ];
    case 'practiceRamp':
    case 'countdownRamp':
      return [t('metronome.ramp.summary', { rampStartBpm, rampEndBpm })];
    case 'poly':
      return [`${preset.polyA}:${preset.polyB}`];
    case 'loopFermata':
      return [
        t('metronome.loop.summary', {
          count: loopMeasures,
          repeats: loopRepeats ?? '∞',
        }),
      ];
  }
}

export function describePreset(
  t: TFunction,
  preset: MetronomeConfig,
): PresetDescription {
  const modeName = t(`common.modes.metronome.${preset.mode}`);
  return {
    rate: preset[getTempoField(preset.mode)],
    summary: [modeName, ...listDetails(t, preset)].join(' · '),
  };
}
