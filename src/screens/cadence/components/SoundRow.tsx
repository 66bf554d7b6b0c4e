import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VolumeSlider } from '@/components/VolumeSlider';
import { SoundTile } from '@/features/soundPicker/SoundTile';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';

export function SoundRow(): ReactElement {
  const { plan, updatePlan } = useCurrentPlan();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <SoundTile
        soundId={plan.soundId}
        volume={plan.volume}
        onChange={soundId => updatePlan({ soundId })}
        className="min-w-28"
        testID="cadence-sound-button"
      />
      <VolumeSlider
        volume={plan.volume}
        onChange={volume => updatePlan({ volume })}
        className="grow basis-40"
        testID="cadence-volume-slider"
      />
    </View>
  );
}
