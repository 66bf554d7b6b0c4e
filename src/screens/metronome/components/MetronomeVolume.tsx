import type { ReactElement } from 'react';

import { VolumeSlider } from '@/components/VolumeSlider';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';

export function MetronomeVolume(): ReactElement {
  const { updateCurrent } = useApplication().metronomeConfigs;
  const currentVolume = useMetronomeConfig(config => config.volume);
  return (
    <VolumeSlider
      volume={currentVolume}
      onChange={volume => updateCurrent({ volume })}
      testID="metronome-volume-slider"
    />
  );
}
