import { useTranslation } from 'react-i18next';

import { getTempoMarking } from '@/domain/metronome/getTempoMarking';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import { validateMetronomeConfig } from '@/domain/metronome/validateMetronomeConfig';

import { useMetronomePlayback } from './useMetronomePlayback';

/** What the mode is doing, or else the tempo marking of `bpm`. */
export function useDialCaption(config: MetronomeConfig, bpm: number): string {
  const { t } = useTranslation();
  const isRampHeld = useMetronomePlayback(session => session.isRampHeld);
  const nextBpm = useMetronomePlayback(({ position }) => position.nextRate);
  const repeatNumber = useMetronomePlayback(
    ({ position }) => position.repeatNumber,
  );
  const repeatCount = useMetronomePlayback(
    ({ position }) => position.repeatCount,
  );

  const { mode, polyA, polyB } = config;
  // On a small phone the field's own error is outside the viewport.
  if (validateMetronomeConfig(config).length > 0)
    return t('metronome.ramp.fixEnd');
  if (mode === 'poly') return t('metronome.poly.ratio', { polyA, polyB });
  if (nextBpm !== null) return t('metronome.ramp.next', { bpm: nextBpm });
  if (isRampHeld) return t('metronome.ramp.holding');
  if (repeatNumber === null) return getTempoMarking(bpm);
  return repeatCount === null
    ? t('metronome.loop.repeat', { repeatNumber })
    : t('metronome.loop.repeatOfTotal', { repeatNumber, repeatCount });
}
