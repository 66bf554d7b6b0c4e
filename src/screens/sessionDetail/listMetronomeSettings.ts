import type { TFunction } from 'i18next';

import { getLayerBSoundId } from '@/domain/metronome/getLayerBSoundId';
import type {
  AccentLevel,
  MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';
import { listActiveOptions } from '@/domain/metronome/practiceOptions';
import { isTempoRampMode } from '@/domain/metronome/tempoRamp';
import type { SoundId } from '@/domain/sound/soundId';

import { compactRows, type SettingRow } from './SettingRow';

function listTempoRows(config: MetronomeConfig, t: TFunction): SettingRow[] {
  const formatBpm = (bpm: number): string =>
    `${bpm} ${t('common.rateUnits.metronome')}`;
  if (!isTempoRampMode(config.mode))
    return [
      { label: t('session.settings.tempo'), value: formatBpm(config.bpm) },
    ];
  return [
    {
      label: t('session.settings.startTempo'),
      value: formatBpm(config.rampStartBpm),
    },
    {
      label: t('session.settings.endTempo'),
      value: formatBpm(config.rampEndBpm),
    },
    {
      label: t('session.settings.rampStep'),
      value: t('session.settings.rampStepValue', {
        stepBpm: config.rampStepBpm,
        count: config.rampEveryMeasures,
      }),
    },
  ];
}

function listLoopRows(config: MetronomeConfig, t: TFunction): SettingRow[] {
  return [
    {
      label: t('session.settings.phrase'),
      value: t('session.settings.measures', { count: config.loopMeasures }),
    },
    {
      label: t('session.settings.fermata'),
      value: t('common.duration.seconds', { seconds: config.fermataSec }),
    },
    {
      label: t('session.settings.repeats'),
      value: String(config.loopRepeats ?? t('session.structure.endlessLoop')),
    },
  ];
}

function listLayerRows(config: MetronomeConfig, t: TFunction): SettingRow[] {
  const formatLayer = (
    clickCount: number,
    soundId: SoundId,
    isMuted: boolean,
  ): string =>
    t(
      isMuted
        ? 'session.settings.mutedLayerValue'
        : 'session.settings.layerValue',
      {
        clickCount,
        sound: t(`common.sounds.${soundId}`),
      },
    );
  return [
    {
      label: t('session.settings.layerA'),
      value: formatLayer(config.polyA, config.soundId, config.isPolyAMuted),
    },
    {
      label: t('session.settings.layerB'),
      value: formatLayer(
        config.polyB,
        getLayerBSoundId(config),
        config.isPolyBMuted,
      ),
    },
  ];
}

function listPatternRows(config: MetronomeConfig, t: TFunction): SettingRow[] {
  const { accents, beatsPerMeasure, subdivision } = config;
  const listBeats = (level: AccentLevel): string =>
    accents
      .slice(0, beatsPerMeasure)
      .flatMap((other, index) => (other === level ? index + 1 : []))
      .join(', ');
  const accentedBeats = listBeats('accent');
  const mutedBeats = listBeats('mute');
  return compactRows([
    accentedBeats !== '' && {
      label: t('session.settings.accentedBeats'),
      value: accentedBeats,
    },
    mutedBeats !== '' && {
      label: t('session.settings.mutedBeats'),
      value: mutedBeats,
    },
    {
      label: t('session.settings.subdivision'),
      value: t(`common.subdivisions.${subdivision}`),
    },
    { label: t('common.sound'), value: t(`common.sounds.${config.soundId}`) },
  ]);
}

function listOptionRows(config: MetronomeConfig, t: TFunction): SettingRow[] {
  const values = {
    measureLimit: t('session.settings.measures', {
      count: config.measureLimit ?? 0,
    }),
    gapTrainer: t('session.settings.gapTrainerValue', {
      audibleCount: config.audibleMeasureCount,
      mutedCount: config.mutedMeasureCount,
    }),
    swing: t('common.percent', { percent: config.swingPercent }),
  };
  return listActiveOptions(config).map(option => ({
    label: t(`session.settings.${option}`),
    value: values[option],
  }));
}

/** The settings that the configuration's mode plays, and its active options. */
export function listMetronomeSettings(
  config: MetronomeConfig,
  t: TFunction,
): SettingRow[] {
  const { mode } = config;
  return [
    ...listTempoRows(config, t),
    ...(mode === 'loopFermata' ? listLoopRows(config, t) : []),
    {
      label: t('session.settings.beatsPerMeasure'),
      value: String(config.beatsPerMeasure),
    },
    ...(mode === 'poly'
      ? listLayerRows(config, t)
      : listPatternRows(config, t)),
    ...listOptionRows(config, t),
  ];
}
