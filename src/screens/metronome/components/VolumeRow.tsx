import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VolumeSlider } from '@/components/VolumeSlider';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/hooks/useMetronomeConfig';
import { IconButton } from '@/ui/IconButton';

type VolumeRowProps = { onOpenOptions: () => void };

/** The volume, and the button that opens the practice options. */
export function VolumeRow({ onOpenOptions }: VolumeRowProps): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const currentVolume = useMetronomeConfig(config => config.volume);
  return (
    <View className="flex-row items-center gap-2">
      <VolumeSlider
        volume={currentVolume}
        onChange={volume => updateCurrent({ volume })}
        className="flex-1"
        testID="metronome-volume-slider"
      />
      <IconButton
        label={t('metronome.options.title')}
        icon={SlidersHorizontal}
        variant="surface"
        onPress={onOpenOptions}
        testID="metronome-options-button"
      />
    </View>
  );
}
