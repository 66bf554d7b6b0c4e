import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RateDial } from '@/components/RateDial';
import { getTempoField } from '@/domain/metronome/configEditing';
import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import { isTempoRampMode } from '@/domain/metronome/tempoRamp';
import { validateMetronomeConfig } from '@/domain/metronome/validateMetronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useDialCaption } from '@/screens/metronome/useDialCaption';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import {
  useIsRampActive,
  useMetronomePlayback,
} from '@/screens/metronome/useMetronomePlayback';

import { Countdown } from './Countdown';

export function TempoDial(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const config = useMetronomeConfig(current => current);
  const isRampActive = useIsRampActive();
  const playingBpm = useMetronomePlayback(({ position }) => position.rate);
  const isCountingDown = useMetronomePlayback(
    ({ position }) =>
      position.segmentType === 'countIn' || position.segmentType === 'fermata',
  );
  const tempoField = getTempoField(config.mode);
  const bpm = isRampActive ? playingBpm : config[tempoField];
  const caption = useDialCaption(config, bpm);
  const isValidRamp =
    isTempoRampMode(config.mode) &&
    validateMetronomeConfig(config).length === 0;
  const unit = t('common.rateUnits.metronome');

  return (
    <RateDial
      label={unit}
      unit={unit}
      caption={caption}
      value={bpm}
      targetValue={isValidRamp ? config.rampEndBpm : undefined}
      range={METRONOME_RANGES.bpm}
      onChange={value => updateCurrent({ [tempoField]: value })}
      isCompact={config.mode !== 'regular'}
      isReadOnly={isRampActive}
      overlay={isCountingDown ? <Countdown /> : undefined}
      testID="metronome-bpm"
    />
  );
}
