import { useTranslation } from 'react-i18next';

import { getTempoMarking } from '@/domain/metronome/getTempoMarking';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';

import { useMetronomePlayback } from './useMetronomePlayback';

/** What the mode is doing, or else the tempo marking of `bpm`. */
export function useDialCaption(
  { mode, polyA, polyB }: MetronomeConfig,
  bpm: number,
): string {
  const { t } = useTranslation();
  const isRampHeld = useMetronomePlayback(session => session.isRampHeld);
  const nextBpm = useMetronomePlayback(({ position }) => position.nextRate);
  const repeatNumber = useMetronomePlayback(
    ({ position }) => position.repeatNumber,
  );
  const repeatCount = useMetronomePlayback(
    ({ position }) => position.repeatCount,
  );

  if (mode === 'poly') return t('metronome.poly.ratio', { polyA, polyB });
  if (nextBpm !== null) return t('metronome.ramp.next', { bpm: nextBpm });
  if (isRampHeld) return t('metronome.ramp.holding');
  if (repeatNumber === null) return getTempoMarking(bpm);
  return repeatCount === null
    ? t('metronome.loop.repeat', { repeatNumber })
    : t('metronome.loop.repeatOfTotal', { repeatNumber, repeatCount });
}
